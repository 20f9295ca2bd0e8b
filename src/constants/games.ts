export const GAME_IDS = [
  'digitSpan',
  'nback',
  'percentage',
  'planning',
  'probability',
  'magnitude',
] as const;
export type GameId = (typeof GAME_IDS)[number];

export const LEVELS = [1, 2, 3, 4] as const;
export type Level = (typeof LEVELS)[number];

export function isGameId(value: unknown): value is GameId {
  return GAME_IDS.some((gameId) => gameId === value);
}

export function parseLevel(text: string | undefined): Level | undefined {
  return LEVELS.find((level) => String(level) === text);
}

interface GameMetadata {
  name: string;
  category: string;
  tagline: string;
  /** What this game calls one question. */
  questionNoun: string;
  /** Follows the game's rule and example on Setup. */
  instructions: string;
  levelDescriptions: Record<Level, string>;
  scoringDescription: string;
  /** For a game whose replay can differ from the original. */
  replayHint?: string;
}

const LURE_DEFINITION = 'A lure is a digit that comes back one step off, so it is not a match.';

export const GAME_METADATA: Record<GameId, GameMetadata> = {
  digitSpan: {
    name: 'Digit Span',
    category: 'Memory',
    tagline: 'Hold a run of digits in mind.',
    questionNoun: 'Round',
    instructions: 'A right answer adds a digit, and two misses in a row take one away.',
    levelDescriptions: {
      1: 'Digits appear one by one and stay until the last.',
      2: 'You see one digit at a time.',
      3: 'One digit at a time, then a 3-second wait.',
      4: 'One digit at a time, then 3 seconds of letters to ignore.',
    },
    scoringDescription:
      'Your score is the longest run you get right. Three misses at one length end the session.',
    replayHint: 'A replay starts with the same digits and speed. Lengths follow your answers.',
  },
  nback: {
    name: 'N-back',
    category: 'Focus',
    tagline: 'Spot the digit that comes back.',
    questionNoun: 'Trial',
    instructions: 'Digits come one at a time, every 2.5 seconds.',
    levelDescriptions: {
      1: 'The gentlest: no digit is placed to trick you.',
      2: `A few lures. ${LURE_DEFINITION}`,
      3: `More lures. ${LURE_DEFINITION}`,
      4: `The most lures. ${LURE_DEFINITION}`,
    },
    scoringDescription:
      'Each match you catch scores a point, and a wrong Match (a false alarm) loses one.',
  },
  percentage: {
    name: 'Percentage',
    category: 'Mental math',
    tagline: 'Work out parts, rates and prices.',
    questionNoun: 'Question',
    instructions: 'There is no time limit, and every answer is a whole number.',
    levelDescriptions: {
      1: 'Direct problems with 10%, 25% and 50%.',
      2: 'More rates, with tax, tips, interest and points.',
      3: 'Awkward rates, and one rate after another.',
      4: 'Reverse problems: find the amount before a change.',
    },
    scoringDescription: 'Each right answer scores a point.',
  },
  planning: {
    name: 'Planning',
    category: 'Order and priority',
    tagline: 'Keep track of a changing plan.',
    questionNoun: 'Question',
    instructions: 'The plan is hidden during its five questions.',
    levelDescriptions: {
      1: '3 events on one day, and 1 change.',
      2: '4 events over two days, and 1 change.',
      3: '5 events over two days, out of order, and 2 changes.',
      4: '7 events over three days, out of order, and 3 changes.',
    },
    scoringDescription: 'Each right answer scores a point.',
  },
  probability: {
    name: 'Probability',
    category: 'Chance and odds',
    tagline: 'Work out chances and compare odds.',
    questionNoun: 'Question',
    instructions: 'There is no time limit, and fractions need not be reduced.',
    levelDescriptions: {
      1: 'Count the outcomes, as a chance or as odds.',
      2: 'Problems with a second step.',
      3: 'Events that overlap or depend on each other.',
      4: 'Given facts, repeated tries and average results.',
    },
    scoringDescription: 'Each right answer scores a point.',
  },
  magnitude: {
    name: 'Magnitude',
    category: 'Large numbers',
    tagline: 'Get the zeros in the right place.',
    questionNoun: 'Question',
    instructions: 'There is no time limit. Type digits, or 3.2e6 for 3,200,000.',
    levelDescriptions: {
      1: 'Whole numbers, in thousands and millions.',
      2: 'Decimals, billions and significant figures.',
      3: 'Mixed scales, scientific form and negative exponents.',
      4: 'Several steps: negative powers, areas, volumes and rates.',
    },
    scoringDescription: 'Each right answer scores a point.',
  },
};
