export const CHANGE_EXAMPLES = {
  valueAfterRise: {
    parameters: { rate: 10, base: 280, presentation: { settingIndex: 1 } },
    expectedText: {
      prompt: 'A weekly rent of $280 rises by 10%. What is the new rent?',
      answer: '308',
      unit: '$',
      explanation: '10% of 280 is 28, and 280 + 28 = 308.',
      steps: ['10% is a tenth: 280 ÷ 10 = 28.', 'Add the rise: 280 + 28 = 308.'],
      mistake: { value: '290', message: 'That adds 10, not 10% of 280.' },
      description: 'A bar shows Old rent: 100% = $280; Rise: 10% = $28; New rent: 110% = $308.',
    },
  },
  priceWithTax: {
    parameters: { rate: 8, base: 400, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt: 'A phone costs $400 before 8% sales tax. What does it cost with tax?',
      answer: '432',
      unit: '$',
      explanation: '8% of 400 is 32, and 400 + 32 = 432.',
      steps: [
        '1% is a hundredth: 400 ÷ 100 = 4.',
        '8% is 8 lots of 1%: 8 × 4 = 32.',
        'Add the tax: 400 + 32 = 432.',
      ],
      mistake: { value: '32', message: 'That is the tax alone. Add it to the price.' },
      description: 'A bar shows Before tax: 100% = $400; Tax: 8% = $32; Total: 108% = $432.',
    },
  },
  changeRate: {
    parameters: { rate: 25, base: 80, isRise: true, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt: 'A club’s membership rises from 80 to 100. By what percentage does it rise?',
      answer: '25',
      unit: '%',
      explanation: 'The rise is 100 − 80 = 20, and 20 is 25% of 80.',
      steps: [
        'The rise is 100 − 80 = 20.',
        '4 lots of 20 make 80.',
        'So 20 is a quarter of 80, or 25%.',
      ],
      mistake: {
        value: '20',
        message: 'That compares the change with the new 100, not the original 80.',
      },
      description: 'A bar shows Before: 100% = 80; Rise: 25% = 20; After: 125% = 100.',
    },
  },
  pointChange: {
    parameters: { firstRate: 40, secondRate: 50, base: 200, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt:
        'Of a firm’s 200 staff, 80 used to cycle to work. Now 100 do. By how many percentage points has that share risen?',
      answer: '10',
      unit: 'points',
      explanation: 'The share goes from 40% to 50%, and 50 − 40 = 10 points.',
      steps: [
        'Before: 10% of 200 is 20, so 80 is 40%.',
        'Now: 100 is half of 200, or 50%.',
        'The difference is 50 − 40 = 10 points.',
      ],
      mistake: {
        value: '25',
        message:
          'That is the percentage rise in the number. Points are the difference between the two shares.',
      },
      description:
        '2 bars on one scale show Before, 80 of 200 is 40%; Now, 100 of 200 is 50%; Rise: 10 points.',
    },
  },
  simpleInterest: {
    parameters: { rate: 4, base: 2000, yearCount: 3, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt:
        'You borrow $2,000 for 3 years at 4% simple interest a year. How much interest do you pay in total?',
      answer: '240',
      unit: '$',
      explanation: '4% of 2,000 is 80 each year, and 3 × 80 = 240.',
      steps: [
        '1% is a hundredth: 2,000 ÷ 100 = 20.',
        '4% is 4 lots of 1%: 4 × 20 = 80.',
        'It is the same every year: 3 × 80 = 240.',
      ],
      mistake: { value: '80', message: 'That is the interest for one year, not for 3.' },
      description: 'A bar shows Loan: 100% = $2,000; Interest: 12% = $240.',
    },
  },
  relativeRateChange: {
    parameters: { rate: 25, base: 4, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt:
        'The interest rate on a loan goes from 4% to 5%. By what percentage does the yearly interest on the same sum rise?',
      answer: '25',
      unit: '%',
      explanation: 'The rise is 1 point, and 1 is 25% of the original 4.',
      steps: [
        'The rise is 5 − 4 = 1 point.',
        'Compare it with the old rate: 1 is a quarter of 4, or 25%.',
      ],
      mistake: {
        value: '1',
        message: 'That is the rise in percentage points. Compare it with the original 4.',
      },
      description: 'A bar shows Old: 100% = 4 points; Rise: 25% = 1 point; New: 125% = 5 points.',
    },
  },
  twoYearInterest: {
    parameters: { rate: 10, base: 800, presentation: { settingIndex: 2 } },
    expectedText: {
      prompt:
        'An investment of $800 earns 10% compound interest, added once a year. What is it worth after two years?',
      answer: '968',
      unit: '$',
      explanation: 'The second year adds 10% of 880: 800 + 80 + 88 = 968.',
      steps: [
        '10% of 800 is a tenth: 800 ÷ 10 = 80.',
        'After one year: 800 + 80 = 880.',
        '10% of 880 is a tenth: 880 ÷ 10 = 88.',
        'After two years: 880 + 88 = 968.',
      ],
      mistake: {
        value: '960',
        message: 'That is simple interest. The second year’s 10% is of $880, not $800.',
      },
      description:
        '3 bars on one scale show At the start, $800; Year one adds $80, $880; Year two adds $88, $968.',
    },
  },
  riseThenFall: {
    parameters: { firstRate: 20, secondRate: 20, base: 250, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt:
        'An air fare is $250. It rises by 20%, then the new fare falls by 20%. What is it now?',
      answer: '240',
      unit: '$',
      explanation: 'It rises to $300, and 20% off that leaves $240.',
      steps: [
        '20% of 250 is 2 lots of 10%: 2 × 25 = 50.',
        'It rises to 250 + 50 = 300.',
        '20% of 300 is 2 lots of 10%: 2 × 30 = 60.',
        'It falls to 300 − 60 = 240.',
      ],
      mistake: {
        value: '250',
        message: 'That takes both rates from $250, but the fall is 20% of $300.',
      },
      description: '3 bars on one scale show At first, $250; Up 20%, $300; Down 20% of that, $240.',
    },
  },
  recoveryRate: {
    parameters: { rate: 20, base: 150, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt:
        'A share price of $150 falls by 20%. By what percentage must it now rise to get back to $150?',
      answer: '25',
      unit: '%',
      explanation: 'The rise starts from 120, and the missing 30 is 25% of 120.',
      steps: [
        '20% of 150 is 2 lots of 10%: 2 × 15 = 30.',
        'The rise starts from 150 − 30 = 120.',
        '4 lots of 30 make 120.',
        'So 30 is a quarter of 120, or 25%.',
      ],
      mistake: {
        value: '20',
        message: 'The fall was 20% of 150, but the rise is measured from 120.',
      },
      description:
        '2 bars on one scale show Down 20% from $150, $120; Back up, $150; Now: 100% = $120; Rise: 25% = $30.',
    },
  },
  baseBeforeRise: {
    parameters: { rate: 25, base: 240, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt: 'After rising by 25%, the weekly rent is $300. What was it before?',
      answer: '240',
      unit: '$',
      explanation: 'With the rise, 125% is 300, so 25% is 60 and 100% is 4 × 60 = 240.',
      steps: [
        'The new rent is 100% + 25% = 125%.',
        '125% is 5 blocks of 25%: 300 ÷ 5 = 60.',
        '100% is 4 blocks: 4 × 60 = 240.',
      ],
      mistake: {
        value: '225',
        message: 'That takes 25% off the new rent, but the rise was 25% of the old rent.',
      },
      description: 'A bar shows Old rent: 100% = $240; Rise: 25% = $60; New rent: 125% = $300.',
    },
  },
  costBeforeMarkup: {
    parameters: { rate: 60, base: 50, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt:
        'A florist sells a bouquet for $80, after a mark-up of 60% on its cost. What was the cost?',
      answer: '50',
      unit: '$',
      explanation: 'With the mark-up, 160% is 80, so 20% is 10 and 100% is 5 × 10 = 50.',
      steps: [
        'The selling price is 100% + 60% = 160%.',
        '160% is 8 blocks of 20%: 80 ÷ 8 = 10.',
        '100% is 5 blocks: 5 × 10 = 50.',
      ],
      mistake: {
        value: '32',
        message: 'That takes 60% off the selling price, but the mark-up was 60% of the cost.',
      },
      description: 'A bar shows Cost: 100% = $50; Mark-up: 60% = $30; Selling price: 160% = $80.',
    },
  },
  sumBeforeInterest: {
    parameters: { rate: 4, base: 5000, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt:
        'After one year at 4% interest, a deposit has grown to $5,200. How much was deposited?',
      answer: '5000',
      unit: '$',
      explanation: 'With the interest, 104% is 5,200, so 1% is 50 and 100% is 100 × 50 = 5,000.',
      steps: [
        'The balance is 100% + 4% = 104%.',
        '104% is 104 blocks of 1%: 5,200 ÷ 104 = 50.',
        '100% is 100 blocks: 100 × 50 = 5,000.',
      ],
      mistake: {
        value: '4992',
        message: 'That takes 4% off the balance, but the interest was 4% of the deposit.',
      },
      description:
        'A bar shows Deposit: 100% = $5,000; Interest: 4% = $200; Balance: 104% = $5,200.',
    },
  },
  baseBeforeRiseAndFall: {
    parameters: { firstRate: 50, secondRate: 25, base: 160, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt:
        'An air fare rises by 50%, then the new fare falls by 25% to $180. What was it at first?',
      answer: '160',
      unit: '$',
      explanation: 'Work backwards: 180 is 75% of 240, and 240 is 150% of 160.',
      steps: [
        'Undo the fall, which left 75%. 75% is 3 blocks of 25%: 180 ÷ 3 = 60.',
        '100% is 4 blocks: 4 × 60 = 240.',
        'Undo the rise, which made 150%. 150% is 3 blocks of 50%: 240 ÷ 3 = 80.',
        '100% is 2 blocks: 2 × 80 = 160.',
      ],
      mistake: {
        value: '144',
        message:
          'That takes both rates from the original fare, but the fall was 25% of the higher one.',
      },
      description: '3 bars on one scale show At first, $160; Up 50%, $240; Down 25% of that, $180.',
    },
  },
  baseFromNetLoss: {
    parameters: { rate: 20, base: 300, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt:
        'An air fare rises by 20%, then the new fare falls by 20%, ending $12 below where it started. What was it at first?',
      answer: '300',
      unit: '$',
      explanation: 'It ends at 80% of 120% = 96%, and the missing 12 is 4% of 300.',
      steps: [
        'It rises to 100% + 20% = 120% of the original fare.',
        'The fall is 20% of 120% = 24%.',
        'So the $12 lost is 24% − 20% = 4%.',
        '4% is 4 blocks of 1%: 12 ÷ 4 = 3.',
        '100% is 100 blocks: 100 × 3 = 300.',
      ],
      mistake: {
        value: '60',
        message: 'That takes $12 as 20% of the original fare, but it is only 4%.',
      },
      description:
        '3 bars on one scale show At first, $300; Up 20%, $360; Down 20% of that, $288; Below the start: 4% = $12.',
    },
  },
};
