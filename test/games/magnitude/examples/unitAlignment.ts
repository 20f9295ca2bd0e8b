export const UNIT_ALIGNMENT_EXAMPLES = {
  toSmallerUnit: {
    parameters: { largeAmount: 3.3, unitIndex: 5 },
    prompt: 'A tub holds 3.3 L. What is that in mL?',
    answer: '3300',
    unit: 'mL',
    explanation: '1 L is 1,000 mL, so multiply: 3.3 × 1,000 = 3,300.',
    steps: [
      '1 L is 1,000 mL. Going to a smaller unit, multiply.',
      'Move each digit 3 places left: 3.3 × 1,000 = 3,300.',
    ],
    mistake: { value: '330', message: 'That takes 1 L as 100 mL.' },
    figureDescription: 'A place-value chart shows 3.3 moving 3 places left, to make 3,300.',
  },
  toLargerUnit: {
    parameters: { largeAmount: 8.5, unitIndex: 0 },
    prompt: 'A cycle route is 8,500 m long. What is that in km?',
    answer: '8.5',
    unit: 'km',
    explanation: '1 km is 1,000 m, so divide: 8,500 ÷ 1,000 = 8.5.',
    steps: [
      '1 km is 1,000 m. Going to a larger unit, divide.',
      'Move each digit 3 places right: 8,500 ÷ 1,000 = 8.5.',
    ],
    mistake: { value: '85', message: 'That takes 1 km as 100 m.' },
    figureDescription: 'A place-value chart shows 8,500 moving 3 places right, to make 8.5.',
  },
  readReportScale: {
    parameters: {
      entries: [6.3],
      scale: 6,
      presentation: { settingIndex: 2, otherEntries: [2.7, 9.3], rowOrder: [0, 1, 2] },
    },
    prompt: 'How many views did News get? Give the full number.',
    table: {
      note: 'In millions of views',
      rows: [
        ['Channel', 'Views'],
        ['News', '6.3'],
        ['Sport', '2.7'],
        ['Music', '9.3'],
      ],
    },
    answer: '6300000',
    explanation: 'The table counts millions, so 6.3 means 6.3 million.',
    steps: [
      'The table counts millions, so 6.3 means 6.3 million.',
      'Move each digit 6 places left: 6.3 × 1,000,000 = 6,300,000.',
    ],
    mistake: { value: '6.3', message: 'That ignores the note “in millions”.' },
    figureDescription: 'A place-value chart shows 6.3 moving 6 places left, to make 6,300,000.',
  },
  mixedUnitSum: {
    parameters: { largeAmount: 30.3, smallAmount: 60, unitIndex: 3 },
    prompt: 'You mix 30.3 L of water with 60 mL of plant food. What is the total volume, in mL?',
    answer: '30360',
    unit: 'mL',
    explanation: '30.3 L is 30,300 mL, and 30,300 + 60 = 30,360.',
    steps: ['1 L is 1,000 mL, so 30.3 L is 30,300 mL.', 'Add: 30,300 + 60 = 30,360.'],
    mistake: { value: '90.3', message: 'That adds L to mL without converting.' },
    figureDescription: 'A place-value chart shows 30.3 L and 60 mL lined up, making 30,360 mL.',
  },
  changeReportScale: {
    parameters: {
      entries: [0.51],
      scale: 9,
      presentation: { settingIndex: 0, otherEntries: [0.25, 0.78], rowOrder: [1, 2, 0] },
      targetScale: 6,
    },
    prompt: 'Exactly how many millions of dollars did the West earn?',
    table: {
      note: 'In billions of dollars',
      rows: [
        ['Region', 'Income'],
        ['North', '0.25'],
        ['South', '0.78'],
        ['West', '0.51'],
      ],
    },
    answer: '510',
    unit: 'million',
    explanation: 'A billion is 1,000 millions, so multiply: 0.51 × 1,000 = 510.',
    steps: [
      'The table shows 0.51 billion. A billion is 1,000 millions, so multiply.',
      'Move each digit 3 places left: 0.51 × 1,000 = 510.',
    ],
    mistake: {
      value: '0.00051',
      message: 'That converts the wrong way. The smaller the scale, the larger the number.',
    },
    figureDescription: 'A place-value chart shows 0.51 moving 3 places left, to make 510.',
  },
  portionCount: {
    parameters: { total: 4, portionSize: 250, presentation: { settingIndex: 2 } },
    prompt: 'How many 250 mm pieces can you cut from 4 m of wire?',
    answer: '16',
    explanation: '1 m makes 4 pieces, so 4 m makes 4 × 4 = 16.',
    steps: [
      '1 m is 1,000 mm, which makes 1,000 ÷ 250 = 4 pieces.',
      'So 4 m makes 4 × 4 = 16 pieces.',
    ],
    mistake: { value: '1.6', message: 'That takes 1 m as 100 mm.' },
    figureDescription: 'A bar of 4 blocks of 1 m, each making 4 pieces, shows 16 in all.',
  },
  reportTotal: {
    parameters: {
      entries: [1600, 700],
      scale: 6,
      presentation: { settingIndex: 1, otherEntries: [1800], rowOrder: [2, 1, 0] },
    },
    prompt: 'Exactly how many billions of litres did homes and factories use together?',
    table: {
      note: 'In millions of litres',
      rows: [
        ['User', 'Water'],
        ['Farms', '1,800'],
        ['Homes', '700'],
        ['Factories', '1,600'],
      ],
    },
    answer: '2.3',
    unit: 'billion',
    explanation: '1,600 + 700 = 2,300, and 2,300 million = 2.3 billion.',
    steps: [
      'Add the two rows, in millions: 1,600 + 700 = 2,300.',
      'A billion is 1,000 millions, so divide: 2,300 ÷ 1,000 = 2.3.',
    ],
    mistake: { value: '2300', message: 'That is the total in millions, not in billions.' },
    figureDescription: 'A place-value chart shows that 1,600 million + 700 million = 2.3 billion.',
  },
  reportDifference: {
    parameters: {
      values: [750000000, 20000000, 400000],
      incomeScale: 9,
      presentation: { settingIndex: 0, columnIndex: 1, otherValues: [460000000, 40000000, 500000] },
    },
    prompt: 'How much does the Bus division have left after wages and rent, in millions?',
    table: {
      note: 'Money is in dollars',
      rows: [
        ['', 'Rail', 'Bus'],
        ['Income, billions', '0.46', '0.75'],
        ['Wages, millions', '40', '20'],
        ['Rent, thousands', '500', '400'],
      ],
    },
    answer: '729.6',
    unit: 'million',
    explanation: 'In millions, that is 750 − 20 − 0.4 = 729.6.',
    steps: [
      'Work in millions: 0.75 billion = 750 million.',
      'Likewise: 400 thousand = 0.4 million.',
      'Subtract: 750 − 20 = 730.',
      'Subtract: 730 − 0.4 = 729.6.',
    ],
    mistake: { value: '0.7296', message: 'That is the amount in billions, not in millions.' },
    figureDescription:
      'A place-value chart shows that 0.75 billion − 20 million − 400 thousand = 729.6 million.',
  },
  squaredUnit: {
    parameters: { area: 0.58, unitIndex: 3 },
    prompt: 'A camera sensor covers 0.58 cm². What is that in mm²?',
    answer: '58',
    unit: 'mm²',
    explanation: '1 cm is 10 mm, and an area converts twice: once for length, once for width.',
    steps: [
      '1 cm² is a square with sides of 10 mm.',
      'Its area is 10 × 10 = 100 mm².',
      'Move each digit 2 places left: 0.58 × 100 = 58.',
    ],
    mistake: { value: '5.8', message: 'That multiplies by 10 once. An area needs it twice.' },
    figureDescription:
      'A place-value chart shows 0.58 moving 1 place left, then 1 place left, to make 58.',
  },
  tankVolume: {
    parameters: { lengthMetres: 2.5, widthCm: 50, depthCm: 50, presentation: { settingIndex: 2 } },
    prompt:
      '1 L is 1,000 cm³.\nA rectangular planter measures 2.5 m by 50 cm by 50 cm inside. How much does it hold, in L?',
    answer: '625',
    unit: 'L',
    explanation: 'In cm, 250 × 50 × 50 = 625,000 cm³, which is 625 L.',
    steps: [
      'Use one unit: 2.5 m is 250 cm.',
      'One end covers 50 × 50 = 2,500 cm².',
      'The box holds 250 × 2,500 = 625,000 cm³.',
      'In litres: 625,000 ÷ 1,000 = 625.',
    ],
    mistake: { value: '6.25', message: 'That multiplies m by cm without converting.' },
    figureDescription:
      'A place-value chart shows the length growing to 625,000 cm³, which is 625 L.',
  },
  reportPerPerson: {
    parameters: {
      divisor: 30000,
      digit: 6,
      exponent: 2,
      presentation: { settingIndex: 1, columnIndex: 0, otherValues: [14000000, 70000] },
    },
    prompt: 'What is the bank’s income per client, in dollars?',
    table: {
      note: 'Money is in dollars',
      rows: [
        ['', 'Bank', 'Insurer'],
        ['Income, millions', '18', '14'],
        ['Clients, thousands', '30', '70'],
      ],
    },
    answer: '600',
    unit: '$',
    explanation: '18 million = 18,000 thousand, and 18,000 ÷ 30 = 600.',
    steps: [
      'Work in thousands: 18 million = 18,000 thousand.',
      'Cancel zeros: 18,000 ÷ 30 = 1,800 ÷ 3.',
      'Since 18 ÷ 3 = 6, you get 1,800 ÷ 3 = 600.',
    ],
    mistake: {
      value: '0.6',
      message: 'That ignores the scales: one number counts millions, the other thousands.',
    },
    figureDescription: 'A place-value chart shows that 30,000 × 600 = 18 million.',
  },
};
