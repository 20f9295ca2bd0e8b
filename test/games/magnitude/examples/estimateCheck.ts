export const ESTIMATE_CHECK_EXAMPLES = {
  checkSum: {
    parameters: { operands: [79, 51, 71], errorExponent: 3, presentation: { settingIndex: 1 } },
    prompt:
      'Three libraries lend 79 books, 51 books and 71 books.\nClaim: about 200,000 in all.\nReasonable, or how far off?',
    choices: ['Reasonable', 'Off by ×10', 'Off by ×10²', 'Off by ×10³'],
    answer: 'Off by ×10³',
    explanation: '80 + 50 + 70 = 200, and the claim is about 1,000 times too big.',
    steps: [
      'Round each to its first digit, and add: 80 + 50 + 70 = 200.',
      'The claim of 200,000 is about 1,000 times too big: off by ×10³.',
    ],
    figureDescription:
      'A line of powers of ten shows the estimate of 200, and the claim of 200,000, which is about 1,000 times too big.',
  },
  checkProduct: {
    parameters: {
      operands: { count: 890, size: 19 },
      errorExponent: 2,
      presentation: { settingIndex: 2 },
    },
    prompt:
      '890 trays hold 19 seedlings each.\nClaim: that is about 1.7 million seedlings in all.\nReasonable, or how far off?',
    choices: ['Reasonable', 'Off by ×10', 'Off by ×10²', 'Off by ×10³'],
    answer: 'Off by ×10²',
    explanation: '900 × 20 = 18,000, and the claim is about 100 times too big.',
    steps: [
      'Round 890 to 900 and 19 to 20.',
      'Multiply: 900 × 20 = 18,000.',
      'The claim of 1.7 million is about 100 times too big: off by ×10².',
    ],
    mistake: { value: 'Off by ×10³', message: 'You get that if your product loses a zero.' },
    figureDescription:
      'A line of powers of ten shows the estimate of 18,000, and the claim of 1.7 million, which is about 100 times too big.',
  },
  checkConversion: {
    parameters: {
      operands: { amount: 61000, exponent: -3 },
      errorExponent: 0,
      presentation: { settingIndex: 1 },
    },
    prompt:
      'A dairy bottles 61,000 mL of milk.\nClaim: that is about 61 L.\nReasonable, or how far off?',
    choices: ['Reasonable', 'Off by ×10', 'Off by ×10²', 'Off by ×10³'],
    answer: 'Reasonable',
    explanation: '61,000 ÷ 1,000 = 61, and the claim is close to that.',
    steps: [
      '1 L is 1,000 mL, so divide: 61,000 ÷ 1,000 = 61.',
      'The claim of 61 is close to that: reasonable.',
    ],
    figureDescription:
      'A line of powers of ten shows the estimate of 61, and the claim of 61, which is close to that.',
  },
  checkQuotient: {
    parameters: {
      operands: { fund: 42000000, count: 6100 },
      errorExponent: 2,
      presentation: { settingIndex: 1 },
    },
    prompt:
      '6,100 investors share a payout of $42 million equally.\nClaim: each gets about $690,000.\nReasonable, or how far off?',
    choices: ['Reasonable', 'Off by ×10', 'Off by ×10²', 'Off by ×10³'],
    answer: 'Off by ×10²',
    explanation: '42,000,000 ÷ 6,000 = 7,000, and the claim is about 100 times too big.',
    steps: [
      'Round 6,100 to 6,000.',
      'Cancel zeros, and divide: 42,000,000 ÷ 6,000 = 42,000 ÷ 6 = 7,000.',
      'The claim of 690,000 is about 100 times too big: off by ×10².',
    ],
    mistake: {
      value: 'Off by ×10',
      message: 'You get that if you cancel one zero too few from the money.',
    },
    figureDescription:
      'A line of powers of ten shows the estimate of 7,000, and the claim of 690,000, which is about 100 times too big.',
  },
  checkPercent: {
    parameters: {
      operands: { ratePercent: 0.7, base: 810000000 },
      errorExponent: 1,
      presentation: { settingIndex: 2 },
    },
    prompt:
      'Refunds cost 0.7% of sales of $810 million.\nClaim: that is about $57 million.\nReasonable, or how far off?',
    choices: ['Reasonable', 'Off by ×10', 'Off by ×10²', 'Off by ×10³'],
    answer: 'Off by ×10',
    explanation: '0.7% of 800 million = 5.6 million, and the claim is about 10 times too big.',
    steps: [
      'Round 810 million to 800 million.',
      'Find 1%: 800,000,000 ÷ 100 = 8,000,000.',
      'Multiply by the rate: 0.7 × 8 million = 5.6 million.',
      'The claim of 57 million is about 10 times too big: off by ×10.',
    ],
    mistake: { value: 'Reasonable', message: 'You get that by taking 0.7% as 0.07. It is 0.007.' },
    figureDescription:
      'A line of powers of ten shows the estimate of 5.6 million, and the claim of 57 million, which is about 10 times too big.',
  },
  checkEveryday: {
    parameters: { operands: { scenarioIndex: 5, rate: 51 }, errorExponent: -1 },
    prompt:
      'A tap drips 51 times a minute.\nClaim: that is about 7,300 drips a day.\nReasonable, or how far off?',
    choices: ['Reasonable', 'Off by ×10', 'Off by ×10²', 'Off by ×10³'],
    answer: 'Off by ×10',
    explanation: 'Roughly, 50 × 60 × 25 = 75,000, and the claim is about 10 times too small.',
    steps: [
      'Round 51 to 50.',
      'An hour has 60 minutes: 50 × 60 = 3,000.',
      'A day has 24 hours, or about 25: 3,000 × 25 = 75,000.',
      'The claim of 7,300 is about 10 times too small: off by ×10.',
    ],
    figureDescription:
      'A line of powers of ten shows the estimate of 75,000, and the claim of 7,300, which is about 10 times too small.',
  },
  checkReportTotal: {
    parameters: {
      operands: { entries: [610, 210, 910], scale: 3 },
      errorExponent: 0,
      presentation: { settingIndex: 2 },
    },
    prompt:
      'Estimate the total of the table.\nClaim: in full, that is about 1.7 million views.\nReasonable, or how far off?',
    table: {
      note: 'In thousands of views',
      rows: [
        ['Channel', 'Views'],
        ['News', '610'],
        ['Sport', '210'],
        ['Music', '910'],
      ],
    },
    choices: ['Reasonable', 'Off by ×10', 'Off by ×10²', 'Off by ×10³'],
    answer: 'Reasonable',
    explanation: 'The rows make about 1,700 thousand, and the claim is close to that.',
    steps: [
      'Round each row, and add: 600 + 200 + 900 = 1,700.',
      'Apply the note: 1,700 thousand = 1,700,000.',
      'The claim of 1.7 million is close to that: reasonable.',
    ],
    mistake: { value: 'Off by ×10³', message: 'That ignores the note “in thousands”.' },
    figureDescription:
      'A line of powers of ten shows the estimate of 1.7 million, and the claim of 1.7 million, which is close to that.',
  },
  checkDuration: {
    parameters: {
      operands: { amount: 12, rate: 39, isPerSecond: true },
      errorExponent: 0,
      presentation: { settingIndex: 1 },
    },
    prompt:
      'A mill grinds 39 g a second.\nClaim: 12 kg takes about 5.1 minutes.\nReasonable, or how far off?',
    choices: ['Reasonable', 'Off by ×10', 'Off by ×10²', 'Off by ×10³'],
    answer: 'Reasonable',
    explanation: 'At 40 g a second, 12,000 g takes 5 minutes, and the claim is close to that.',
    steps: [
      'Round 39 to 40.',
      'Match the units: 12 kg is 12,000 g.',
      'Divide by the rate: 12,000 ÷ 40 = 300 seconds.',
      'In minutes: 300 ÷ 60 = 5.',
      'The claim of 5.1 is close to that: reasonable.',
    ],
    mistake: {
      value: 'Off by ×10³',
      message: 'You get that by dividing kg by g without converting.',
    },
    figureDescription:
      'A line of powers of ten shows the estimate of 5, and the claim of 5.1, which is close to that.',
  },
  checkTileCount: {
    parameters: {
      operands: { lengthMetres: 2, widthMetres: 8, tileWidthCm: 10 },
      errorExponent: 2,
      presentation: { settingIndex: 1 },
    },
    prompt:
      'Square stones 10 cm wide cover a courtyard 2 m by 8 m.\nClaim: that takes about 160,000 stones.\nReasonable, or how far off?',
    choices: ['Reasonable', 'Off by ×10', 'Off by ×10²', 'Off by ×10³'],
    answer: 'Off by ×10²',
    explanation:
      'With 10 stones to a metre, it takes 20 × 80 = 1,600, and the claim is about 100 times too big.',
    steps: [
      'A metre takes 100 ÷ 10 = 10 stones.',
      'Along one side: 2 × 10 = 20.',
      'Along the other: 8 × 10 = 80.',
      'In all: 20 × 80 = 1,600.',
      'The claim of 160,000 is about 100 times too big: off by ×10².',
    ],
    mistake: {
      value: 'Off by ×10³',
      message: 'You get that with 10 stones to a square metre. It holds 100.',
    },
    figureDescription:
      'A line of powers of ten shows the estimate of 1,600, and the claim of 160,000, which is about 100 times too big.',
  },
  checkRateChain: {
    parameters: {
      operands: { population: 71000000, dailyAmount: 6, dayCount: 80 },
      errorExponent: 0,
      presentation: { settingIndex: 0 },
    },
    prompt:
      '71 million people each use 6 g of salt a day.\nClaim: in 80 days they use about 34 million kg.\nReasonable, or how far off?',
    choices: ['Reasonable', 'Off by ×10', 'Off by ×10²', 'Off by ×10³'],
    answer: 'Reasonable',
    explanation:
      'At about 420,000 kg a day, they use 420,000 × 80 = 33.6 million, and the claim is close to that.',
    steps: [
      'Round 71 million to 70 million.',
      'Each day they use 70 million × 6 = 420 million g.',
      'In kg, that is 420,000,000 ÷ 1,000 = 420,000.',
      'In 80 days: 420,000 × 80 = 33.6 million.',
      'The claim of 34 million is close to that: reasonable.',
    ],
    mistake: { value: 'Off by ×10³', message: 'You get that by leaving the total in g.' },
    figureDescription:
      'A line of powers of ten shows the estimate of 33.6 million, and the claim of 34 million, which is close to that.',
  },
};
