/** One `largeUnit` is 10^`exponent` of `smallUnit`. */
export interface UnitPair {
  largeUnit: string;
  smallUnit: string;
  exponent: number;
}

interface UnitScenario extends UnitPair {
  /** Follows a size in `smallUnit`: `250 mL servings`. */
  portionNoun: string;
  /** Precedes a rate in `smallUnit`: `A pump moves 290 mL a minute`. */
  rateSubject: string;
}

const KILOMETRE_TO_METRE: UnitPair = { largeUnit: 'km', smallUnit: 'm', exponent: 3 };
export const METRE_TO_CENTIMETRE: UnitPair = { largeUnit: 'm', smallUnit: 'cm', exponent: 2 };
const METRE_TO_MILLIMETRE: UnitPair = { largeUnit: 'm', smallUnit: 'mm', exponent: 3 };
const CENTIMETRE_TO_MILLIMETRE: UnitPair = { largeUnit: 'cm', smallUnit: 'mm', exponent: 1 };
const KILOGRAM_TO_GRAM: UnitPair = { largeUnit: 'kg', smallUnit: 'g', exponent: 3 };
const GRAM_TO_MILLIGRAM: UnitPair = { largeUnit: 'g', smallUnit: 'mg', exponent: 3 };
const LITRE_TO_MILLILITRE: UnitPair = { largeUnit: 'L', smallUnit: 'mL', exponent: 3 };

export const UNIT_SCENARIOS: readonly UnitScenario[] = [
  { ...KILOMETRE_TO_METRE, portionNoun: 'laps', rateSubject: 'A yarn mill spins' },
  { ...METRE_TO_CENTIMETRE, portionNoun: 'strips', rateSubject: 'A belt moves' },
  { ...METRE_TO_MILLIMETRE, portionNoun: 'lengths of wire', rateSubject: 'A winch pulls in' },
  { ...KILOGRAM_TO_GRAM, portionNoun: 'packets', rateSubject: 'A mill grinds' },
  { ...GRAM_TO_MILLIGRAM, portionNoun: 'seeds', rateSubject: 'A filter collects' },
  { ...LITRE_TO_MILLILITRE, portionNoun: 'servings', rateSubject: 'A pump moves' },
];

export const SIDE_LENGTH_UNIT_PAIRS = [
  KILOMETRE_TO_METRE,
  METRE_TO_CENTIMETRE,
  CENTIMETRE_TO_MILLIMETRE,
];

export const CONSUMPTION_SCENARIOS = [
  { ...KILOGRAM_TO_GRAM, substance: 'salt' },
  { ...GRAM_TO_MILLIGRAM, substance: 'ink' },
  { ...LITRE_TO_MILLILITRE, substance: 'oil' },
];
