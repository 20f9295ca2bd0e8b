export const examples = {
  largestCount: {
    parameters: { counts: [5, 3, 6], presentation: { settingIndex: 0 } },
    prompt:
      'A drawer holds 14 socks: 5 black, 3 white and the rest grey. You take one at random. Which kind is most likely?',
    choices: ['Black', 'White', 'Grey'],
    answer: 'Grey',
    explanation: 'Every sock is equally likely, and grey has the most: 6 of the 14.',
    steps: ['Count the grey socks: 14 − 5 − 3 = 6.', 'Grey has the most: 6 of the 14.'],
    figureDescription: 'The socks form groups of 5, 3 and 6, and grey is the largest.',
  },
  numberProperty: {
    parameters: {
      maxNumber: 10,
      divisor: 2,
      overLimit: 4,
      underLimit: 6,
      presentation: { settingIndex: 0 },
    },
    prompt:
      'A raffle draws one of the tickets numbered 1 to 10. Is the number most likely to be even, over 4 or under 6?',
    choices: ['Even', 'Over 4', 'Under 6'],
    answer: 'Over 4',
    explanation: '“Over 4” fits the most numbers: 6 of the 10.',
    steps: [
      'Even: 5 numbers, from 2 to 10.',
      'Over 4: 6 numbers, from 5 to 10.',
      'Under 6: 5 numbers, from 1 to 5.',
      '“Over 4” fits the most numbers: 6 of the 10.',
    ],
    mistake: { value: 'Under 6', message: '“Under 6” does not include 6 itself.' },
    figureDescription: 'Three rows of the numbers 1 to 10 have 5, 6 and 5 marked.',
  },
  observedFrequency: {
    parameters: {
      tallies: [
        [6, 5],
        [2, 8],
        [5, 4],
      ],
      presentation: { settingIndex: 0 },
    },
    prompt:
      'The table shows a stall’s sales. Going by both days, which drink is the next customer most likely to buy?',
    table: {
      rows: [
        ['Drink', 'Mon', 'Tue'],
        ['Tea', '6', '5'],
        ['Coffee', '2', '8'],
        ['Juice', '5', '4'],
      ],
    },
    choices: ['Tea', 'Coffee', 'Juice'],
    answer: 'Tea',
    explanation: 'Tea came up most often over both days: 11 of the 30 times.',
    steps: [
      'Tea: 6 + 5 = 11.',
      'Coffee: 2 + 8 = 10.',
      'Juice: 5 + 4 = 9.',
      'Tea has the most: 11 of the 30.',
    ],
    mistake: { value: 'Coffee', message: 'That led on the last day, but not over both days.' },
    figureDescription: 'Both days together give rows of 11, 10 and 9, and Tea has the longest.',
  },
  bestShare: {
    parameters: {
      shares: [
        { count: 8, totalCount: 20 },
        { count: 4, totalCount: 6 },
        { count: 6, totalCount: 12 },
      ],
      presentation: { settingIndex: 0 },
    },
    prompt:
      'In three raffles, 8 of 20, 4 of 6 and 6 of 12 tickets win. In which raffle is one random ticket most likely to win?',
    choices: ['8 of 20', '4 of 6', '6 of 12'],
    answer: '4 of 6',
    explanation: 'Compare shares, not counts. The largest is 4/6 = 2/3 ≈ 66.7%.',
    steps: [
      '8/20 = 2/5 = 40%.',
      '4/6 = 2/3 ≈ 66.7%.',
      '6/12 = 1/2 = 50%.',
      'The largest share is 4 of 6.',
    ],
    mistake: {
      value: '8 of 20',
      message: 'That raffle has the most winning tickets, but not the largest share.',
    },
    figureDescription: 'Of three bars of equal length, the one for 4 of 6 is filled furthest.',
  },
  likeliestSum: {
    parameters: { sideCount: 6, totals: [4, 8, 11], presentation: { settingIndex: 0 } },
    prompt:
      'You roll 2 fair dice numbered 1 to 6. Which of these totals is most likely: 4, 8 or 11?',
    choices: ['4', '8', '11'],
    answer: '8',
    explanation: 'The nearer a total is to 7, the more ways make it: 8 has 5 of the 36.',
    steps: [
      'The middle total is 1 + 6 = 7, with 6 ways.',
      'Each step from 7 loses one, so 4, 8 and 11 can be made in 3, 5 and 2 ways.',
      'A total of 8 has the most ways.',
    ],
    mistake: { value: '11', message: 'That is the largest total, not the one with the most ways.' },
    figureDescription:
      'The ways to make each total peak at 7, and 4, 8 and 11 can be made in 3, 5 and 2 ways.',
  },
  observedRate: {
    parameters: {
      shares: [
        { count: 6, totalCount: 30 },
        { count: 5, totalCount: 20 },
        { count: 4, totalCount: 10 },
      ],
      presentation: { settingIndex: 0 },
    },
    prompt:
      'The table shows recent trips. Going by this record, which service is most likely to be late next time?',
    table: {
      rows: [
        ['Service', 'Late', 'On time'],
        ['Bus', '6', '24'],
        ['Train', '5', '15'],
        ['Ferry', '4', '6'],
      ],
    },
    choices: ['Bus', 'Train', 'Ferry'],
    answer: 'Ferry',
    explanation: 'Ferry has the largest share of late trips: 4/10 = 2/5 = 40%.',
    steps: [
      'Bus: 6 + 24 = 30 in all, and 6/30 = 1/5 = 20%.',
      'Train: 5 + 15 = 20 in all, and 5/20 = 1/4 = 25%.',
      'Ferry: 4 + 6 = 10 in all, and 4/10 = 2/5 = 40%.',
      'Ferry has the largest share of late trips.',
    ],
    mistake: { value: 'Bus', message: 'That has the most late trips, but out of more tries.' },
    figureDescription: 'Of three bars of equal length, the one for Ferry is filled furthest.',
  },
  afterStreak: {
    parameters: {
      counts: [6, 4],
      streakLength: 3,
      isReplaced: true,
      presentation: { settingIndex: 0 },
    },
    prompt:
      'A drawer holds 6 black socks and 4 white. You take 3 at random, putting each back before the next. All are black. If you carry on, which is likelier next?',
    choices: ['Black', 'White', 'Equally likely'],
    answer: 'Black',
    explanation: 'The streak uses nothing up: it is still 6 black against 4 white.',
    steps: [
      'Every sock can come up again, so the streak changes nothing.',
      'It is 6 black against 4 white, so “black” is more likely.',
    ],
    mistake: {
      value: 'White',
      message: 'White is not “due”. Only what you can still pick matters.',
    },
    figureDescription: 'The next pick is from 6 black against 4 white.',
  },
  likeliestPair: {
    parameters: { counts: [5, 3], presentation: { settingIndex: 0 } },
    prompt:
      'A drawer holds 5 black socks and 3 white. You take 2 at random, without putting any back. Which of these results is more likely?',
    choices: ['Both black', 'One black, one white', 'Equally likely'],
    answer: 'One black, one white',
    explanation: 'It is 10 pairs against 15, so “one black, one white” is more likely.',
    steps: [
      'Both black: 5 × 4 ÷ 2 = 10 pairs.',
      'One black, one white: 5 × 3 = 15 pairs.',
      'It is 10 pairs against 15, so “one black, one white” is more likely.',
    ],
    mistake: {
      value: 'Both black',
      message: 'Black is the most common, but it is the pairs that count.',
    },
    figureDescription: '10 pairs are both black, and 15 are black with white.',
  },
  likeliestGap: {
    parameters: {
      sideCount: 6,
      ranges: [
        [0, 0],
        [1, 2],
        [3, 5],
      ],
      presentation: { settingIndex: 0 },
    },
    prompt:
      'You roll 2 fair dice numbered 1 to 6. Is the difference between the two numbers most likely to be “0”, “1 or 2” or “3 to 5”?',
    choices: ['0', '1 or 2', '3 to 5'],
    answer: '1 or 2',
    explanation:
      'A difference of 1 or 2 comes from 18 of the 36 pairs, more than either other choice.',
    steps: [
      'There are 6 doubles. A difference of 1 has 5 pairs, each either way round; each step up loses 2 ways.',
      'A difference of 0: 6 ways.',
      'A difference of 1 or 2: 10 + 8 = 18 ways.',
      'A difference of 3 to 5: 6 + 4 + 2 = 12 ways.',
      'A difference of 1 or 2 has the most ways.',
    ],
    mistake: {
      value: '3 to 5',
      message: 'That covers the most differences, but large differences are rare.',
    },
    figureDescription: 'In a grid of every pair, 18 of the 36 have a difference of 1 or 2.',
  },
  likeliestWinCount: {
    parameters: {
      trialCount: 8,
      chance: { count: 1, totalCount: 5 },
      presentation: { settingIndex: 1 },
    },
    prompt:
      'Each of 8 spins has a 1/5 chance of winning, independently. Which is more likely: that exactly 1 will win, or exactly 2?',
    choices: ['Exactly 1', 'Exactly 2', 'Equally likely'],
    answer: 'Exactly 1',
    explanation: 'The peak is at (tries + 1) × chance: 9 × 1/5 = 9/5, which rounds down to 1.',
    steps: [
      'Add one to the tries: 8 + 1 = 9.',
      'Multiply by the chance to find the peak: 9 × 1/5 = 9/5.',
      'That is between 1 and 2. Round down, so “exactly 1” is more likely.',
    ],
    mistake: {
      value: 'Exactly 2',
      message: 'That is nearer the average, 8 × 1/5, but nearer is not always likelier.',
    },
    figureDescription: 'Bars for the chance of each count peak at 1.',
  },
};
