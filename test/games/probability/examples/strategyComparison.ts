export const examples = {
  compareShares: {
    parameters: {
      first: { count: 4, totalCount: 16 },
      second: { count: 2, totalCount: 5 },
      presentation: { settingIndex: 0, isSwapped: false },
    },
    prompt:
      'You get one random ticket. Which raffle are you more likely to win?\nA: 4 winning tickets out of 16\nB: 2 winning tickets out of 5',
    choices: ['A', 'B', 'Equal'],
    answer: 'B',
    explanation: 'Compare the shares, not the counts. A is 4/16 = 25%, and B is 2/5 = 40%.',
    steps: [
      'A: 4 out of 16, or 4/16 = 1/4 = 25%.',
      'B: 2 out of 5, or 2/5 = 40%.',
      '40% beats 25%, so choose B.',
    ],
    mistake: { value: 'A', message: 'That one has more winning tickets, but not a larger share.' },
    figureDescription: 'Bars to one scale compare A at 25% with B at 40%.',
  },
  dieVersusPercent: {
    parameters: {
      maxNumber: 10,
      limit: 7,
      isLowerBound: true,
      secondPercent: 30,
      presentation: { settingIndex: 1, isSwapped: false },
    },
    prompt:
      'Which is more likely?\nA: a random card from a pack numbered 1 to 10 is over 7\nB: a single shot scores, with a chance of 30%',
    choices: ['A', 'B', 'Equal'],
    answer: 'Equal',
    explanation: 'Over 7 means 8 to 10. A is 3/10 = 30%, and B is 30%.',
    steps: [
      'A: over 7 means 8 to 10, which is 3 numbers.',
      'A: each is worth 100% ÷ 10 = 10%, and 3 × 10% = 30%.',
      'Both come to 30%, so they are equal.',
    ],
    mistake: { value: 'A', message: '“Over 7” does not include 7 itself.' },
    figureDescription: 'Bars to one scale compare A at 30% with B at 30%.',
  },
  oddsVersusChance: {
    parameters: {
      first: { count: 1, totalCount: 4 },
      second: { count: 2, totalCount: 6 },
      presentation: { settingIndex: 1, isSwapped: true },
    },
    prompt: 'Which horse is more likely to win?\nA: 2 chances in 6\nB: odds of 3 to 1 against',
    choices: ['A', 'B', 'Equal'],
    answer: 'A',
    explanation:
      'Add both sides of the odds to get the total. A is 2/6 ≈ 33.3%, and B is 1/4 = 25%.',
    steps: [
      'A: 2 chances in 6, or 2/6 = 1/3 ≈ 33.3%.',
      'B: 3 ways to lose and 1 to win make 3 + 1 = 4 in all.',
      'B: 1 chance in 4, or 1/4 = 25%.',
      '33.3% beats 25%, so choose A.',
    ],
    mistake: { value: 'Equal', message: 'Odds of 3 to 1 against mean 1 chance in 4, not 1 in 3.' },
    figureDescription: 'Bars to one scale compare A at 33.3% with B at 25%.',
  },
  bothVersusOne: {
    parameters: {
      firstPercent: 60,
      laterShares: [
        { count: 2, totalCount: 3 },
        { count: 3, totalCount: 4 },
      ],
      secondPercent: 25,
      presentation: { settingIndex: 0, isSwapped: false },
    },
    prompt:
      'Which is more likely?\nA: 3 free throws all go in, with independent chances of 60%, 2/3 and 3/4\nB: a single free throw goes in, with a chance of 25%',
    choices: ['A', 'B', 'Equal'],
    answer: 'A',
    explanation: 'When all must happen, multiply. A is 60% × 2/3 × 3/4 = 30%, and B is 25%.',
    steps: [
      'A: the first free throw goes in 60% of the time.',
      'A: the second follows in 2/3 of those, and 60% × 2/3 = 40%.',
      'A: the third follows in 3/4 of those, and 40% × 3/4 = 30%.',
      '30% beats 25%, so choose A.',
    ],
    mistake: {
      value: 'A',
      message: 'Needing them all is less likely than even the hardest one alone.',
    },
    figureDescription: 'Bars to one scale compare A at 30% with B at 25%.',
  },
  retryVersusOne: {
    parameters: {
      tryPercents: [30, 40],
      secondPercent: 62,
      presentation: { settingIndex: 2, isSwapped: false },
    },
    prompt:
      'Which is more likely?\nA: at least 1 of 2 arrows hits, with independent chances of 30% and 40%\nB: a single arrow hits, with a chance of 62%',
    choices: ['A', 'B', 'Equal'],
    answer: 'B',
    explanation: 'Take away the chance that both miss. A is 100% − 70% × 60% = 58%, and B is 62%.',
    steps: [
      'A: the arrows miss with chances 70% and 60%.',
      'A: both miss with chance 70% × 60% = 42%.',
      'A: otherwise at least one hits, and 100% − 42% = 58%.',
      '62% beats 58%, so choose B.',
    ],
    mistake: {
      value: 'A',
      message: 'Adding the two chances double-counts the times when both hit.',
    },
    figureDescription: 'Bars to one scale compare A at 58% with B at 62%.',
  },
  replaceOrKeep: {
    parameters: {
      first: { count: 4, totalCount: 10 },
      second: { count: 2, totalCount: 5 },
      drawnTargetCount: 3,
      drawnOtherCount: 1,
      presentation: { settingIndex: 2, isSwapped: false },
    },
    prompt:
      'You drew 3 gold beads and 1 red from each jar. Which is likelier to give gold next?\nA: had 4 gold of 10; you put yours back\nB: had 5 gold of 9; you kept yours',
    choices: ['A', 'B', 'Equal'],
    answer: 'Equal',
    explanation: 'Count what is in each jar now. A is 4/10 = 40%, and B is 2/5 = 40%.',
    steps: [
      'A: still 4 gold of 10, or 4/10 = 2/5 = 40%.',
      'B: 5 − 3 = 2 gold left, among 9 − 4 = 5.',
      'B: now 2 gold of 5, or 2/5 = 40%.',
      'Both come to 40%, so they are equal.',
    ],
    mistake: { value: 'B', message: 'That still counts what you kept out of the jar.' },
    figureDescription: 'Bars to one scale compare A at 40% with B at 40%.',
  },
  expectedPoints: {
    parameters: {
      first: { success: { count: 2, totalCount: 3 }, prize: 18, consolationPrize: 0 },
      second: { success: { count: 1, totalCount: 4 }, prize: 40, consolationPrize: 4 },
      presentation: { settingIndex: 0, isSwapped: true },
    },
    prompt:
      'Which quiz question scores more on average?\nA: a 1/4 chance of 40 points, or else 4\nB: a 2/3 chance of 18 points, or else 0',
    choices: ['A', 'B', 'Equal'],
    answer: 'A',
    explanation:
      'Multiply each score by its chance. A is 1/4 × 40 + 3/4 × 4 = 13, and B is 2/3 × 18 = 12.',
    steps: [
      'A: the high score gives 1/4 × 40 = 10.',
      'A: the low score gives 3/4 × 4 = 3.',
      'A: together they average 10 + 3 = 13.',
      'B: chance times points is 2/3 × 18 = 12.',
      '13 beats 12, so choose A.',
    ],
    mistake: {
      value: 'B',
      message: 'That one gets its top score more often, but the size of the score counts too.',
    },
    figureDescription: 'Bars to one scale compare A at 13 with B at 12.',
  },
  expectedLoss: {
    parameters: {
      success: { count: 1, totalCount: 4 },
      gain: 12,
      loss: 8,
      sureAmount: -2,
      presentation: { settingIndex: 1, isSwapped: false },
    },
    prompt:
      'Which plan for a market stall leaves you better off on average?\nA: a 1/4 chance to gain $120, or else lose $80\nB: a sure loss of $20',
    choices: ['A', 'B', 'Equal'],
    answer: 'B',
    explanation:
      'Take the average loss from the average gain. A is 1/4 × 120 − 3/4 × 80 = −30, and B is −20.',
    steps: [
      'A: the gain averages 1/4 × 120 = 30.',
      'A: the loss averages 3/4 × 80 = 60.',
      'A: 30 − 60 = −30, which leaves you $30 down.',
      '$20 down beats $30 down, so choose B.',
    ],
    mistake: {
      value: 'A',
      message: 'That counts the possible gain, but leaves out the possible loss.',
    },
    figureDescription: 'Bars to one scale compare A at $30 down with B at $20 down.',
  },
  majorityVersusOne: {
    parameters: {
      success: { count: 1, totalCount: 3 },
      secondCount: 8,
      presentation: { settingIndex: 3, isSwapped: false },
    },
    prompt:
      'Which is more likely?\nA: at least 2 of 3 seeds grow, each with an independent chance of 1/3\nB: you win a single draw, holding 8 of the 27 tickets',
    choices: ['A', 'B', 'Equal'],
    answer: 'B',
    explanation:
      'Add the chances of exactly 2 and of all 3. A is 6/27 + 1/27 = 7/27, and B is 8/27.',
    steps: [
      'A: only the last fails with chance 1/3 × 1/3 × 2/3 = 2/27.',
      'A: any of the 3 can be the one that fails, so 3 × 2/27 = 6/27.',
      'A: all 3 grow with chance (1/3)³ = 1/27.',
      'A: the two cases add up to 6/27 + 1/27 = 7/27.',
      '8/27 beats 7/27, so choose B.',
    ],
    mistake: { value: 'A', message: '1/3 is the chance for one seed, not for at least 2 of 3.' },
    figureDescription: 'Bars to one scale compare A at 7/27 with B at 8/27.',
  },
};
