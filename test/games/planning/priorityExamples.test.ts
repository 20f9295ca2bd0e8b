import { buildExampleText, ID } from './examplePlan';

test('eventPriority', () => {
  const text = buildExampleText('eventPriority', { id: ID.Gym }, [0, 1, 2]);

  expect(text).toEqual({
    prompt: 'What priority does Gym have?',
    choices: ['High', 'Medium', 'Low'],
    answer: 'Medium',
    explanation: 'The plan marks Gym as Medium priority.',
    steps: ['Picture the badge beside Gym: it says Medium.'],
    description: 'Gym is marked as Medium priority.',
  });
});

test('comparePriority', () => {
  const text = buildExampleText('comparePriority', { ids: [ID.Gym, ID.Bank] }, [
    ID.Bank,
    ID.Gym,
    ID.none,
  ]);

  expect(text).toEqual({
    prompt: 'Which has the higher priority, Bank or Gym, or are they the same?',
    choices: ['Bank', 'Gym', 'Same'],
    answer: 'Gym',
    explanation: 'Bank is Low and Gym is Medium, so Gym is higher.',
    steps: ['Bank is Low.', 'Gym is Medium.', 'So Gym is higher.'],
    description: 'Bank and Gym are compared by priority, and Gym is higher.',
  });
});

test('priorityExtreme', () => {
  const text = buildExampleText('priorityExtreme', { dayIndex: 0, extreme: 'highest' }, [
    ID.Bank,
    ID.Gym,
    ID.Yoga,
    ID.Zoo,
  ]);

  expect(text).toEqual({
    prompt: 'Which Monday event has the highest priority?',
    choices: ['Bank', 'Gym', 'Yoga', 'Zoo'],
    answer: 'Yoga',
    explanation: 'On Monday, Yoga (High) ranks above Gym (Medium) and Bank (Low).',
    steps: [
      'Monday has Bank, Gym and Yoga.',
      'Yoga is High, Gym is Medium and Bank is Low.',
      'The highest is Yoga.',
    ],
    mistake: { value: 'Bank', message: 'That has the day’s lowest priority, not its highest.' },
    description: 'Yoga is marked as Monday’s highest priority.',
  });
});

test('firstWithPriority', () => {
  const text = buildExampleText('firstWithPriority', { priority: 1 }, [
    ID.Bank,
    ID.Gym,
    ID.Yoga,
    ID.Zoo,
  ]);

  expect(text).toEqual({
    prompt: 'By day and time, which High priority event comes first?',
    choices: ['Bank', 'Gym', 'Yoga', 'Zoo'],
    answer: 'Yoga',
    explanation:
      'In order, the High priority events are Yoga (Monday 16:00) and Zoo (Tuesday 08:00).',
    steps: [
      'The High priority events are Yoga and Zoo.',
      'Compare days, then times: Yoga (Monday 16:00) is first.',
    ],
    mistake: {
      value: 'Zoo',
      message: 'Zoo is the first of them only if you ignore the days. It is on Tuesday.',
    },
    description: 'Yoga is marked as the first High priority event.',
  });
});

test('priorityRank', () => {
  const text = buildExampleText('priorityRank', { index: 3 }, [ID.Gym, ID.Vet, ID.Yoga, ID.Zoo]);

  expect(text).toEqual({
    prompt:
      'Sort the events from High to Low priority, keeping ties in day and time order. Which is 4th?',
    choices: ['Gym', 'Vet', 'Yoga', 'Zoo'],
    answer: 'Vet',
    explanation:
      'Vet is 4th: after Yoga (High) and Zoo (High), Medium starts with Gym (09:30) on Monday, then Vet (10:00) on Wednesday.',
    steps: [
      'Higher priorities fill 2 places: Yoga (High) and Zoo (High).',
      'The earliest Medium event, Gym (Monday 09:30), is 3rd.',
      'The next Medium event, Vet (Wednesday 10:00), is 4th.',
    ],
    mistake: {
      value: 'Zoo',
      message: 'That is 4th by day and time alone. Sort by priority first.',
    },
    description: 'In priority order, Vet is 4th.',
  });
});

test('dropFromBusiestDay', () => {
  const text = buildExampleText('dropFromBusiestDay', {}, [ID.Bank, ID.Cafe, ID.Gym, ID.Yoga]);

  expect(text).toEqual({
    prompt: 'You drop the lowest priority event from the day with the most events. Which one goes?',
    choices: ['Bank', 'Cafe', 'Gym', 'Yoga'],
    answer: 'Bank',
    explanation:
      'Monday is the busiest day. Yoga is High, Gym is Medium and Bank is Low, so Bank goes.',
    steps: [
      'Monday has the most events: 3.',
      'Yoga is High, Gym is Medium and Bank is Low.',
      'Drop the lowest: Bank.',
    ],
    mistake: { value: 'Cafe', message: 'That is not on Monday, the busiest day.' },
    description: 'Bank is marked as the lowest priority of Monday’s 3 events.',
  });
});

test('adjacentWithoutLow', () => {
  const text = buildExampleText('adjacentWithoutLow', { id: ID.Gym, direction: 'after' }, [
    ID.Bank,
    ID.Yoga,
    ID.Zoo,
    ID.none,
  ]);

  expect(text).toEqual({
    prompt:
      'If every Low priority event were cancelled, what would come right after Gym in the whole plan?',
    choices: ['Bank', 'Yoga', 'Zoo', 'Nothing'],
    answer: 'Yoga',
    explanation: 'Without Bank (Low), Yoga (Monday 16:00) comes right after Gym (Monday 09:30).',
    steps: [
      'Leave out Bank (Low).',
      'Start from Gym (Monday 09:30).',
      'The nearest start after that is Yoga (Monday 16:00).',
    ],
    mistake: { value: 'Bank', message: 'That has Low priority, so it would be cancelled.' },
    description: 'Yoga comes right after Gym, skipping Bank.',
  });
});
