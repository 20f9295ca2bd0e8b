export const BASE_AMOUNT_EXAMPLES = {
  baseFromPart: {
    parameters: { rate: 30, base: 200, presentation: { settingIndex: 1 } },
    expectedText: {
      prompt:
        'A theatre has sold 60 of its seats, which is 30% of them. How many seats does it have?',
      answer: '200',
      explanation: '30% is 60, so 10% is 20 and 100% is 10 × 20 = 200.',
      steps: ['30% is 3 blocks of 10%: 60 ÷ 3 = 20.', '100% is 10 blocks: 10 × 20 = 200.'],
      mistake: { value: '18', message: 'That is 30% of 60, but 60 is the part, not the whole.' },
      description: 'A bar shows Seats: 100% = 200; Sold: 30% = 60.',
    },
  },
  priceFromSaving: {
    parameters: { rate: 25, base: 80, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt: 'A discount of 25% saves you $20 on a jacket. What is the full price?',
      answer: '80',
      unit: '$',
      explanation: '25% is 20, so 100% is 4 × 20 = 80.',
      steps: ['20 is one block of 25%.', '100% is 4 blocks: 4 × 20 = 80.'],
      mistake: { value: '60', message: 'That is what you pay, not the full price.' },
      description: 'A bar shows Full price: 100% = $80; Saving: 25% = $20.',
    },
  },
  baseFromRemainder: {
    parameters: { rate: 35, base: 400, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt:
        'You have read 35% of a book and have 260 pages left. How many pages does the book have?',
      answer: '400',
      explanation: 'The remaining 65% is 260, so 5% is 20 and 100% is 20 × 20 = 400.',
      steps: [
        'Taking away 35% leaves 100% − 35% = 65%.',
        '65% is 13 blocks of 5%: 260 ÷ 13 = 20.',
        '100% is 20 blocks: 20 × 20 = 400.',
      ],
      mistake: {
        value: '351',
        message: 'That adds 35% of what is left, but it was 35% of the whole.',
      },
      description: 'A bar shows Book: 100% = 400; Left: 65% = 260; Read: 35% = 140.',
    },
  },
  baseFromShareGap: {
    parameters: { firstRate: 45, secondRate: 30, base: 240, presentation: { settingIndex: 1 } },
    expectedText: {
      prompt:
        'In a survey, 45% chose tea and 30% chose coffee. Tea was chosen by 36 more people than coffee. How many people were asked?',
      answer: '240',
      explanation: 'The difference of 15% is 36, so 5% is 12 and 100% is 20 × 12 = 240.',
      steps: [
        'The difference is 45% − 30% = 15% of everyone.',
        '15% is 3 blocks of 5%: 36 ÷ 3 = 12.',
        '100% is 20 blocks: 20 × 12 = 240.',
      ],
      mistake: {
        value: '120',
        message: 'That takes 36 as 30% of everyone, but it is the 15% difference.',
      },
      description:
        '3 bars on one scale show Coffee: 30%; Tea: 45%; Difference: 15% = 36; Everyone, 100% = 240.',
    },
  },
  baseFromNestedPart: {
    parameters: { firstRate: 40, secondRate: 25, base: 200, presentation: { settingIndex: 1 } },
    expectedText: {
      prompt:
        'A college interviews 40% of its applicants, and 25% of those get an offer. That last group is 20 people. How many applied?',
      answer: '200',
      explanation: 'Work backwards: 20 is 25% of 80, and 80 is 40% of 200.',
      steps: [
        'Find the interviewees. 20 is one block of 25%.',
        '100% is 4 blocks: 4 × 20 = 80.',
        'Now find everyone. 40% is 2 blocks of 20%: 80 ÷ 2 = 40.',
        '100% is 5 blocks: 5 × 40 = 200.',
      ],
      mistake: {
        value: '80',
        message: 'That counts the interviewees, who are only 40% of everyone.',
      },
      description:
        '3 bars on one scale show Applicants, 200; Interviewed: 40% of them, 80; Offers: 25% of those, 20.',
    },
  },
  baseBeforeTwoCuts: {
    parameters: { firstRate: 25, secondRate: 25, base: 160, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt:
        'You spend 25% of your cash, then 25% of the rest, leaving $90. How much did you start with?',
      answer: '160',
      unit: '$',
      explanation: 'Work backwards: 90 is 75% of 120, and 120 is 75% of 160.',
      steps: [
        'Undo the last 25%, which left 75%. 75% is 3 blocks of 25%: 90 ÷ 3 = 30.',
        '100% is 4 blocks: 4 × 30 = 120.',
        'Undo the first 25%, which left 75%. 75% is 3 blocks of 25%: 120 ÷ 3 = 40.',
        '100% is 4 blocks: 4 × 40 = 160.',
      ],
      mistake: {
        value: '180',
        message: 'That adds the two rates, but the second applies only to the rest.',
      },
      description:
        '3 bars on one scale show At the start, $160; Less 25%, $120; Less 25% of the rest, $90.',
    },
  },
  baseBeforeFixedCut: {
    parameters: { rate: 20, base: 300, fixedAmount: 40, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt:
        'A tank loses 20% of its water, then another 40 L, leaving 200 L. How many litres were in it at first?',
      answer: '300',
      unit: 'L',
      explanation: 'Put the 40 back: 200 + 40 = 240. That is 80% of 300.',
      steps: [
        'Put the 40 back: 200 + 40 = 240.',
        'Taking away 20% leaves 100% − 20% = 80%.',
        '80% is 4 blocks of 20%: 240 ÷ 4 = 60.',
        '100% is 5 blocks: 5 × 60 = 300.',
      ],
      mistake: {
        value: '290',
        message: 'That undoes the changes in the wrong order. Put the 40 back first.',
      },
      description:
        '3 bars on one scale show At the start, 300 L; Less 20%, 240 L; Less another 40 L, 200 L.',
    },
  },
  priceBeforeTax: {
    parameters: { rate: 20, base: 450, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt: 'A laptop costs $540, including 20% sales tax. What is the price before tax?',
      answer: '450',
      unit: '$',
      explanation: 'With the tax, 120% is 540, so 20% is 90 and 100% is 5 × 90 = 450.',
      steps: [
        'The total is 100% + 20% = 120%.',
        '120% is 6 blocks of 20%: 540 ÷ 6 = 90.',
        '100% is 5 blocks: 5 × 90 = 450.',
      ],
      mistake: {
        value: '432',
        message: 'That takes 20% off the total, but the tax is 20% of the price before tax.',
      },
      description: 'A bar shows Before tax: 100% = $450; Tax: 20% = $90; Total: 120% = $540.',
    },
  },
  priceFromMargin: {
    parameters: { rate: 40, base: 200, presentation: { settingIndex: 1 } },
    expectedText: {
      prompt:
        'A furniture shop pays $120 for a desk and wants a profit margin of 40% of the selling price. What must the selling price be?',
      answer: '200',
      unit: '$',
      explanation: 'The cost is the other 60% of the price, and 120 is 60% of 200.',
      steps: [
        'The cost is 100% − 40% = 60% of the selling price.',
        '60% is 3 blocks of 20%: 120 ÷ 3 = 40.',
        '100% is 5 blocks: 5 × 40 = 200.',
      ],
      mistake: {
        value: '168',
        message:
          'That adds 40% of the cost, which is a mark-up. A margin is part of the selling price.',
      },
      description: 'A bar shows Selling price: 100% = $200; Cost: 60% = $120; Profit: 40% = $80.',
    },
  },
  salesFromPay: {
    parameters: { rate: 4, base: 3000, fixedPay: 400, presentation: { settingIndex: 1 } },
    expectedText: {
      prompt:
        'A sales agent earns $400 a week plus 4% commission on sales. This week’s pay is $520. What were the week’s sales?',
      answer: '3000',
      unit: '$',
      explanation: 'The commission is 520 − 400 = 120, and 120 is 4% of 3,000.',
      steps: [
        'Take away the fixed pay: 520 − 400 = 120.',
        '4% is 4 blocks of 1%: 120 ÷ 4 = 30.',
        '100% is 100 blocks: 100 × 30 = 3,000.',
      ],
      mistake: {
        value: '13000',
        message: 'That counts all the pay as commission. Take away the fixed $400 first.',
      },
      description:
        '2 bars on one scale show Sales, 100% = $3,000; Pay: $120 commission + $400 fixed, $520.',
    },
  },
};
