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
  instructions: string;
  levelDescriptions: Record<Level, string>;
  scoringDescription: string;
}

export const GAME_METADATA: Record<GameId, GameMetadata> = {
  digitSpan: {
    name: 'Digit Span',
    category: 'Memory',
    tagline: 'Hold a run of digits in mind.',
    questionNoun: 'Round',
    instructions:
      'Watch the digits, then enter them in order. A right answer adds a digit, and two misses in a row take one away.',
    levelDescriptions: {
      1: 'Digits appear one by one and stay until the last.',
      2: 'You see one digit at a time.',
      3: 'One digit at a time, then a 3-second wait.',
      4: 'One digit at a time, then 3 seconds of letters to ignore.',
    },
    scoringDescription:
      'Your score is the longest run you get right. Three misses at one length end the session.',
  },
  nback: {
    name: 'N-back',
    category: 'Focus',
    tagline: 'Spot the digit that comes back.',
    questionNoun: 'Trial',
    instructions:
      'A digit appears every 2.5 seconds. Tap Match if it is the same as the one N steps earlier.',
    levelDescriptions: {
      1: 'No near misses to catch you out.',
      2: 'About 1 in 10 non-matches is a near miss, one step off.',
      3: 'About 2 in 10 non-matches are near misses, one step off.',
      4: 'About 3 in 10 non-matches are near misses, one step off.',
    },
    scoringDescription: 'Each match you catch scores a point, and each false alarm loses one.',
  },
  percentage: {
    name: 'Percentage',
    category: 'Mental math',
    tagline: 'Work out parts, rates and prices.',
    questionNoun: 'Question',
    instructions: 'Solve each problem at your own pace. Every answer is a whole number.',
    levelDescriptions: {
      1: 'Direct problems with 10%, 25% and 50%.',
      2: 'More rates, in one or two steps.',
      3: 'Any multiple of 5%, in two or three steps.',
      4: 'Reverse problems: find the amount before a change.',
    },
    scoringDescription: 'Each right answer scores a point.',
  },
  planning: {
    name: 'Planning',
    category: 'Order and priority',
    tagline: 'Keep track of a changing plan.',
    questionNoun: 'Question',
    instructions:
      'Memorise a plan, then answer five questions about it. The plan changes along the way.',
    levelDescriptions: {
      1: '3 events on one day, and 1 change.',
      2: '4 events over two days, and 1 change.',
      3: '5 events over two days, and 2 changes.',
      4: '7 events over three days, and 3 changes.',
    },
    scoringDescription: 'Each right answer scores a point.',
  },
  probability: {
    name: 'Probability',
    category: 'Chance and odds',
    tagline: 'Work out chances and compare odds.',
    questionNoun: 'Question',
    instructions: 'Type or choose each answer at your own pace. Fractions need not be reduced.',
    levelDescriptions: {
      1: 'Count the outcomes directly.',
      2: 'Problems with a second step.',
      3: 'Events that overlap or depend on each other.',
      4: 'Given facts and repeated tries.',
    },
    scoringDescription: 'Each right answer scores a point.',
  },
  magnitude: {
    name: 'Magnitude',
    category: 'Large numbers',
    tagline: 'Get the zeros in the right place.',
    questionNoun: 'Question',
    instructions:
      'Read, scale and check large numbers at your own pace. Type digits, or 3.2e6 for 3,200,000.',
    levelDescriptions: {
      1: 'Whole numbers, in thousands and millions.',
      2: 'Decimals, and scales up to billions.',
      3: 'Mixed scales, up to trillions.',
      4: 'Large powers, squared units and several steps.',
    },
    scoringDescription: 'Each right answer scores a point.',
  },
};
