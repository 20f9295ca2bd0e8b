export const COMPARED_AMOUNT_EXAMPLES = {
  partOfBase: {
    parameters: { rate: 35, base: 240, presentation: { settingIndex: 1 } },
    expectedText: {
      prompt: 'A school has 240 pupils, and 35% of them walk to school. How many walk?',
      answer: '84',
      explanation: '35% of 240 is 30% + 5%: 72 + 12 = 84.',
      steps: [
        '10% is a tenth: 240 ÷ 10 = 24.',
        '30% is 3 lots of 10%: 3 × 24 = 72.',
        '5% is half of a tenth: 24 ÷ 2 = 12.',
        '35% is 30% + 5%: 72 + 12 = 84.',
      ],
      mistake: { value: '205', message: 'That is 240 − 35, not 35% of 240.' },
      description: 'A bar shows Pupils: 100% = 240; Walk: 35% = 84.',
    },
  },
  partFromTable: {
    parameters: {
      rate: 25,
      base: 160,
      presentation: {
        settingIndex: 0,
        rowIndex: 1,
        otherRows: [
          { rate: 10, base: 120 },
          { rate: 50, base: 380 },
        ],
      },
    },
    expectedText: {
      prompt: 'In the table, how many seats were sold for Saturday?',
      table: [
        ['Show', 'Seats', 'Sold'],
        ['Friday', '120', '10%'],
        ['Saturday', '160', '25%'],
        ['Sunday', '380', '50%'],
      ],
      answer: '40',
      explanation: '25% of 160 is a quarter: 160 ÷ 4 = 40.',
      steps: ['The Saturday row gives 25% of 160.', '25% is a quarter: 160 ÷ 4 = 40.'],
      mistake: { value: '25', message: 'That is the percentage. Take 25% of the 160 in that row.' },
      description: 'A bar shows Saturday: 100% = 160; Sold: 25% = 40.',
    },
  },
  remainderAfterPart: {
    parameters: { rate: 70, base: 240, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt: 'A hall has 240 seats, and 70% of them are taken. How many seats are empty?',
      answer: '72',
      explanation: '30% is left, and 30% of 240 is 72.',
      steps: [
        'Taking away 70% leaves 100% − 70% = 30%.',
        '10% is a tenth: 240 ÷ 10 = 24.',
        '30% is 3 lots of 10%: 3 × 24 = 72.',
      ],
      mistake: { value: '168', message: 'That is the number taken, not the number empty.' },
      description: 'A bar shows Seats: 100% = 240; Empty: 30% = 72; Taken: 70% = 168.',
    },
  },
  billWithTip: {
    parameters: { rate: 15, base: 60, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt: 'A restaurant bill is $60, and you add a 15% tip. What do you pay in total?',
      answer: '69',
      unit: '$',
      explanation: '15% of 60 is 9, and 60 + 9 = 69.',
      steps: [
        '10% is a tenth: 60 ÷ 10 = 6.',
        '5% is half of a tenth: 6 ÷ 2 = 3.',
        '15% is 10% + 5%: 6 + 3 = 9.',
        'Add the tip: 60 + 9 = 69.',
      ],
      mistake: { value: '9', message: 'That is the tip alone. Add it to the bill.' },
      description: 'A bar shows Bill: 100% = $60; Tip: 15% = $9; Total: 115% = $69.',
    },
  },
  partFromOnePercent: {
    parameters: { rate: 12, base: 600, presentation: { settingIndex: 1 } },
    expectedText: {
      prompt: 'A website charges a fee of 12% on a booking of $600. How much is the fee?',
      answer: '72',
      unit: '$',
      explanation: '12% of 600 is 10% + 2%: 60 + 12 = 72.',
      steps: [
        '10% is a tenth: 600 ÷ 10 = 60.',
        '1% is a hundredth: 600 ÷ 100 = 6.',
        '2% is 2 lots of 1%: 2 × 6 = 12.',
        '12% is 10% + 2%: 60 + 12 = 72.',
      ],
      mistake: { value: '6', message: 'That is only 1% of 600, not 12%.' },
      description: 'A bar shows Booking: 100% = $600; Fee: 12% = $72.',
    },
  },
  payWithCommission: {
    parameters: { rate: 3, base: 2000, fixedPay: 400, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt:
        'A shop assistant earns $400 a week plus 3% commission on sales. This week’s sales are $2,000. What is the week’s pay?',
      answer: '460',
      unit: '$',
      explanation: '3% of 2,000 is 60, and 60 + 400 = 460.',
      steps: [
        '1% is a hundredth: 2,000 ÷ 100 = 20.',
        '3% is 3 lots of 1%: 3 × 20 = 60.',
        'Add the fixed pay: 60 + 400 = 460.',
      ],
      mistake: { value: '60', message: 'That is the commission alone. Add the fixed $400.' },
      description:
        '2 bars on one scale show Sales, 100% = $2,000; Pay: $60 commission + $400 fixed, $460.',
    },
  },
  shortfallToTarget: {
    parameters: { rate: 60, base: 200, currentCount: 85, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt:
        'You need the votes of 60% of a club’s 200 members. You have 85 votes. How many more do you need?',
      answer: '35',
      explanation: '60% of 200 is 120, and 120 − 85 = 35.',
      steps: [
        '10% is a tenth: 200 ÷ 10 = 20.',
        '60% is 6 lots of 10%: 6 × 20 = 120.',
        'Take away the 85 so far: 120 − 85 = 35.',
      ],
      mistake: { value: '120', message: 'That is the whole target. Take away the 85 so far.' },
      description:
        '2 bars on one scale show Members, 100% = 200; Target: 60% = 120; So far: 85; To go: 35.',
    },
  },
  sumOfParts: {
    parameters: {
      rate: 30,
      base: 120,
      secondRate: 25,
      secondBase: 80,
      presentation: { settingIndex: 0 },
    },
    expectedText: {
      prompt:
        'You get 30% off a coat priced at $120 and 25% off a suitcase priced at $80. How much do you save in total?',
      answer: '56',
      unit: '$',
      explanation: '30% of 120 is 36, 25% of 80 is 20, and 36 + 20 = 56.',
      steps: [
        '30% of 120 is 3 lots of 10%: 3 × 12 = 36.',
        '25% of 80 is a quarter: 80 ÷ 4 = 20.',
        'Add the two: 36 + 20 = 56.',
      ],
      mistake: { value: '110', message: 'That is 55% of 200. Work out each part first, then add.' },
      description:
        '3 bars on one scale show Coat, 30% of $120 = $36; Suitcase, 25% of $80 = $20; Together, $56.',
    },
  },
  nestedPart: {
    parameters: { firstRate: 40, secondRate: 25, base: 600, presentation: { settingIndex: 2 } },
    expectedText: {
      prompt:
        'At a zoo, 40% of the visitors enter the shop, and 25% of those buy a gift. There are 600 visitors. How many buy a gift?',
      answer: '60',
      explanation: '40% of 600 is 240, and 25% of 240 is 60.',
      steps: [
        '40% of 600 is 4 lots of 10%: 4 × 60 = 240.',
        '25% of 240 is a quarter: 240 ÷ 4 = 60.',
      ],
      mistake: { value: '150', message: 'That is 25% of all 600, but it applies only to the 240.' },
      description:
        '3 bars on one scale show Visitors, 600; Enter the shop: 40% of them, 240; Buy: 25% of those, 60.',
    },
  },
};
