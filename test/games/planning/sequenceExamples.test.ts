import { buildExampleText, ID } from './examplePlan';

test('eventTime', () => {
  const text = buildExampleText('eventTime', { id: ID.Bank }, [600, 720, 780, 900]);

  expect(text).toEqual({
    prompt: 'What time does Bank start?',
    choices: ['10:00', '12:00', '13:00', '15:00'],
    answer: '12:00',
    explanation: 'The plan has Bank on Monday at 12:00.',
    steps: ['Find Bank on Monday.', 'It starts at 12:00.'],
    description: 'Bank is marked at 12:00 on Monday.',
  });
});

test('timeGap', () => {
  const text = buildExampleText('timeGap', { ids: [ID.Gym, ID.Bank] }, [30, 120, 150, 210]);

  expect(text).toEqual({
    prompt: 'How far apart do Bank and Gym start?',
    choices: ['30 min', '2 h', '2 h 30 min', '3 h 30 min'],
    answer: '2 h 30 min',
    explanation: 'Gym starts at 09:30 and Bank at 12:00, which is 2 h 30 min later.',
    steps: [
      'Gym starts at 09:30 and Bank at 12:00.',
      'Count the whole hours: 09:30 to 11:30 is 2 h.',
      'Then 11:30 to 12:00 is 30 min, which makes 2 h 30 min.',
    ],
    description: 'A bar of 2 h 30 min runs from Gym to Bank.',
  });
});

test('boundaryEvent', () => {
  const text = buildExampleText('boundaryEvent', { boundary: 'first' }, [
    ID.Bank,
    ID.Gym,
    ID.Yoga,
    ID.Zoo,
  ]);

  expect(text).toEqual({
    prompt: 'Which event is first in the plan?',
    choices: ['Bank', 'Gym', 'Yoga', 'Zoo'],
    answer: 'Gym',
    explanation: 'Gym (Monday 09:30) comes before every other event.',
    steps: ['The first day is Monday.', 'The earliest start on Monday is Gym (09:30).'],
    mistake: {
      value: 'Zoo',
      message: 'Zoo is first only if you ignore the days. It is on Tuesday.',
    },
    description: 'Gym is marked before the other 6 events.',
  });
});

test('adjacentEvent', () => {
  const text = buildExampleText('adjacentEvent', { id: ID.Yoga, direction: 'after' }, [
    ID.Bank,
    ID.Cafe,
    ID.Zoo,
    ID.none,
  ]);

  expect(text).toEqual({
    prompt: 'In the whole plan, what comes right after Yoga?',
    choices: ['Bank', 'Cafe', 'Zoo', 'Nothing'],
    answer: 'Zoo',
    explanation: 'Zoo (Tuesday 08:00) comes right after Yoga (Monday 16:00).',
    steps: [
      'Start from Yoga (Monday 16:00).',
      'The nearest start after that is Zoo (Tuesday 08:00).',
    ],
    mistake: { value: 'Bank', message: 'That comes before Yoga, not after it.' },
    description: 'Zoo comes right after Yoga.',
  });
});

test('eventAtIndex', () => {
  const text = buildExampleText('eventAtIndex', { index: 2 }, [ID.Bank, ID.Vet, ID.Yoga, ID.Zoo]);

  expect(text).toEqual({
    prompt: 'By day and time, which event is 3rd in the whole plan?',
    choices: ['Bank', 'Vet', 'Yoga', 'Zoo'],
    answer: 'Yoga',
    explanation:
      'Yoga is 3rd: the plan starts with Gym (09:30), Bank (12:00) and Yoga (16:00) on Monday.',
    steps: [
      'Gym (Monday 09:30) is 1st.',
      'Bank (Monday 12:00) is 2nd.',
      'Yoga (Monday 16:00) is 3rd.',
    ],
    mistake: {
      value: 'Vet',
      message: 'Vet is 3rd only if you ignore the days. It is on Wednesday.',
    },
    description: 'Counted from the start, Yoga is 3rd.',
  });
});

test('countBetween', () => {
  const text = buildExampleText('countBetween', { ids: [ID.Bank, ID.Zoo] }, [0, 1, 2, 3]);

  expect(text).toEqual({
    prompt: 'By day and time, how many events come between Bank and Zoo?',
    choices: ['0', '1', '2', '3'],
    answer: '1',
    explanation:
      'In order: Bank (12:00) and Yoga (16:00) on Monday, then Zoo (08:00) on Tuesday. That is 1 between.',
    steps: [
      'Go from Bank (Monday 12:00) to Zoo (Tuesday 08:00).',
      'You pass Yoga (Monday 16:00).',
      'That makes 1 event between them.',
    ],
    mistake: { value: '3', message: 'That counts Bank and Zoo too.' },
    description: 'Bank and Zoo have 1 event between them.',
  });
});

test('newAppointment', () => {
  const text = buildExampleText(
    'newAppointment',
    { start: { dayIndex: 0, startMinutes: 780 }, direction: 'before' },
    [ID.Bank, ID.Gym, ID.Yoga, ID.Zoo],
  );

  expect(text).toEqual({
    prompt:
      'You add a call on Monday at 13:00. In the whole plan, which event comes right before it?',
    choices: ['Bank', 'Gym', 'Yoga', 'Zoo'],
    answer: 'Bank',
    explanation: 'Bank (Monday 12:00) is the nearest event before Monday at 13:00.',
    steps: [
      'Start from the call, on Monday at 13:00.',
      'The nearest start before that is Bank (Monday 12:00).',
    ],
    mistake: { value: 'Yoga', message: 'That comes after the call, not before it.' },
    description: 'Bank comes right before the new call.',
  });
});

test('longestGap', () => {
  const text = buildExampleText('longestGap', {}, [210, 240, 300, 390]);

  expect(text).toEqual({
    prompt: 'From one start to the next, how long is the longest free gap on Monday?',
    choices: ['3 h 30 min', '4 h', '5 h', '6 h 30 min'],
    answer: '4 h',
    explanation:
      'Monday has Gym (09:30), Bank (12:00) and Yoga (16:00), so its longest gap is 4 h.',
    steps: [
      'Monday has Gym (09:30), Bank (12:00) and Yoga (16:00).',
      '09:30 to 12:00 is 2 h 30 min.',
      '12:00 to 16:00 is 4 h.',
      'The longest gap is 4 h.',
    ],
    mistake: {
      value: '6 h 30 min',
      message: 'That runs from the day’s first event to its last, past the one between.',
    },
    description: 'Monday’s gaps are bars of 2 h 30 min and 4 h.',
  });
});

test('compareDays', () => {
  const text = buildExampleText('compareDays', { boundary: 'first' }, [0, 1, 2]);

  expect(text).toEqual({
    prompt: 'Going by the time of its first event, which day starts latest?',
    choices: ['Monday', 'Tuesday', 'Wednesday'],
    answer: 'Wednesday',
    explanation:
      'The first events are Gym (Monday 09:30), Zoo (Tuesday 08:00) and Vet (Wednesday 10:00), so Wednesday’s is latest.',
    steps: [
      'Monday starts with Gym (09:30).',
      'Tuesday starts with Zoo (08:00).',
      'Wednesday starts with Vet (10:00).',
      'The latest of those times is 10:00, on Wednesday.',
    ],
    description: 'Of each day’s first event, Wednesday’s is marked as the latest.',
  });
});
