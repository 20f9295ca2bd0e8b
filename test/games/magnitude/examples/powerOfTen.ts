export const POWER_OF_TEN_EXAMPLES = {
  multiplyByPower: {
    parameters: { value: 5.6, exponent: 2 },
    prompt: 'What is 5.6 × 100?',
    answer: '560',
    explanation: '100 has 2 zeros, so each digit moves 2 places left.',
    steps: ['Count the zeros: 100 has 2 zeros.', 'Move each digit 2 places left: 5.6 × 100 = 560.'],
    mistake: {
      value: '5600',
      message: 'That adds 2 zeros, but the decimal part takes up 1 of those places.',
    },
    figureDescription: 'A place-value chart shows 5.6 moving 2 places left, to make 560.',
  },
  divideByPower: {
    parameters: { value: 230, exponent: -3 },
    prompt: 'What is 230 ÷ 1,000?',
    answer: '0.23',
    explanation: '1,000 has 3 zeros, so each digit moves 3 places right.',
    steps: [
      'Count the zeros: 1,000 has 3 zeros.',
      'Move each digit 3 places right: 230 ÷ 1,000 = 0.23.',
    ],
    mistake: {
      value: '23',
      message: 'That just drops the zeros of 230. Count the zeros of 1,000 instead.',
    },
    figureDescription: 'A place-value chart shows 230 moving 3 places right, to make 0.23.',
  },
  missingFactor: {
    parameters: { value: 1.6, exponent: 2 },
    prompt: '1.6 times what is 160?',
    answer: '100',
    explanation: 'From 1.6 to 160, each digit moves 2 places left.',
    steps: [
      'Count the whole-number digits: 160 has 3, and 1.6 has 1.',
      'So each digit moves 2 places left. Write one zero for each place: 100.',
    ],
    mistake: {
      value: '10',
      message: 'That counts the zeros of 160, not the places the digits move.',
    },
    figureDescription: 'A place-value chart shows 1.6 moving 2 places left, to make 160.',
  },
  roundProduct: {
    parameters: { first: 2000, second: 500 },
    prompt: 'What is 2,000 × 500?',
    answer: '1000000',
    explanation: '2 × 5 = 10, followed by 3 + 2 = 5 zeros.',
    steps: [
      'Multiply the first digits: 2 × 5 = 10.',
      'Count the zeros of both numbers: 3 + 2 = 5.',
      'Move each digit 5 places left: 10 × 100,000 = 1,000,000.',
    ],
    mistake: { value: '100000', message: 'That is one zero short. The 0 of 10 is extra.' },
    figureDescription:
      'A place-value chart shows 10 moving 3 places left, then 2 places left, to make 1,000,000.',
  },
  chainedShift: {
    parameters: { mantissa: 33.9, factorExponent: 5, divisorExponent: 3 },
    prompt: 'What is 33.9 × 10⁵ ÷ 10³?',
    answer: '3390',
    explanation: 'The digits move 5 places left and 3 right, so 2 places left in all.',
    steps: [
      'The digits move 5 places left and 3 right, so 2 places left in all.',
      'That gives 33.9 × 100 = 3,390.',
    ],
    mistake: { value: '3390000000', message: 'That adds the exponents. Dividing subtracts them.' },
    figureDescription:
      'A place-value chart shows 33.9 moving 5 places left, then 3 places right, to make 3,390.',
  },
  negativePower: {
    parameters: { mantissa: 1.7, exponent: -4 },
    prompt: 'Which is 1.7 × 10⁻⁴ as a decimal?',
    choices: ['0.000017', '0.00017', '0.0017', '0.017'],
    answer: '0.00017',
    explanation: 'Multiplying by 10⁻⁴ is dividing by 10,000, so each digit moves 4 places right.',
    steps: [
      'Multiplying by 10⁻⁴ is dividing by 10,000.',
      'Move each digit 4 places right: 1.7 ÷ 10,000 = 0.00017.',
    ],
    mistake: {
      value: '0.000017',
      message: 'That fills the 4 places with zeros. The first digit takes up one of them.',
    },
    figureDescription: 'A place-value chart shows 1.7 moving 4 places right, to make 0.00017.',
  },
  smallToScientific: {
    parameters: { mantissa: 4.8, exponent: -4, presentation: { settingIndex: 2 } },
    prompt: 'A syringe holds 0.00048 L. Which is that number in scientific form?',
    choices: ['4.8 × 10⁻⁵', '4.8 × 10⁻⁴', '4.8 × 10⁻³', '4.8 × 10⁻²'],
    answer: '4.8 × 10⁻⁴',
    explanation: 'From 4.8 to 0.00048, each digit moves 4 places right, so the exponent is −4.',
    steps: [
      'The first non-zero digit sits 4 places right of the ones column.',
      'A move to the right is a negative exponent: 0.00048 = 4.8 × 10⁻⁴.',
    ],
    mistake: {
      value: '4.8 × 10⁻³',
      message: 'That counts the zeros in the decimal part, not the places the digits move.',
    },
    figureDescription: 'A place-value chart shows 4.8 moving 4 places right, to make 0.00048.',
  },
  divideByDecimal: {
    parameters: { dividend: 0.18, divisorDigit: 2, decimalPlaces: 3 },
    prompt: 'What is 0.18 ÷ 0.002?',
    answer: '90',
    explanation: 'Multiply both numbers by 1,000, so that you divide by 2: 180 ÷ 2 = 90.',
    steps: [
      'Make the second number whole: 0.002 × 1,000 = 2.',
      'Do the same to the first: 0.18 × 1,000 = 180.',
      'Divide: 180 ÷ 2 = 90.',
    ],
    mistake: {
      value: '0.00009',
      message:
        'That moves the digits the wrong way. Dividing by less than 1 makes a number larger.',
    },
    figureDescription: 'A place-value chart shows 0.18 moving 3 places left, to make 180.',
  },
  scientificProduct: {
    parameters: { first: 150000, second: 6e-7 },
    prompt: 'What is (1.5 × 10⁵) × (6 × 10⁻⁷)?',
    answer: '0.09',
    explanation: '1.5 × 6 = 9, and the exponent is 5 + (−7) = −2. That gives 9 × 10⁻².',
    steps: [
      'Multiply the numbers in front: 1.5 × 6 = 9.',
      'Add the exponents: 5 + (−7) = −2.',
      'Put them together: 9 × 10⁻² = 0.09.',
    ],
    mistake: {
      value: '9000000000000',
      message: 'That ignores the minus sign of the second exponent.',
    },
    figureDescription: 'A line of powers of ten shows 7 steps down from 9 × 10⁵ to 9 × 10⁻².',
  },
  scientificQuotient: {
    parameters: { first: 300, second: 0.0006 },
    prompt: 'What is (3 × 10²) ÷ (6 × 10⁻⁴)?',
    answer: '500000',
    explanation: '3 ÷ 6 = 0.5, and the exponent is 2 − (−4) = 6. That gives 0.5 × 10⁶.',
    steps: [
      'Divide the numbers in front: 3 ÷ 6 = 0.5.',
      'Subtract the exponents: 2 − (−4) = 6.',
      'Put them together: 0.5 × 10⁶ = 500,000.',
    ],
    mistake: { value: '0.005', message: 'That adds the exponents. Dividing subtracts them.' },
    figureDescription: 'A line of powers of ten shows 4 steps up from 0.5 × 10² to 0.5 × 10⁶.',
  },
  scientificSum: {
    parameters: { first: 0.0049, second: 0.00033 },
    prompt: 'What is (4.9 × 10⁻³) + (3.3 × 10⁻⁴)?',
    answer: '0.00523',
    explanation: '3.3 × 10⁻⁴ = 0.33 × 10⁻³, and 4.9 + 0.33 = 5.23. That gives 5.23 × 10⁻³.',
    steps: [
      'Match the exponents: 3.3 × 10⁻⁴ = 0.33 × 10⁻³.',
      'Add the numbers in front: 4.9 + 0.33 = 5.23.',
      'Keep the exponent: 5.23 × 10⁻³ = 0.00523.',
    ],
    mistake: {
      value: '0.0082',
      message: 'That adds the numbers in front before the exponents match.',
    },
    figureDescription: 'A place-value chart shows that 0.0049 + 0.00033 = 0.00523.',
  },
};
