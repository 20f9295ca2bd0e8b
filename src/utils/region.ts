import type { PlayerSettings } from '../constants/settings';
import { CANONICAL_NOTATION, type Notation } from './notation';
import { NO_BREAK_SPACE } from './numberFormat';

/** As the operating system reports it. Null means unknown. */
export interface Region {
  regionCode: string | null;
  decimalSeparator: string | null;
  groupSeparator: string | null;
  uses24HourClock: boolean | null;
}

type Separators = Pick<Notation, 'decimalSeparator' | 'groupSeparator'>;

const SEPARATORS_BY_FORMAT = {
  decimalPoint: { decimalSeparator: '.', groupSeparator: ',' },
  decimalComma: { decimalSeparator: ',', groupSeparator: '.' },
} satisfies Record<string, Separators>;

const VISIBLE_GROUP_SEPARATORS = [',', '.', '’', "'"];
// Intl throws on a malformed region subtag, and MIUI reads the code from a free-form property.
const REGION_CODE_PATTERN = /^([A-Z]{2}|\d{3})$/;

/**
 * Digits are always Latin, so the Arabic decimal separator becomes a point. A group separator that
 * is blank, missing from the font or equal to the decimal one becomes a no-break space.
 */
function selectSeparators(region: Region): Separators {
  const decimalSeparator = region.decimalSeparator === ',' ? ',' : '.';
  const groupSeparator = region.groupSeparator ?? CANONICAL_NOTATION.groupSeparator;
  const isUsable =
    VISIBLE_GROUP_SEPARATORS.includes(groupSeparator) && groupSeparator !== decimalSeparator;
  return { decimalSeparator, groupSeparator: isUsable ? groupSeparator : NO_BREAK_SPACE };
}

export function buildNotation(
  region: Region,
  numberFormat: PlayerSettings['numberFormat'],
): Notation {
  return {
    ...(numberFormat === 'system' ? selectSeparators(region) : SEPARATORS_BY_FORMAT[numberFormat]),
    uses12HourClock: region.uses24HourClock === false,
    regionCode: region.regionCode?.match(REGION_CODE_PATTERN)?.[0] ?? CANONICAL_NOTATION.regionCode,
    hasClockTimes: false,
  };
}
