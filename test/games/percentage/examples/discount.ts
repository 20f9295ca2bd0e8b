export const DISCOUNT_EXAMPLES = {
  salePrice: {
    parameters: { rate: 25, base: 80, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt: 'A jacket usually costs $80. Today it is 25% off. What do you pay?',
      answer: '60',
      unit: '$',
      explanation: '25% of 80 is 20, and 80 − 20 = 60.',
      steps: ['25% is a quarter: 80 ÷ 4 = 20.', 'Take that away: 80 − 20 = 60.'],
      mistake: { value: '20', message: 'That is the discount, not the price you pay.' },
      description: 'A bar shows Full price: 100% = $80; You pay: 75% = $60; Saving: 25% = $20.',
    },
  },
  discountRate: {
    parameters: { rate: 15, base: 240, presentation: { settingIndex: 2 } },
    expectedText: {
      prompt: 'A hotel room is reduced from $240 to $204. What is the percentage discount?',
      answer: '15',
      unit: '%',
      explanation: 'The saving is 240 − 204 = 36, and 36 is 15% of 240.',
      steps: [
        'The saving is 240 − 204 = 36.',
        '10% of 240 is 24.',
        'So 36 is 24 + 12, which is 10% + 5% = 15%.',
      ],
      mistake: { value: '36', message: 'That is the saving in dollars, not as a percentage.' },
      description: 'A bar shows Full price: 100% = $240; You pay: 85% = $204; Saving: 15% = $36.',
    },
  },
  secondItemDiscount: {
    parameters: { rate: 30, base: 60, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt:
        'You buy two shirts priced at $60 each, and get 30% off the second. What do you pay in total?',
      answer: '102',
      unit: '$',
      explanation: 'The second costs 60 − 18 = 42, and 60 + 42 = 102.',
      steps: [
        '10% is a tenth: 60 ÷ 10 = 6.',
        '30% is 3 lots of 10%: 3 × 6 = 18.',
        'Take that off the price of two: 120 − 18 = 102.',
      ],
      mistake: { value: '84', message: 'That takes 30% off both, not just the second.' },
      description: 'A bar shows First: 100% = $60; Second: 70% = $42; Total: 170% = $102.',
    },
  },
  stackedDiscounts: {
    parameters: { firstRate: 25, secondRate: 10, base: 160, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt:
        'A jacket usually costs $160. You get 25% off, then 10% off the reduced price. What do you pay?',
      answer: '108',
      unit: '$',
      explanation: '25% off leaves $120, and 10% off that leaves $108.',
      steps: [
        '25% of 160 is a quarter: 160 ÷ 4 = 40.',
        'The reduced price is 160 − 40 = 120.',
        '10% of 120 is a tenth: 120 ÷ 10 = 12.',
        'You pay 120 − 12 = 108.',
      ],
      mistake: {
        value: '104',
        message: 'That adds the two rates, but the second applies to the reduced price.',
      },
      description: '3 bars on one scale show Full price, $160; 25% off, $120; 10% off that, $108.',
    },
  },
  priceBeforeDiscount: {
    parameters: { rate: 20, base: 150, presentation: { settingIndex: 0 } },
    expectedText: {
      prompt: 'After 20% off, a jacket costs $120. What was the full price?',
      answer: '150',
      unit: '$',
      explanation: 'The remaining 80% is 120, so 20% is 30 and 100% is 5 × 30 = 150.',
      steps: [
        'Taking away 20% leaves 100% − 20% = 80%.',
        '80% is 4 blocks of 20%: 120 ÷ 4 = 30.',
        '100% is 5 blocks: 5 × 30 = 150.',
      ],
      mistake: {
        value: '144',
        message: 'That adds 20% of the sale price, but the discount was 20% of the full price.',
      },
      description: 'A bar shows Full price: 100% = $150; You pay: 80% = $120; Saving: 20% = $30.',
    },
  },
  priceBeforeCoupon: {
    parameters: { rate: 25, base: 160, coupon: 20, presentation: { settingIndex: 2 } },
    expectedText: {
      prompt:
        'A coupon takes $20 off a hotel room, then you get 25% off the rest and pay $120. What was the full price?',
      answer: '180',
      unit: '$',
      explanation: '120 is 75% of 160. Put the coupon back: 160 + 20 = 180.',
      steps: [
        'Taking away 25% leaves 100% − 25% = 75%.',
        '75% is 3 blocks of 25%: 120 ÷ 3 = 40.',
        '100% is 4 blocks: 4 × 40 = 160.',
        'Put the coupon back: 160 + 20 = 180.',
      ],
      mistake: {
        value: '170',
        message: 'That adds 25% of what you paid, but the discount was 25% of $160.',
      },
      description:
        '3 bars on one scale show Full price, $180; Less the $20 coupon, $160; 25% off that, $120.',
    },
  },
  priceBeforePairDeal: {
    parameters: { rate: 40, base: 90, presentation: { settingIndex: 3 } },
    expectedText: {
      prompt:
        'Two tyres have the same full price. With 40% off the second, they cost $144 in total. What is the full price of one?',
      answer: '90',
      unit: '$',
      explanation: 'You pay 100% + 60% of one price, and 144 is 160% of 90.',
      steps: [
        'The second costs 100% − 40% = 60% of its price.',
        'You pay 100% + 60% = 160% of one price.',
        '160% is 8 blocks of 20%: 144 ÷ 8 = 18.',
        '100% is 5 blocks: 5 × 18 = 90.',
      ],
      mistake: {
        value: '72',
        message: 'That is half the total, but the second one cost less than the first.',
      },
      description: 'A bar shows First: 100% = $90; Second: 60% = $54; Total: 160% = $144.',
    },
  },
};
