export function parseNumbers(text) {
  return (text.match(/\d+(,\d{3})*/g) ?? []).map((digits) => Number(digits.replaceAll(',', '')));
}

/** What a player reads: the percentages and the other numbers, each in reading order. */
export function parsePrompt({ prompt, table }) {
  const bodyRows = table?.rows.slice(1) ?? [];
  const namedRow = bodyRows.find(([name]) => new RegExp(`\\b${name}\\b`, 'i').test(prompt));
  return {
    prompt,
    rates: (prompt.match(/\d+(?=%)/g) ?? []).map(Number),
    amounts: parseNumbers(prompt.replace(/\d+%/g, '')),
    rowNumbers: parseNumbers(namedRow?.join(' ') ?? ''),
    tableNumbers: parseNumbers(bodyRows.flat().join(' ')),
  };
}
