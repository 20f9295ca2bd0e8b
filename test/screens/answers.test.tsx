import { screen } from 'expo-router/testing-library';

import { pressButton } from '../support/app';
import { answerQuestions, getSessionState, typeCharacters } from '../support/player';
import { findSeed, launchChanceQuestion, launchGame } from '../support/scenarios';

test.each([
  ['1/2', '50'],
  ['5/12', '41.7'],
  ['5/12', '41.67'],
])('the answer %s accepts %s', async (fraction, input) => {
  await launchChanceQuestion(fraction);
  await typeCharacters(input);
  await pressButton('Submit');

  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

test('0.375 for 3/8 disables Submit and offers both readings', async () => {
  await launchChanceQuestion('3/8');
  await typeCharacters('0.375');

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  expect(screen.getByText('Enter 37.5 for 37.5%, or tap % for 0.375%')).toBeOnTheScreen();
});

test('a rate question shows its unit before any input', async () => {
  await launchGame('percentage', {
    seed: findSeed('percentage', 1, ({ type }) => type === 'rate'),
  });

  expect(screen.getByText('%')).toBeOnTheScreen();
});

describe('a decimal answer of four to six digits', () => {
  const seed = findSeed(
    'magnitude',
    1,
    ({ answer }) => answer.kind === 'decimal' && /^\d{4,6}$/.test(answer.value),
  );
  const localeSpies = [
    jest.spyOn(Intl, 'NumberFormat'),
    jest.spyOn(Number.prototype, 'toLocaleString'),
  ];

  beforeEach(async () => {
    await launchGame('magnitude', { seed });
    await typeCharacters(`${getSessionState().question.answer.value}.0`);
  });

  test('is grouped as it is typed', () => {
    expect(screen.getByLabelText(/^Your answer:/)).toHaveTextContent(/^\d+,\d{3}\.0$/);
  });

  test('is shown and graded without the number formats of Intl', async () => {
    await pressButton('Submit');

    expect(screen.getByText('Correct')).toBeOnTheScreen();
    expect(localeSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });
});

test('twenty Level 1 questions repeat no question and no choice', async () => {
  await launchGame('probability', { choices: ['Questions: 20'] });
  const prompts = new Set();
  while (screen.getPathname() === '/play') {
    const { table } = getSessionState().question;
    prompts.add(JSON.stringify([screen.getByRole('heading').props.children, table]));
    const names = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
    expect(names).toEqual([...new Set(names)]);
    await answerQuestions(1, { isCorrect: false });
  }

  expect(prompts.size).toBe(20);
});
