export const READ_COMPARE_EXAMPLES = {
  wordsToDigits: {
    parameters: { mantissa: 4.8, scale: 6, presentation: { settingIndex: 1 } },
    prompt: 'A factory made 4.8 million bolts last year. Write that as a number.',
    answer: '4800000',
    explanation: 'A million has 6 zeros, so each digit moves 6 places left.',
    steps: [
      'A million is 1,000,000, which has 6 zeros.',
      'Move each digit 6 places left: 4.8 × 1,000,000 = 4,800,000.',
    ],
    mistake: {
      value: '48000000',
      message: 'That adds 6 zeros, but the tenths digit takes up one of those places.',
    },
    figureDescription: 'A place-value chart shows 4.8 moving 6 places left, to make 4,800,000.',
  },
  digitsToScale: {
    parameters: { value: 6600000, scale: 3, presentation: { settingIndex: 2 } },
    prompt: 'A railway sold 6,600,000 tickets last year. Exactly how many thousands is that?',
    answer: '6600',
    unit: 'thousand',
    explanation: 'Divide by a thousand: 6,600,000 ÷ 1,000 = 6,600.',
    steps: [
      'To count thousands, divide by 1,000, which has 3 zeros.',
      'Move each digit 3 places right: 6,600,000 ÷ 1,000 = 6,600.',
    ],
    mistake: { value: '6.6', message: 'That counts millions, not thousands.' },
    figureDescription: 'A place-value chart shows 6,600,000 moving 3 places right, to make 6,600.',
  },
  digitValue: {
    parameters: { value: 69200000, exponent: 5 },
    prompt: 'What is the 2 worth in 69,200,000?',
    answer: '200000',
    explanation: 'The 2 has 5 digits after it, so it is worth 200,000.',
    steps: [
      'The 2 has 5 digits after it, so its column is worth 100,000.',
      'Multiply: 2 × 100,000 = 200,000.',
    ],
    mistake: { value: '20000', message: 'That is one column too far to the right.' },
    figureDescription: 'A place-value chart shows the 2 of 69,200,000 in the column worth 100,000.',
  },
  largestMixed: {
    parameters: { values: [28000000, 9300000, 8200000], presentation: { scales: [6, 3, 0] } },
    prompt: 'Which is largest: 28 million, 9,300 thousand or 8,200,000?',
    choices: ['28 million', '9,300 thousand', '8,200,000'],
    answer: '28 million',
    explanation: 'In millions they are 28 million, 9.3 million and 8.2 million.',
    steps: [
      'Use millions: 9,300 thousand = 9.3 million.',
      'Likewise: 8,200,000 = 8.2 million.',
      'The largest is 28 million.',
    ],
    mistake: {
      value: '8,200,000',
      message: 'That shows the most digits, but it is only 8.2 million.',
    },
    figureDescription:
      'A place-value chart shows the three numbers lined up, with 28 million the largest.',
  },
  roundToNearest: {
    parameters: { value: 795220000, exponent: 7, presentation: { settingIndex: 1 } },
    prompt: 'A factory made 795,220,000 bolts last year. Round that to the nearest 10,000,000.',
    answer: '800000000',
    explanation: 'The first digit dropped is 5, so the number rounds up.',
    steps: [
      'The number lies between 790,000,000 and 800,000,000.',
      'The next digit decides. 5 is at least 5, so round up to 800,000,000.',
    ],
    mistake: { value: '790000000', message: 'That cuts the digits off without rounding up.' },
    figureDescription:
      'A place-value chart shows 795,220,000 cut before the digit 5 and rounded up to 800,000,000.',
  },
  significantFigures: {
    parameters: { value: 0.005872, digitCount: 2 },
    prompt: 'Round 0.005872 to 2 significant figures.',
    answer: '0.0059',
    explanation: 'The first digit dropped is 7, so the number rounds up.',
    steps: [
      'Count 2 figures from the first non-zero digit: 5 and 8.',
      'The number lies between 0.0058 and 0.0059.',
      'The next digit decides. 7 is at least 5, so round up to 0.0059.',
    ],
    mistake: { value: '0.0058', message: 'That cuts the digits off without rounding up.' },
    figureDescription:
      'A place-value chart shows 0.005872 cut before the digit 7 and rounded up to 0.0059.',
  },
  findExponent: {
    parameters: { mantissa: 46.5, exponent: 5 },
    prompt: '4,650,000 is 46.5 times 10 to what power?',
    answer: '5',
    explanation: 'From 46.5 to 4,650,000, each digit moves 5 places left.',
    steps: [
      'Count the whole-number digits: 4,650,000 has 7, and 46.5 has 2.',
      'Each extra digit is one more ten, so the power is 7 − 2 = 5.',
    ],
    mistake: {
      value: '4',
      message: 'That counts the zeros at the end, not the places the digits move.',
    },
    figureDescription: 'A place-value chart shows 46.5 moving 5 places left, to make 4,650,000.',
  },
  composeScales: {
    parameters: { highPart: 5000000000000, lowPart: 72000000 },
    prompt: 'Write 5 trillion 72 million as a number.',
    answer: '5000072000000',
    explanation: 'Every group after the first has three digits, so the millions read 072.',
    steps: [
      'Write the first part: 5 trillion = 5,000,000,000,000.',
      'Put 072 in its millions group: 5,000,072,000,000.',
    ],
    mistake: { value: '5000720000000', message: 'That has 720 million, not 72 million.' },
    figureDescription:
      'A place-value chart shows that 5 trillion + 72 million = 5,000,072,000,000.',
  },
  regionalScales: {
    parameters: { mantissa: 21.8, wordIndex: 2, presentation: { settingIndex: 0 } },
    prompt:
      'A milliard is 1,000,000,000.\nAn app sent 21.8 milliard messages last year. Exactly how many millions is that?',
    answer: '21800',
    unit: 'million',
    explanation: '1 milliard = 1,000 million, so 21.8 × 1,000 = 21,800.',
    steps: [
      'A milliard has 9 zeros and a million has 6, so 1 milliard = 1,000 million.',
      'Move each digit 3 places left: 21.8 × 1,000 = 21,800.',
    ],
    mistake: { value: '21.8', message: 'That takes a milliard for a million.' },
    figureDescription:
      'A place-value chart shows 21.8 moving 9 places left, then 6 places right, to make 21,800.',
  },
  normalForm: {
    parameters: { mantissa: 760, exponent: -6, presentation: { choiceOffsets: [-3, -2, 2, 3] } },
    prompt: 'Which is 760 × 10⁻⁶ in normal scientific form?',
    choices: ['7.6 × 10⁻⁹', '7.6 × 10⁻⁸', '7.6 × 10⁻⁴', '7.6 × 10⁻³'],
    answer: '7.6 × 10⁻⁴',
    explanation: 'The number in front is divided by 100, so the exponent goes up by 2.',
    steps: [
      'Put the first non-zero digit in the ones column: 760 ÷ 100 = 7.6.',
      'To keep the value, the exponent goes up by 2: −6 + 2 = −4.',
      'So 760 × 10⁻⁶ = 7.6 × 10⁻⁴.',
    ],
    mistake: { value: '7.6 × 10⁻⁸', message: 'That changes the exponent the wrong way.' },
    figureDescription: 'A place-value chart shows 760 moving 2 places right, to make 7.6.',
  },
  largestScientific: {
    parameters: { values: [0.00074, 0.00033, 0.0012], presentation: { offsets: [0, 2, -2] } },
    prompt: 'Which is largest: 7.4 × 10⁻⁴, 0.033 × 10⁻² or 120 × 10⁻⁵?',
    choices: ['7.4 × 10⁻⁴', '0.033 × 10⁻²', '120 × 10⁻⁵'],
    answer: '120 × 10⁻⁵',
    explanation: 'In normal form they are 7.4 × 10⁻⁴, 3.3 × 10⁻⁴ and 1.2 × 10⁻³.',
    steps: [
      'Use normal form: 0.033 × 10⁻² = 3.3 × 10⁻⁴.',
      'Likewise: 120 × 10⁻⁵ = 1.2 × 10⁻³.',
      'The largest is 1.2 × 10⁻³, which is 120 × 10⁻⁵.',
    ],
    mistake: {
      value: '0.033 × 10⁻²',
      message: 'That has the highest exponent, but it is only 3.3 × 10⁻⁴.',
    },
    figureDescription:
      'A place-value chart shows the three numbers lined up, with 120 × 10⁻⁵ the largest.',
  },
  scaleDifference: {
    parameters: {
      total: 750000000,
      payments: [50000000, 800000],
      scale: 6,
      presentation: { settingIndex: 0 },
    },
    prompt:
      'A fund holds $0.75 billion and pays out $50 million, then $800,000. How much is left, in millions?',
    answer: '699.2',
    unit: 'million',
    explanation: 'In millions, that is 750 − 50 − 0.8 = 699.2.',
    steps: [
      'Work in millions: 0.75 billion = 750 million.',
      'Likewise: 800,000 = 0.8 million.',
      'Subtract: 750 − 50 = 700.',
      'Subtract: 700 − 0.8 = 699.2.',
    ],
    mistake: {
      value: '249.2',
      message: 'That takes off 0.5 billion, but 50 million = 0.05 billion.',
    },
    figureDescription:
      'A place-value chart shows that 0.75 billion − 50 million − 800,000 = 699.2 million.',
  },
  scaleRatio: {
    parameters: { divisor: 20000000, digit: 6, exponent: 2, presentation: { settingIndex: 1 } },
    prompt:
      'A railway costs $12 billion and a bridge $20 million. How many times as much does the railway cost?',
    answer: '600',
    explanation: '12 billion = 12,000 million, and 12,000 ÷ 20 = 600.',
    steps: [
      'Work in millions: 12 billion = 12,000 million.',
      'Cancel zeros: 12,000 ÷ 20 = 1,200 ÷ 2.',
      'Since 12 ÷ 2 = 6, you get 1,200 ÷ 2 = 600.',
    ],
    mistake: {
      value: '0.6',
      message: 'That ignores the scales: one number counts billions, the other millions.',
    },
    figureDescription: 'A place-value chart shows that 20 million × 600 = 12 billion.',
  },
};
