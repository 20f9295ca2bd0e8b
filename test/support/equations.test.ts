import { listEquations, listFalseEquations } from './equations';

describe('listEquations', () => {
  test.each([
    ['First 3 + 4 = 7, then 7 × 2 = 14.', ['3 + 4 = 7', '7 × 2 = 14']],
    ['So 2/4 = 1/2 = 50%.', ['2/4 = 1/2 = 50%']],
    ['Add them (3 + 4 = 7).', ['3 + 4 = 7']],
    ['1. 20 ÷ 2 = **10**\n2. Done', ['20 ÷ 2 = 10']],
    ['It is 3\u00a0×\u00a010³ = 3,000 m.', ['3 × 10³ = 3,000']],
  ])('extracts the chains of %j', (text, expected) => {
    expect(listEquations(text)).toEqual(expected);
  });

  test.each(['3 + 4 is 7', '1 km = 1,000 m', '5C2 = 10', 'n − 1 = 4', 'P(6) = 1/6'])(
    'finds no chain in %j',
    (text) => {
      expect(listEquations(text)).toEqual([]);
    },
  );
});

describe.each([
  ['1,200 − 30', '1,170', '900'],
  ['0.1 + 0.2', '0.3', '0.30000000000000004'],
  ['2 + 3 × 4', '14', '20'],
  ['10 − 3 − 2', '5', '9'],
  ['1/2 ÷ 1/4', '2', '1/8'],
  ['1 − (3/4)³', '37/64', '1/64'],
  ['5!/(2! × (5 − 2)!)', '10', '20'],
  ['0!', '1', '0'],
  ['1/3', '2/6', '33.3%'],
  ['$60 − 25% of $60', '$45', '$15'],
  ['3.2 million', '3.2×10⁶', '3.2×10⁵'],
  ['1.5 trillion ÷ 3 thousand', '5 × 10¹² ÷ 10⁴', '500 billion'],
  ['4.5 × 10⁻³', '0.0045', '4,500'],
  ['10² ÷ 10⁻³', '10⁵', '10⁻¹'],
  ['3 − 5', '−2', '2'],
  ['−3 + 5', '2', '8'],
  ['4 − (−3)', '7', '1'],
  ['$2 − $5', '−$3', '$3'],
  ['1/4 × (−$8)', '−$2', '$2'],
  ['3 crore', '300 lakh', '3 million'],
  ['2 × 3 = 6', '12 ÷ 2', '7'],
])('listFalseEquations with %s', (expression, equalValue, unequalValue) => {
  test(`accepts ${equalValue}`, () => {
    expect(listFalseEquations(`${expression} = ${equalValue}`)).toEqual([]);
  });

  test(`reports ${unequalValue}`, () => {
    const equation = `${expression} = ${unequalValue}`;

    expect(listFalseEquations(`So ${equation}.`)).toEqual([equation]);
  });
});
