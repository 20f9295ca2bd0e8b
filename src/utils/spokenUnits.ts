const UNIT_NAMES: Record<string, string> = {
  mm: 'millimetre',
  cm: 'centimetre',
  m: 'metre',
  km: 'kilometre',
  mg: 'milligram',
  g: 'gram',
  kg: 'kilogram',
  mL: 'millilitre',
  L: 'litre',
  s: 'second',
  min: 'minute',
  h: 'hour',
};
const DIMENSION_PREFIXES: Record<string, string> = { '²': 'square ', '³': 'cubic ' };

// `L` is also a letter to arrange, so it is a unit only where an amount or a conversion implies one.
const UNIT_PATTERN =
  /(?<=^|[\s(])([mck]?m|[mk]?g|mL|(?<=^|\d\s|\b(?:to|in|many)\s)L|L(?=\s(?:to|by)\s)|(?<=^|\d\s)(?:s|min|h))([²³]?)(?![\w’'-])/g;
const SINGULAR_CONTEXT_PATTERN = /(?:(?:^|[^\d.,/])1\s|\b(?:per|each|one|a)\s)$/i;
const DOLLAR_AMOUNT_PATTERN =
  /\$(\d+(?:[.,]\d+)*(?:\s(?:thousand|[a-z]+illion|milliard|lakh|crore))?)/g;

/** `2 km²` gives `2 square kilometres`, and `$4 million` gives `4 million dollars`. */
export function toSpokenUnits(text: string): string {
  return text
    .replace(UNIT_PATTERN, (_match, symbol: string, exponent: string, offset: number) => {
      const pluralSuffix = SINGULAR_CONTEXT_PATTERN.test(text.slice(0, offset)) ? '' : 's';
      return `${DIMENSION_PREFIXES[exponent] ?? ''}${UNIT_NAMES[symbol]}${pluralSuffix}`;
    })
    .replace(DOLLAR_AMOUNT_PATTERN, (_match, amount: string) =>
      amount === '1' ? '1 dollar' : `${amount} dollars`,
    );
}
