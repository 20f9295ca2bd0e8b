export const examples = {
  singleDraw: {
    parameters: {
      targetCount: 3,
      otherCount: 5,
      presentation: { settingIndex: 0, format: 'percent' },
    },
    prompt:
      'A drawer holds 3 black socks and 5 white. You take one at random. What is the chance it is black?',
    answer: '3/8',
    explanation: 'Black is 3 of the 8 socks: 3/8.',
    steps: [
      'Count them all: 3 + 5 = 8 socks.',
      'Black is 3 of the 8 socks: 3/8.',
      '1/8 is 12.5%, so 3/8 is 3 × 12.5% = 37.5%.',
    ],
    mistake: { value: '3/5', message: 'That divides black by white, not by all 8 socks.' },
    figureDescription: '8 socks, with the 3 black marked.',
  },
  dieThreshold: {
    parameters: {
      maxNumber: 20,
      limit: 15,
      isLowerBound: true,
      presentation: { settingIndex: 0, format: 'either' },
    },
    prompt:
      'A raffle draws one of the tickets numbered 1 to 20. What is the chance the number is at least 15?',
    answer: '3/10',
    explanation: 'From 15 to 20 is 6 of the 20 numbers: 6/20 = 3/10.',
    steps: [
      '“At least 15” includes 15, so count from 15 to 20.',
      'Leave out the 14 below: 20 − 14 = 6.',
      'That is 6 of the 20 numbers: 6/20 = 3/10.',
      'Multiply top and bottom by 10: 3/10 = 30/100 = 30%.',
    ],
    mistake: { value: '1/4', message: 'That leaves out 15 itself, which “at least” includes.' },
    figureDescription: 'The numbers 1 to 20, with the 6 from 15 to 20 marked.',
  },
  complementDraw: {
    parameters: {
      counts: [6, 9, 7],
      excludedKindIndex: 0,
      presentation: { settingIndex: 4, format: 'percent' },
    },
    prompt:
      'A pot holds 6 red pens, 9 blue and 7 green. You take one at random. What is the chance it is not red?',
    answer: '8/11',
    explanation: 'Red is 6 of the 22 pens, so not red is 1 − 6/22 = 16/22 = 8/11.',
    steps: [
      'Count them all: 6 + 9 + 7 = 22 pens.',
      'The chance of red is 6/22.',
      'Not red is all the rest: 1 − 6/22 = 16/22 = 8/11.',
      '1/11 is about 9.09%, so 8/11 is 8 × 9.09% ≈ 72.7%.',
    ],
    mistake: {
      value: '3/11',
      message: 'That is the chance that it is red. Take it away from the whole.',
    },
    figureDescription: '22 pens, with the 16 that are not red marked.',
  },
  countOdds: {
    parameters: {
      ratio: [2, 3],
      counts: [5, 4, 1],
      kindIndex: 1,
      isAgainst: true,
      presentation: { settingIndex: 1, hasTotalDistractor: true, choiceOrder: [2, 0, 3, 1] },
    },
    prompt:
      'A playlist has 5 rock songs, 4 pop and 1 jazz. You play one at random. What are the odds against pop?',
    choices: ['3 to 5', '3 to 2', '5 to 3', '2 to 3'],
    answer: '3 to 2',
    explanation: 'Odds compare one side with the other: 6 not pop to 4 pop, or 3 to 2.',
    steps: [
      'Count the songs that are not pop: 5 + 1 = 6.',
      'Odds against pop put the ways to miss it first: 6 to 4.',
      'Divide both by 2: 3 to 2.',
    ],
    mistake: {
      value: '3 to 5',
      message:
        'That compares one side with the total, as a chance does. Odds compare the two sides.',
    },
    figureDescription: 'Two groups side by side compare 6 not pop to 4 pop.',
  },
  tableChance: {
    parameters: {
      counts: [
        [3, 8],
        [4, 5],
      ],
      rowIndex: 1,
      columnIndex: 0,
      isWholeColumn: false,
      presentation: { settingIndex: 0, format: 'either' },
    },
    prompt:
      'The table counts the drinks that a café sold. What is the chance that a random one is a large tea?',
    table: {
      rows: [
        ['', 'Teas', 'Coffees'],
        ['Small', '3', '8'],
        ['Large', '4', '5'],
      ],
    },
    answer: '1/5',
    explanation: 'Large teas are 4 of the 20 drinks: 4/20 = 1/5.',
    steps: [
      'Add every cell: 3 + 8 + 4 + 5 = 20 drinks.',
      'Large teas are 4 of the 20 drinks: 4/20 = 1/5.',
      'As a percentage, 1/5 is 100% ÷ 5 = 20%.',
    ],
    mistake: { value: '4/7', message: 'That divides by the teas, not by all 20 drinks.' },
    figureDescription: '20 drinks, with the 4 large teas marked.',
  },
  independentPair: {
    parameters: {
      targetCount: 3,
      otherCount: 2,
      presentation: { settingIndex: 1, format: 'fraction' },
    },
    prompt:
      'A playlist has 3 rock songs and 2 pop. You play 2 at random, with repeats allowed. What is the chance both are rock?',
    answer: '9/25',
    explanation: 'The chance of rock is the same both times, so multiply: 3/5 × 3/5 = 9/25.',
    steps: [
      'The first song is rock with chance 3/5.',
      'Nothing has changed for the second song: 3/5 again.',
      'Multiply along the path: 3/5 × 3/5 = 9/25.',
    ],
    mistake: { value: '6/5', message: 'That adds the two chances instead of multiplying them.' },
    figureDescription:
      'A tree of two picks, with the path of rock at 3/5, then rock at 3/5, marked.',
  },
  diceSum: {
    parameters: {
      sideCount: 6,
      total: 8,
      isLowerBound: false,
      presentation: { settingIndex: 0, format: 'either' },
    },
    prompt: 'You roll 2 fair dice numbered 1 to 6. What is the chance they total 8?',
    answer: '5/36',
    explanation: '5 of the 36 equally likely pairs total 8, which is 5/36.',
    steps: [
      'There are 6 × 6 = 36 equally likely pairs.',
      'The first die can be 2 to 6, and each fixes the other die: 5 pairs.',
      'The chance is 5/36.',
      '5/36 is easiest to leave as a fraction. It is about 13.9%.',
    ],
    mistake: { value: '1/11', message: 'That treats all 11 totals as equally likely.' },
    figureDescription: 'A grid of all 36 pairs, with the 5 that total 8 marked.',
  },
  dependentPair: {
    parameters: {
      targetCount: 4,
      otherCount: 4,
      presentation: { settingIndex: 3, format: 'fraction' },
    },
    prompt:
      'A box holds 4 dark chocolates and 4 milk. You pick 2 at random, without putting any back. What is the chance both are dark?',
    answer: '3/14',
    explanation:
      'The first dark chocolate leaves one fewer, so multiply: 4/8 × 3/7 = 12/56 = 3/14.',
    steps: [
      'The first chocolate is dark with chance 4/8.',
      'That leaves 3 dark among 7: 3/7.',
      'Multiply along the path: 4/8 × 3/7 = 12/56 = 3/14.',
    ],
    mistake: {
      value: '1/4',
      message: 'That is the chance if the same chocolate could come up twice.',
    },
    figureDescription:
      'A tree of two picks, with the path of dark at 4/8, then dark at 3/7, marked.',
  },
  overlappingUnion: {
    parameters: {
      maxNumber: 20,
      divisors: [2, 5],
      presentation: { settingIndex: 2, format: 'percent' },
    },
    prompt:
      'You get a random seat from those numbered 1 to 20. What is the chance of a multiple of 2, of 5 or of both?',
    answer: '3/5',
    explanation:
      'Add the two sets of multiples, then take off the overlap: 10 + 4 − 2 = 12. The chance is 12/20 = 3/5.',
    steps: [
      'Up to 20 there are 10 multiples of 2, and 4 multiples of 5.',
      'Both lists include 10 and 20.',
      'Add, then take off that overlap: 10 + 4 − 2 = 12.',
      'The chance is 12/20 = 3/5.',
      'Multiply top and bottom by 20: 3/5 = 60/100 = 60%.',
    ],
    mistake: { value: '7/10', message: 'That counts every multiple of 10 twice.' },
    figureDescription:
      'The numbers 1 to 20, with the 12 multiples of 2 or 5 marked, and the multiples of both shown only once.',
  },
  tableConditional: {
    parameters: {
      counts: [
        [6, 9],
        [10, 5],
      ],
      rowIndex: 0,
      columnIndex: 1,
      isRowGiven: true,
      presentation: { settingIndex: 2, format: 'fraction' },
    },
    prompt:
      'The table counts the vehicles at a garage. What is the chance that a random new vehicle is a van?',
    table: {
      rows: [
        ['', 'Cars', 'Vans'],
        ['New', '6', '9'],
        ['Used', '10', '5'],
      ],
    },
    answer: '3/5',
    explanation: 'Only the 15 new vehicles count, and they include 9 new vans: 9/15 = 3/5.',
    steps: ['Keep only the new vehicles: 6 + 9 = 15.', 'They include 9 new vans: 9/15 = 3/5.'],
    mistake: { value: '9/14', message: 'That is the reverse: the chance that a van is new.' },
    figureDescription:
      'The table’s vehicles, with all but the 15 new vehicles ruled out and the 9 new vans marked.',
  },
  atLeastOne: {
    parameters: {
      trialCount: 3,
      success: { count: 1, totalCount: 4 },
      presentation: { settingIndex: 2, format: 'fraction' },
    },
    prompt:
      'Each of 3 arrows has a 1/4 chance of hitting, independently. What is the chance at least one hits?',
    answer: '37/64',
    explanation: 'Take away the chance that all 3 miss: 1 − (3/4)³ = 37/64.',
    steps: [
      'One arrow misses with chance 1 − 1/4 = 3/4.',
      'All 3 miss: 3/4 × 3/4 × 3/4 = 27/64.',
      'Otherwise at least one hits: 1 − 27/64 = 37/64.',
    ],
    mistake: {
      value: '3/4',
      message: 'That adds the chances, which overcounts the times when more than one hits.',
    },
    figureDescription:
      'A tree of 3 arrows, with every path marked except the one where all 3 miss, which has chance 27/64.',
  },
  mixedPair: {
    parameters: {
      targetCount: 3,
      otherCount: 2,
      presentation: { settingIndex: 0, format: 'fraction' },
    },
    prompt:
      'A drawer holds 3 black socks and 2 white. You take 2 at random, without putting any back. What is the chance of one of each?',
    answer: '3/5',
    explanation: 'Either kind can come first, so add both paths: 6/20 + 6/20 = 12/20 = 3/5.',
    steps: [
      'Black, then white: 3/5 × 2/4 = 6/20.',
      'White, then black: 2/5 × 3/4 = 6/20.',
      'Add the two paths: 6/20 + 6/20 = 12/20 = 3/5.',
    ],
    mistake: {
      value: '3/10',
      message: 'That counts one order only. Either black or white can come first.',
    },
    figureDescription:
      'A tree of two picks, with the two mixed paths marked, each with chance 6/20.',
  },
  smallLottery: {
    parameters: {
      maxNumber: 6,
      chosenCount: 3,
      presentation: { settingIndex: 0, format: 'percent' },
    },
    prompt:
      'A club lottery draws 3 different numbers from 1 to 6. Before the draw, you choose 3 of the 6. What is the chance all 3 drawn are yours?',
    answer: '1/20',
    explanation:
      'Each hit leaves one number fewer, of yours and in all: 3/6 × 2/5 × 1/4 = 6/120 = 1/20.',
    steps: [
      'The first number drawn is yours with chance 3/6.',
      'Each hit leaves one fewer of yours, and one fewer in all: 2/5, then 1/4.',
      'Multiply along the path: 3/6 × 2/5 = 6/30 = 1/5.',
      'Multiply by the next chance: 1/5 × 1/4 = 1/20.',
      'As a percentage, 1/20 is 100% ÷ 20 = 5%.',
    ],
    mistake: { value: '1/8', message: 'That is the chance if a number could be drawn twice.' },
    figureDescription: 'A tree of 3 draws, with the path of hits at 3/6, 2/5 and 1/4 marked.',
  },
  exactHeads: {
    parameters: {
      trialCount: 5,
      successCount: 3,
      isLowerBound: true,
      presentation: { settingIndex: 0, format: 'fraction' },
    },
    prompt: 'You flip 5 fair coins. What is the chance of at least 3 heads?',
    answer: '1/2',
    explanation: '16 of the 32 equally likely sequences have at least 3 heads: 16/32 = 1/2.',
    steps: [
      'Each coin has 2 results, so there are 2⁵ = 32 equally likely sequences.',
      'Exactly 3 heads: choose the places of the others in 5 × 4 ÷ 2 = 10 ways.',
      'Add the ways to get 3, 4 and 5: 10 + 5 + 1 = 16.',
      'The chance is 16/32 = 1/2.',
    ],
    mistake: {
      value: '3/32',
      message: 'That forgets that the same results can come in different orders.',
    },
    figureDescription:
      'All 32 sequences in columns, with the 16 that have at least 3 heads marked.',
  },
  conditionalDice: {
    parameters: {
      sideCount: 6,
      minTotal: 10,
      isDouble: true,
      presentation: { settingIndex: 1, format: 'fraction' },
    },
    prompt:
      'You spin 2 fair spinners numbered 1 to 6. Given that they total at least 10, what is the chance both show the same number?',
    answer: '1/3',
    explanation:
      'Only 6 pairs total at least 10. In 2 of them both show the same number, so the chance is 2/6 = 1/3.',
    steps: [
      'Keep only the totals from 10 to 12: 3 + 2 + 1 = 6 pairs.',
      'A double is high enough only if it shows 5 or 6.',
      'That is 2 of the 6 pairs: 2/6 = 1/3.',
    ],
    mistake: { value: '1/6', message: 'That is the chance when you know nothing about the total.' },
    figureDescription:
      'A grid of pairs, with all but 6 ruled out, and the 2 where both show the same number marked.',
  },
  reverseConditional: {
    parameters: {
      containerSize: 10,
      countA: 2,
      countB: 6,
      presentation: { settingIndex: 0, format: 'either' },
    },
    prompt:
      'Boxes A and B hold 10 chocolates each. A has 2 dark and B has 6. A random chocolate from a random box is dark. What is the chance it came from A?',
    answer: '1/4',
    explanation:
      'Both hold the same number, so the 8 dark chocolates are equally likely. A has 2 of them: 2/8 = 1/4.',
    steps: [
      'Both hold 10, so every chocolate is equally likely.',
      'It is dark, so only 2 + 6 = 8 dark chocolates count.',
      'A has 2 of them: 2/8 = 1/4.',
      'As a percentage, 1/4 is 100% ÷ 4 = 25%.',
    ],
    mistake: {
      value: '1/5',
      message: 'That is the reverse: the chance that a chocolate from A is dark.',
    },
    figureDescription:
      'Boxes A and B, with all but the 8 dark chocolates ruled out and the 2 in A marked.',
  },
  baseRate: {
    parameters: {
      populationSize: 200,
      affectedCount: 20,
      truePositivePercent: 90,
      falsePositivePercent: 20,
      presentation: { settingIndex: 0, format: 'percent' },
    },
    prompt:
      'Of 200 emails, 20 are spam. A filter flags 90% of the spam emails, and 20% of the rest. What is the chance that a flagged email is spam?',
    answer: '1/3',
    explanation: '18 + 36 = 54 emails are flagged, and 18 of those are spam: 18/54 = 1/3.',
    steps: [
      'Rightly flagged: 90% of 20 = 18.',
      'Wrongly flagged, from the rest: 20% of 180 = 36.',
      'Flagged in all: 18 + 36 = 54.',
      '18 of those are spam: 18/54 = 1/3.',
      'As a percentage, 1/3 is 100% ÷ 3 ≈ 33.3%.',
    ],
    mistake: {
      value: '9/10',
      message: 'That is the reverse: the chance that a spam email is flagged.',
    },
    figureDescription: 'A tree of 200 emails, in which 18 spam and 36 real ones are flagged.',
  },
};
