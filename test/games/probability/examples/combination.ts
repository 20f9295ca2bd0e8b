export const examples = {
  productRule: {
    parameters: { counts: [4, 3, 2], presentation: { settingIndex: 1 } },
    prompt:
      'A menu has 4 starters, 3 mains and 2 desserts. How many different meals can you make with one of each?',
    answer: '24',
    explanation: 'Every starter goes with every main and dessert: 4 × 3 × 2 = 24.',
    steps: [
      'Starter: 4 choices.',
      'Main: 3 choices, so 4 × 3 = 12.',
      'Dessert: 2 choices, so 12 × 2 = 24.',
    ],
    mistake: { value: '9', message: 'That adds the choices instead of multiplying them.' },
    supportFormula: '4 × 3 × 2',
    figureDescription: 'One box for each choice: 4 × 3 × 2 = 24.',
  },
  arrangeAll: {
    parameters: { freeCount: 4, fixedCount: 1, presentation: { settingIndex: 0 } },
    prompt: 'In how many different orders can 5 people queue, with the oldest first?',
    answer: '24',
    explanation: 'Only 4 can move: 4 × 3 × 2 × 1 = 24.',
    steps: [
      'With the oldest first, only 4 can move.',
      '2nd: 4 choices.',
      '3rd: 3 choices, so 4 × 3 = 12.',
      '4th: 2 choices, so 12 × 2 = 24.',
    ],
    mistake: { value: '120', message: 'That lets all 5 move, but the oldest must be first.' },
    supportFormula: '4! = 4 × 3 × 2 × 1',
    figureDescription: 'One box for each choice: 4 × 3 × 2 × 1 = 24.',
  },
  countPairs: {
    parameters: { itemCount: 6, presentation: { settingIndex: 0 } },
    prompt: 'In a league of 6 teams, each pair of teams plays once. How many games are there?',
    answer: '15',
    explanation: 'Each game is shared by two teams: 6 × 5 ÷ 2 = 15.',
    steps: [
      'Each of the 6 teams has 5 games: 6 × 5 = 30.',
      'That counts each game from both sides: 30 ÷ 2 = 15.',
    ],
    mistake: { value: '30', message: 'That counts every game twice, once from each side.' },
    supportFormula: '6! ÷ (2! × 4!) = 6 × 5 ÷ 2',
    figureDescription: 'A grid pairs 6 teams, and only the 15 squares above its diagonal count.',
  },
  codeWithRepeats: {
    parameters: { length: 3, symbolCount: 4, presentation: { settingIndex: 1 } },
    prompt:
      'A lock has 3 dials, each with the same 4 symbols. How many different settings does it have?',
    answer: '64',
    explanation: 'Every dial has all 4 choices: 4 × 4 × 4 = 64.',
    steps: [
      '1st dial: 4 choices.',
      '2nd dial: 4 choices, so 4 × 4 = 16.',
      '3rd dial: 4 choices, so 16 × 4 = 64.',
    ],
    mistake: { value: '12', message: 'That adds 4 for each dial instead of multiplying by it.' },
    supportFormula: '4³ = 4 × 4 × 4',
    figureDescription: 'One box for each choice: 4 × 4 × 4 = 64.',
  },
  orderedSelection: {
    parameters: { itemCount: 8, pickCount: 3, presentation: { settingIndex: 0 } },
    prompt: 'In how many ways can 8 runners take first, second and third place, with no ties?',
    answer: '336',
    explanation: 'Each place leaves one person fewer: 8 × 7 × 6 = 336.',
    steps: [
      'First: 8 choices.',
      'Second: 7 choices, so 8 × 7 = 56.',
      'Third: 6 choices, so 56 × 6 = 336.',
    ],
    mistake: { value: '56', message: 'That ignores who gets which place.' },
    supportFormula: '8! ÷ 5! = 8 × 7 × 6',
    figureDescription: 'One box for each choice: 8 × 7 × 6 = 336.',
  },
  unorderedSelection: {
    parameters: {
      itemCount: 8,
      pickCount: 5,
      hasRequiredItem: true,
      presentation: { settingIndex: 0 },
    },
    prompt:
      'In how many ways can you pick 6 of 9 players for a squad, if the captain must be one of them? Order does not matter.',
    answer: '56',
    explanation: 'Choose 3 of the other 8 to leave out: 8 × 7 × 6 ÷ 6 = 56.',
    steps: [
      'With the captain in, you need 5 of the other 8.',
      'It is quicker to choose the 8 − 5 = 3 to leave out.',
      'Pick 3 in order: 8 × 7 × 6 = 336.',
      'The same 3 come in 3 × 2 × 1 = 6 orders.',
      'Count them once: 336 ÷ 6 = 56.',
    ],
    mistake: { value: '84', message: 'That includes the groups without the captain.' },
    supportFormula: '8! ÷ (5! × 3!)',
    figureDescription: 'One box for each choice: 8 × 7 × 6 ÷ 6 = 56.',
  },
  adjacentPair: {
    parameters: { itemCount: 5, isAdjacent: false, presentation: { settingIndex: 0 } },
    prompt:
      'In how many orders can 5 people line up for a photo if two of them, the bride and the groom, must not be next to each other?',
    answer: '72',
    explanation: 'Order the other 3, then put the two in different gaps: 3! × 4 × 3 = 72.',
    steps: [
      'Order the others: 3 × 2 × 1 = 6.',
      'The other 3 leave 4 gaps, counting both ends.',
      'The two take different gaps: 4 × 3 = 12.',
      'Multiply: 6 × 12 = 72.',
    ],
    mistake: {
      value: '96',
      message: 'That still counts the orders with the groom just before the bride.',
    },
    supportFormula: '3! × 4 × 3',
    figureDescription: 'One box for each choice: 6 × 4 × 3 = 72.',
  },
  twoGroupSelection: {
    parameters: {
      groups: [
        { itemCount: 4, pickCount: 2 },
        { itemCount: 5, pickCount: 2 },
      ],
      presentation: { settingIndex: 0 },
    },
    prompt:
      'In how many ways can a shelter show 2 of 4 cats and 2 of 5 dogs? Order does not matter.',
    answer: '60',
    explanation: 'Every choice of cats goes with every choice of dogs: 6 × 10 = 60.',
    steps: [
      'Choose 2 of 4 cats: 4 × 3 ÷ 2 = 6 ways.',
      'Choose 2 of 5 dogs: 5 × 4 ÷ 2 = 10 ways.',
      'Multiply: 6 × 10 = 60.',
    ],
    mistake: { value: '16', message: 'That adds the two counts instead of multiplying them.' },
    supportFormula: '(4 × 3 ÷ 2) × (5 × 4 ÷ 2)',
    figureDescription: 'One box for each choice: 6 × 10 = 60.',
  },
  repeatedLetters: {
    parameters: { patternIndex: 8, presentation: { wordIndex: 0 } },
    prompt:
      'In how many different-looking orders can you write the letters of BANANA? They need not spell a word.',
    answer: '60',
    explanation: 'Swapping identical letters changes nothing: 6! ÷ 3! ÷ 2! = 60.',
    steps: [
      'Order all 6 letters: 6 × 5 × 4 × 3 × 2 × 1 = 720.',
      'The 6 orders of AAA look the same: 720 ÷ 6 = 120.',
      'The 2 orders of NN look the same: 120 ÷ 2 = 60.',
    ],
    mistake: { value: '720', message: 'That treats identical letters as different.' },
    supportFormula: '6! ÷ 3! ÷ 2!',
    figureDescription: 'One box for each choice: 6 × 5 × 4 × 3 × 2 × 1 ÷ 6 ÷ 2 = 60.',
  },
  teamAtLeastOne: {
    parameters: { teamSize: 3, requiredCount: 3, otherCount: 4, presentation: { settingIndex: 0 } },
    prompt:
      'How many teams of 3 from 3 adults and 4 children include at least one adult? Order does not matter.',
    answer: '31',
    explanation: 'Count every team, then take away those with only children: 35 − 4 = 31.',
    steps: [
      'All teams from 7 people: 7 × 6 × 5 ÷ 6 = 35.',
      'Only children: 4 × 3 × 2 ÷ 6 = 4.',
      'Take those away: 35 − 4 = 31.',
    ],
    mistake: {
      value: '45',
      message: 'Picking one adult first counts a team with two adults twice.',
    },
    supportFormula: '7 × 6 × 5 ÷ 6 − 4 × 3 × 2 ÷ 6',
    figureDescription: 'Of 35 possible teams, 4 have only children and 31 count.',
  },
  distributeIdentical: {
    parameters: { itemCount: 6, recipientCount: 3, presentation: { settingIndex: 0 } },
    prompt:
      'In how many ways can you share out 6 identical coins among 3 people, at least one each? It matters who gets how many.',
    answer: '10',
    explanation: 'Lay them in a row and split it at 2 of the 5 gaps: 5 × 4 ÷ 2 = 10.',
    steps: [
      'A row of 6 coins has 5 gaps.',
      'Splitting it at 2 of the gaps makes 3 shares.',
      'Pick 2 in order: 5 × 4 = 20.',
      'The same 2 come in 2 × 1 = 2 orders.',
      'Count them once: 20 ÷ 2 = 10.',
    ],
    mistake: { value: '28', message: 'That includes the ways in which someone gets nothing.' },
    supportFormula: '5! ÷ (2! × 3!)',
    figureDescription: 'One box for each choice: 5 × 4 ÷ 2 = 10.',
  },
};
