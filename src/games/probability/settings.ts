/** A collection whose items are picked at random. */
export interface DrawSetting {
  /** Precedes the counts: `A drawer holds`. */
  opening: string;
  /** Takes a regular plural. */
  noun: string;
  /** Adjectives with distinct initials, which figures use as labels. */
  kinds: readonly [string, string, string];
  verb: string;
  /** Each follows `You take 2 at random, `. */
  withReplacement: string;
  withoutReplacement: string;
}

const PUT_BACK_PHRASES = {
  withReplacement: 'putting each back before the next',
  withoutReplacement: 'without putting any back',
};

export const DRAW_SETTINGS: readonly DrawSetting[] = [
  {
    opening: 'A drawer holds',
    noun: 'sock',
    kinds: ['black', 'white', 'grey'],
    verb: 'take',
    ...PUT_BACK_PHRASES,
  },
  {
    opening: 'A playlist has',
    noun: 'song',
    kinds: ['rock', 'pop', 'jazz'],
    verb: 'play',
    withReplacement: 'with repeats allowed',
    withoutReplacement: 'with no repeats',
  },
  {
    opening: 'A hat holds',
    noun: 'ticket',
    kinds: ['gold', 'blue', 'white'],
    verb: 'draw',
    ...PUT_BACK_PHRASES,
  },
  {
    opening: 'A box holds',
    noun: 'chocolate',
    kinds: ['dark', 'milk', 'white'],
    verb: 'pick',
    ...PUT_BACK_PHRASES,
  },
  {
    opening: 'A pot holds',
    noun: 'pen',
    kinds: ['red', 'blue', 'green'],
    verb: 'take',
    ...PUT_BACK_PHRASES,
  },
];

/** A trial that is repeated with the same chance of success. */
export interface TrialSetting {
  noun: string;
  pluralNoun: string;
  /** Follows `a 1/3 chance of`. */
  successGerund: string;
  /** Follow `at least one` and `both`. */
  successVerb: string;
  pluralSuccessVerb: string;
  failureVerb: string;
  pluralFailureVerb: string;
  /** For figures. */
  successLabel: string;
  failureLabel: string;
}

export const TRIAL_SETTINGS: readonly TrialSetting[] = [
  {
    noun: 'free throw',
    pluralNoun: 'free throws',
    successGerund: 'going in',
    successVerb: 'goes in',
    pluralSuccessVerb: 'go in',
    failureVerb: 'misses',
    pluralFailureVerb: 'miss',
    successLabel: 'In',
    failureLabel: 'Miss',
  },
  {
    noun: 'spin',
    pluralNoun: 'spins',
    successGerund: 'winning',
    successVerb: 'wins',
    pluralSuccessVerb: 'win',
    failureVerb: 'loses',
    pluralFailureVerb: 'lose',
    successLabel: 'Win',
    failureLabel: 'Lose',
  },
  {
    noun: 'arrow',
    pluralNoun: 'arrows',
    successGerund: 'hitting',
    successVerb: 'hits',
    pluralSuccessVerb: 'hit',
    failureVerb: 'misses',
    pluralFailureVerb: 'miss',
    successLabel: 'Hit',
    failureLabel: 'Miss',
  },
  {
    noun: 'seed',
    pluralNoun: 'seeds',
    successGerund: 'growing',
    successVerb: 'grows',
    pluralSuccessVerb: 'grow',
    failureVerb: 'fails',
    pluralFailureVerb: 'fail',
    successLabel: 'Grow',
    failureLabel: 'Fail',
  },
  {
    noun: 'penalty',
    pluralNoun: 'penalties',
    successGerund: 'scoring',
    successVerb: 'scores',
    pluralSuccessVerb: 'score',
    failureVerb: 'misses',
    pluralFailureVerb: 'miss',
    successLabel: 'Goal',
    failureLabel: 'Miss',
  },
];

/** One of the equally likely numbers from 1 to `maxNumber`. */
export interface NumberSetting {
  describePick(maxNumber: number): string;
}

export const NUMBER_SETTINGS: readonly NumberSetting[] = [
  { describePick: (maxNumber) => `A raffle draws one of the tickets numbered 1 to ${maxNumber}.` },
  { describePick: (maxNumber) => `You spin a fair spinner numbered 1 to ${maxNumber}.` },
  { describePick: (maxNumber) => `You get a random seat from those numbered 1 to ${maxNumber}.` },
  { describePick: (maxNumber) => `A gym gives you a random locker, numbered 1 to ${maxNumber}.` },
];

/** Two independent numbers, each equally likely to be any from 1 to `sideCount`. */
export interface NumberPairSetting {
  /** Follows `the first`. */
  noun: string;
  describePicks(sideCount: number): string;
}

export const NUMBER_PAIR_SETTINGS: readonly NumberPairSetting[] = [
  { noun: 'die', describePicks: (sideCount) => `You roll 2 fair dice numbered 1 to ${sideCount}.` },
  {
    noun: 'spinner',
    describePicks: (sideCount) => `You spin 2 fair spinners numbered 1 to ${sideCount}.`,
  },
  {
    noun: 'card',
    describePicks: (sideCount) =>
      `You take a random card from each of 2 packs numbered 1 to ${sideCount}.`,
  },
];
