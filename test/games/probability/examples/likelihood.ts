const choices = [
  'Impossible (0%)',
  'Unlikely (under 50%)',
  'Even (exactly 50%)',
  'Likely (over 50%)',
  'Certain (100%)',
];

export const examples = {
  colorBand: {
    parameters: {
      counts: [5, 3],
      kindIndex: 0,
      isNegated: true,
      presentation: { settingIndex: 0 },
    },
    prompt:
      'A drawer holds 5 black socks and 3 white. You take one at random. How likely is it that the sock is not black?',
    choices,
    answer: 'Unlikely (under 50%)',
    explanation: '“Not black” fits 3 of the 8 socks, under half.',
    steps: [
      'Count all the socks: 5 + 3 = 8.',
      'Count those that are not black: 3.',
      '3/8 is under half, so it is unlikely.',
    ],
    mistake: {
      value: 'Even (exactly 50%)',
      message: 'Two kinds give an even chance only if their counts are equal.',
    },
    figureDescription: 'The picture marks 3 of the 8 socks, under half.',
  },
  thresholdBand: {
    parameters: {
      maxNumber: 10,
      threshold: { limit: 5, isLowerBound: true, isInclusive: true },
      presentation: { settingIndex: 0 },
    },
    prompt:
      'A raffle draws one of the tickets numbered 1 to 10. How likely is the number to be at least 5?',
    choices,
    answer: 'Likely (over 50%)',
    explanation: '“At least 5” fits 6 of the 10 numbers, over half.',
    steps: [
      '“At least 5” includes 5 itself.',
      'Count the numbers that fit: 6 of the 10.',
      '6/10 is over half, so it is likely.',
    ],
    mistake: { value: 'Even (exactly 50%)', message: '“At least 5” includes 5 itself.' },
    figureDescription: 'The picture marks 6 of the 10 numbers, over half.',
  },
  streakBand: {
    parameters: {
      chance: { count: 4, totalCount: 10 },
      presentation: { settingIndex: 0, streakLength: 5, isSuccessStreak: false },
    },
    prompt:
      'A fair wheel has 10 equal sectors, and 4 are gold. None of the last 5 spins were gold. How likely is gold next?',
    choices,
    answer: 'Unlikely (under 50%)',
    explanation: 'Earlier spins change nothing. Gold is still 4 of the 10 sectors, under half.',
    steps: [
      'Every spin starts afresh, so ignore the last 5.',
      'Gold is still 4 of the 10 sectors.',
      '4/10 is under half, so it is unlikely.',
    ],
    mistake: { value: 'Likely (over 50%)', message: 'Gold is not “due”. Chance has no memory.' },
    figureDescription: 'The picture marks 4 of the 10 sectors, under half.',
  },
  removalBand: {
    parameters: {
      counts: [5, 3],
      removedKindIndex: 0,
      removedCount: 2,
      presentation: { settingIndex: 0 },
    },
    prompt:
      'A drawer holds 5 black socks and 3 white. You remove 2 black, then take one of the rest at random. How likely is it to be black?',
    choices,
    answer: 'Even (exactly 50%)',
    explanation: 'With 2 black gone, “black” fits 3 of the 6 socks left, exactly half.',
    steps: [
      'Black left: 5 − 2 = 3.',
      'Black is now 3 of the 6 socks.',
      '3/6 is exactly half, so the chance is even.',
    ],
    mistake: { value: 'Likely (over 50%)', message: 'That was true before you removed 2 black.' },
    figureDescription: 'The picture marks 3 of the 6 socks left, exactly half.',
  },
  sumBand: {
    parameters: {
      sideCount: 6,
      minFirst: 5,
      maxFirst: 6,
      threshold: { limit: 8, isLowerBound: true, isInclusive: false },
      presentation: { settingIndex: 0 },
    },
    prompt:
      'You roll 2 fair dice numbered 1 to 6. The first die shows 5 or 6. How likely is the total to be over 8?',
    choices,
    answer: 'Likely (over 50%)',
    explanation: 'The total is over 8 for 7 of the 12 possible pairs, over half.',
    steps: [
      'The first number has 2 options, so there are 2 × 6 = 12 pairs.',
      'For each first number, count the totals that are over 8: 3 + 4 = 7.',
      '7/12 is over half, so it is likely.',
    ],
    mistake: {
      value: 'Unlikely (under 50%)',
      message: 'That would be right if you did not know that the first die shows 5 or 6.',
    },
    figureDescription: 'A grid of totals marks 7 of the 12 possible pairs, over half.',
  },
  headCountBand: {
    parameters: {
      trialCount: 4,
      threshold: { limit: 2, isLowerBound: true, isInclusive: true },
      presentation: { settingIndex: 0 },
    },
    prompt: 'You flip 4 fair coins. How likely are you to get at least 2 heads?',
    choices,
    answer: 'Likely (over 50%)',
    explanation: 'You get at least 2 heads in 11 of the 16 possible results, over half.',
    steps: [
      'There are 2⁴ = 16 equally likely results.',
      'There is 1 way to get no heads, 4 to get one, and 4 × 3 ÷ 2 = 6 to get two.',
      'The ways are the same from the other end, so they run 1, 4, 6, 4 and 1.',
      'Count the ways to get at least 2 heads: 6 + 4 + 1 = 11.',
      '11/16 is over half, so it is likely.',
    ],
    mistake: {
      value: 'Even (exactly 50%)',
      message: '2 out of 4 is the limit, not the chance. Count the results that fit.',
    },
    figureDescription: 'Stacks for 0 to 4 heads mark 11 of the 16 possible results, over half.',
  },
  anyRedBand: {
    parameters: {
      counts: [2, 4],
      pickCount: 2,
      isNegated: false,
      presentation: { settingIndex: 0 },
    },
    prompt:
      'A drawer holds 2 black socks and 4 white. You take 2 at random, without putting any back. How likely are you to get at least one black sock?',
    choices,
    answer: 'Likely (over 50%)',
    explanation:
      'For no black socks, every pick must be white: 4/6 × 3/5 = 12/30 = 2/5, which leaves 3/5.',
    steps: [
      'For no black socks, every pick must be white: 4/6 × 3/5 = 12/30 = 2/5.',
      'At least one black sock is the rest: 1 − 2/5 = 3/5.',
      '3/5 is over half, so it is likely.',
    ],
    mistake: {
      value: 'Unlikely (under 50%)',
      message: 'That is true of a single pick, but you have 2.',
    },
    figureDescription:
      'A tree of the 2 picks stops at the first black, and marks any path with at least one black sock.',
  },
  matchBand: {
    parameters: {
      pickCount: 4,
      optionCount: 6,
      isMatchGoal: true,
      presentation: { settingIndex: 1 },
    },
    prompt:
      'Without conferring, 4 diners each pick one of 6 dishes at random. How likely is it that at least two pick the same dish?',
    choices,
    answer: 'Likely (over 50%)',
    explanation:
      'For all to differ, each must miss the earlier ones: 5/6 × 4/6 × 3/6 = 60/216 = 5/18, which leaves 13/18.',
    steps: [
      'For all to differ, each must miss the earlier ones: 5/6 × 4/6 = 20/36 = 5/9.',
      'Multiply by the next chance: 5/9 × 3/6 = 15/54 = 5/18.',
      'A match is the rest: 1 − 5/18 = 13/18.',
      '13/18 is over half, so it is likely.',
    ],
    mistake: {
      value: 'Unlikely (under 50%)',
      message: 'That is true of just 2 diners, but any pair of the 4 can match.',
    },
    figureDescription: 'Of 6 options, those that avoid a match fall in turn: 6, 5, 4 and 3.',
  },
  conditionalBand: {
    parameters: {
      maxNumber: 24,
      givenDivisor: 6,
      askedDivisor: 4,
      presentation: { settingIndex: 0 },
    },
    prompt:
      'A raffle draws one of the tickets numbered 1 to 24. Given that the number is a multiple of 6, how likely is it to be a multiple of 4 too?',
    choices,
    answer: 'Even (exactly 50%)',
    explanation: '“Multiple of 4” fits 2 of the 4 multiples of 6, exactly half.',
    steps: [
      'The number is 6, 12, 18 or 24.',
      'Multiples of 4 among them: 12 and 24.',
      '2/4 is exactly half, so the chance is even.',
    ],
    mistake: {
      value: 'Unlikely (under 50%)',
      message: 'That is true across all 24 numbers, but only the multiples of 6 count.',
    },
    figureDescription:
      'The picture rules out the other numbers, and marks 2 of the 4 multiples of 6, exactly half.',
  },
};
