export const RATE_EXAMPLES = {
  rateFromPart: {
    parameters: { rate: 5, base: 240, presentation: { settingIndex: 2 } },
    expectedText: {
      prompt: 'A hotel has 240 rooms, and 12 are booked. What percentage are booked?',
      answer: '5',
      unit: '%',
      explanation: '10% of 240 is 24, so 12 is 5%.',
      steps: ['10% of 240 is 24.', 'So 12 is half of that, or 5%.'],
      mistake: { value: '20', message: 'That is 240 ÷ 12, which is the wrong way round.' },
      description: 'A bar shows Rooms: 100% = 240; Booked: 5% = 12.',
    },
  },
  rateFromTwoCounts: {
    parameters: { rate: 20, base: 40, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt:
        'A team won 8 games, drew 11 and lost the other 21. What percentage of its games did it win?',
      answer: '20',
      unit: '%',
      explanation: 'The whole is 40, and 8 is 20% of 40.',
      steps: [
        'The whole is 8 + 11 + 21 = 40.',
        '10% of 40 is 4.',
        'So 8 is 2 × 4, which is 2 × 10% = 20%.',
      ],
      mistake: { value: '25', message: 'That compares 8 with the other 32, not with all 40.' },
      description: 'A bar shows Played: 100% = 40; Won: 20% = 8.',
    },
  },
  rateFromTable: {
    parameters: {
      rate: 25,
      base: 80,
      presentation: { settingIndex: 0, rowIndex: 2, otherCount: 26 },
    },
    expectedText: {
      prompt: 'In the table, what percentage of all the orders are for juice?',
      table: [
        ['Drink', 'Orders'],
        ['Tea', '26'],
        ['Coffee', '34'],
        ['Juice', '20'],
      ],
      answer: '25',
      unit: '%',
      explanation: 'The whole is 80, and 20 is 25% of 80.',
      steps: [
        'Add up the rows: 26 + 34 + 20 = 80.',
        '4 lots of 20 make 80.',
        'So 20 is a quarter of 80, or 25%.',
      ],
      mistake: { value: '20', message: 'That is the count in the row. Compare it with all 80.' },
      description: 'A bar shows Orders: 100% = 80; Juice: 25% = 20.',
    },
  },
  complementRate: {
    parameters: { rate: 30, base: 120, presentation: { settingIndex: 1 } },
    expectedText: {
      prompt: 'Of 120 trains, 36 ran late and the rest ran on time. What percentage ran on time?',
      answer: '70',
      unit: '%',
      explanation: '36 is 30% of 120, so 100% − 30% = 70% ran on time.',
      steps: ['10% of 120 is 12, so 36 is 30%.', 'The rest ran on time: 100% − 30% = 70%.'],
      mistake: {
        value: '30',
        message: 'That is the share that ran late, not the share that ran on time.',
      },
      description: 'A bar shows Trains: 100% = 120; Ran on time: 70% = 84; Ran late: 30% = 36.',
    },
  },
  markupRate: {
    parameters: { rate: 40, base: 150, presentation: { settingIndex: 1 } },
    expectedText: {
      prompt:
        'A furniture shop buys a desk for $150 and sells it for $210. What is the mark-up, as a percentage of the cost?',
      answer: '40',
      unit: '%',
      explanation: 'The mark-up is 210 − 150 = 60, and 60 is 40% of 150.',
      steps: [
        'The mark-up is 210 − 150 = 60.',
        '10% of 150 is 15.',
        'So 60 is 4 × 15, which is 4 × 10% = 40%.',
      ],
      mistake: {
        value: '140',
        message: 'That is the whole selling price. The mark-up is only what is added to the cost.',
      },
      description: 'A bar shows Cost: 100% = $150; Mark-up: 40% = $60; Selling price: 140% = $210.',
    },
  },
  marginFromMarkup: {
    parameters: { rate: 25, base: 160, presentation: { settingIndex: 1 } },
    expectedText: {
      prompt:
        'A furniture shop buys a desk for $160 and marks it up by 25%. What is the profit margin, as a percentage of the selling price?',
      answer: '20',
      unit: '%',
      explanation: 'It sells for $200 with $40 profit, and 40 is 20% of 200.',
      steps: [
        'The profit is 25% of 160 = 40.',
        'The selling price is 160 + 40 = 200.',
        'The margin is 40/200 = 1/5 = 20%.',
      ],
      mistake: {
        value: '25',
        message:
          'That is the mark-up on the cost. A margin compares the profit with the $200 price.',
      },
      description: 'A bar shows Selling price: 100% = $200; Cost: 80% = $160; Profit: 20% = $40.',
    },
  },
  pooledRate: {
    parameters: {
      firstRate: 80,
      firstCount: 20,
      secondRate: 40,
      secondCount: 60,
      presentation: { settingIndex: 0 },
    },
    expectedText: {
      prompt:
        'In a quiz you get 80% of 20 music questions and 40% of 60 sport questions right. What percentage of them all do you get right?',
      answer: '50',
      unit: '%',
      explanation: 'Count first: 16 + 24 = 40, and 40 is 50% of 80.',
      steps: [
        '80% of 20 is 8 lots of 10%: 8 × 2 = 16.',
        '40% of 60 is 4 lots of 10%: 4 × 6 = 24.',
        'Add the parts: 16 + 24 = 40.',
        'Add the wholes: 20 + 60 = 80.',
        '40 is half of 80, or 50%.',
      ],
      mistake: {
        value: '60',
        message: 'That averages the two rates, but the larger group counts for more.',
      },
      description:
        '3 bars on one scale show Music, 80% of 20 = 16; Sport, 40% of 60 = 24; Together, 100% = 80; Right: 50% = 40.',
    },
  },
  rateAfterAddition: {
    parameters: { rate: 60, base: 30, addedCount: 5, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt:
        'You hit 13 of your first 25 shots, then hit all of the next 5. What percentage of your shots did you hit?',
      answer: '60',
      unit: '%',
      explanation: 'The whole is 30, and 18 is 60% of 30.',
      steps: [
        'The part grows: 13 + 5 = 18.',
        'The whole grows too: 25 + 5 = 30.',
        '10% of 30 is 3.',
        'So 18 is 6 × 3, which is 6 × 10% = 60%.',
      ],
      mistake: {
        value: '72',
        message: 'That compares with the first 25, but the whole has grown to 30.',
      },
      description:
        '2 bars on one scale show Hits: 13, then 5 more; All shots: 100% = 30; Hits: 60% = 18.',
    },
  },
};
