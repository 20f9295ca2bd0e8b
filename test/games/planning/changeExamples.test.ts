import { buildExampleText, ID } from './examplePlan';

test('changedTime', () => {
  const text = buildExampleText('changedTime', { id: ID.Gym }, [510, 570, 630, 780]);

  expect(text).toEqual({
    prompt: 'What time was Gym due to start before it moved?',
    choices: ['08:30', '09:30', '10:30', '13:00'],
    answer: '09:30',
    explanation: 'Gym moved from 09:30 to 17:00.',
    steps: ['Set aside the new time, 17:00.', 'The first plan had Gym at 09:30.'],
    description: 'A bar shows that Gym moved from 09:30 to 17:00.',
  });
});

test('changeOffset', () => {
  const text = buildExampleText('changeOffset', { id: ID.Bank }, [30, 60, 120, 180]);

  expect(text).toEqual({
    prompt: 'How far did Bank move from its old time?',
    choices: ['30 min', '1 h', '2 h', '3 h'],
    answer: '1 h',
    explanation: 'Bank moved from 12:00 to 11:00, which is 1 h earlier.',
    steps: ['Bank moved from 12:00 to 11:00.', 'Count on: 11:00 to 12:00 is 1 h.'],
    description: 'A bar shows that Bank starts 1 h earlier.',
  });
});

test('boundaryAfterChange', () => {
  const text = buildExampleText('boundaryAfterChange', { boundary: 'first' }, [
    ID.Bank,
    ID.Gym,
    ID.Yoga,
    ID.Zoo,
  ]);

  expect(text).toEqual({
    prompt: 'Which event is now first in the plan?',
    choices: ['Bank', 'Gym', 'Yoga', 'Zoo'],
    answer: 'Bank',
    explanation: 'Now Bank (Monday 11:00) comes before every other event.',
    steps: [
      'Move Gym to 17:00, Bank to 11:00 and Cafe to 19:30.',
      'The first day is Monday.',
      'The earliest start on Monday is Bank (11:00).',
    ],
    mistake: { value: 'Gym', message: 'That was the answer before the plan changed.' },
    description: 'Bank is marked before the other 6 events.',
  });
});

test('adjacentAfterChange', () => {
  const text = buildExampleText('adjacentAfterChange', { id: ID.Bank, direction: 'before' }, [
    ID.Gym,
    ID.Yoga,
    ID.Zoo,
    ID.none,
  ]);

  expect(text).toEqual({
    prompt: 'In the whole plan, what now comes right before Bank?',
    choices: ['Gym', 'Yoga', 'Zoo', 'Nothing'],
    answer: 'Nothing',
    explanation: 'Now Bank (Monday 11:00) is first, so nothing comes before it.',
    steps: [
      'Move Gym to 17:00, Bank to 11:00 and Cafe to 19:30.',
      'Start from Bank (Monday 11:00).',
      'It is first, so nothing comes before it.',
    ],
    mistake: { value: 'Gym', message: 'That was the answer before the plan changed.' },
    description: 'Nothing comes right before Bank.',
  });
});

test('indexAfterChange', () => {
  const text = buildExampleText('indexAfterChange', { index: 1 }, [
    ID.Bank,
    ID.Gym,
    ID.Yoga,
    ID.Zoo,
  ]);

  expect(text).toEqual({
    prompt: 'After the changes, which event is 2nd in the whole plan?',
    choices: ['Bank', 'Gym', 'Yoga', 'Zoo'],
    answer: 'Yoga',
    explanation: 'Now Yoga is 2nd: the plan starts with Bank (11:00) and Yoga (16:00) on Monday.',
    steps: [
      'Move Gym to 17:00, Bank to 11:00 and Cafe to 19:30.',
      'Bank (Monday 11:00) is 1st.',
      'Yoga (Monday 16:00) is 2nd.',
    ],
    mistake: { value: 'Bank', message: 'That was the answer before the plan changed.' },
    description: 'Counted from the start, Yoga is 2nd.',
  });
});

test('gapAfterChange', () => {
  const text = buildExampleText('gapAfterChange', { ids: [ID.Yoga, ID.Gym] }, [30, 60, 120, 390]);

  expect(text).toEqual({
    prompt: 'How far apart do Gym and Yoga start now?',
    choices: ['30 min', '1 h', '2 h', '6 h 30 min'],
    answer: '1 h',
    explanation: 'Now Yoga starts at 16:00 and Gym at 17:00, which is 1 h later.',
    steps: ['Now Yoga starts at 16:00 and Gym at 17:00.', 'Count on: 16:00 to 17:00 is 1 h.'],
    mistake: { value: '6 h 30 min', message: 'That was the answer before the plan changed.' },
    description: 'A bar of 1 h runs from Yoga to Gym.',
  });
});

test('gapAfterTwoChanges', () => {
  const text = buildExampleText(
    'gapAfterTwoChanges',
    { ids: [ID.Gym, ID.Bank] },
    [-60, 0, 210, 240],
  );

  expect(text).toEqual({
    prompt: 'Bank and Gym both moved. How does the gap between their starts compare with before?',
    choices: ['1 h shorter', 'The same', '3 h 30 min longer', '4 h longer'],
    answer: '3 h 30 min longer',
    explanation:
      'Gym (09:30) and Bank (12:00) were 2 h 30 min apart. Now the gap is 6 h, which is 3 h 30 min longer.',
    steps: [
      'Before: 09:30 to 12:00 is 2 h 30 min.',
      'After: 11:00 to 17:00 is 6 h.',
      'From 2 h 30 min to 6 h, the gap is 3 h 30 min longer.',
    ],
    description: 'Two bars show the gap going from 2 h 30 min to 6 h.',
  });
});

test('longestGapAfterChange', () => {
  const text = buildExampleText('longestGapAfterChange', {}, [210, 240, 300, 330]);

  expect(text).toEqual({
    prompt: 'From one start to the next, how long is the longest free gap on Monday now?',
    choices: ['3 h 30 min', '4 h', '5 h', '5 h 30 min'],
    answer: '5 h',
    explanation:
      'Monday now has Bank (11:00), Yoga (16:00) and Gym (17:00), so its longest gap is 5 h.',
    steps: [
      'Monday now has Bank (11:00), Yoga (16:00) and Gym (17:00).',
      '11:00 to 16:00 is 5 h.',
      '16:00 to 17:00 is 1 h.',
      'The longest gap is 5 h.',
    ],
    mistake: { value: '4 h', message: 'That was the answer before the plan changed.' },
    description: 'Monday’s gaps are bars of 5 h and 1 h.',
  });
});

test('largestMove', () => {
  const text = buildExampleText('largestMove', {}, [ID.Gym, ID.Bank, ID.Cafe]);

  expect(text).toEqual({
    prompt: 'Which event moved furthest from its old time?',
    choices: ['Gym', 'Bank', 'Cafe'],
    answer: 'Gym',
    explanation:
      'Furthest first: Gym moved 7 h 30 min from 09:30, Cafe moved 1 h 30 min from 18:00 and Bank moved 1 h from 12:00.',
    steps: [
      'Gym: 09:30 to 17:00 is 7 h 30 min.',
      'Bank: 12:00 to 11:00 is 1 h.',
      'Cafe: 18:00 to 19:30 is 1 h 30 min.',
      'So Gym moved furthest.',
    ],
    description: 'One bar for each move shows that Gym moved furthest.',
  });
});
