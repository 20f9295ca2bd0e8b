import { screen } from 'expo-router/testing-library';

import storedEntries from '../fixtures/storageVersion1.json';
import { launchApp, pressButton } from '../support/app';
import { createMemoryStorage } from '../support/memoryStorage';
import { answerQuestions, getSessionState } from '../support/player';

beforeEach(async () => {
  await launchApp({ storage: createMemoryStorage(storedEntries) });
  // The fixture's unfinished session has an earlier generatorVersion, so the launch opens its Results.
  await pressButton('Home');
  await pressButton('History');
});

test('History lists the eight finished sessions and the unfinished one', () => {
  expect(screen.getAllByRole('button', { name: /, L\d · .*, \d+%/ })).toHaveLength(9);
});

test.each([
  ['Digit Span', '5 digits', '57%'],
  ['N-back', '2 of 6', '78%'],
  ['Percentage', '8 out of 10', '80%'],
  ['Planning', '8 out of 10', '80%'],
  ['Probability', '8 out of 10', '80%'],
  ['Magnitude', '8 out of 10', '80%'],
  ['Magnitude', '2 out of 3', '67%'],
  ['Probability', '2 out of 2', '100%'],
  ['Percentage', '40 out of 53', '75%'],
])('the row of %s, %s, %s opens its Session detail', async (gameName, score, accuracy) => {
  await pressButton(new RegExp(`^${gameName}, .*, ${score}, ${accuracy}`));

  expect(screen.getByLabelText(`Score: ${score}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Accuracy: ${accuracy}`)).toBeOnTheScreen();
  expect(screen.queryByText(/could not be read/)).toBeNull();
});

describe('the Percentage session with two misses', () => {
  beforeEach(() => pressButton(/^Percentage, .*, 8 out of 10/));

  test('shows the stored prompt, answers and reason of a miss', () => {
    expect(
      screen.getByText(/^You win 65% of 120 home games and 25% of 280 away/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Your answer: 1 percent')).toBeOnTheScreen();
    expect(screen.getByLabelText('Correct answer: 37 percent')).toBeOnTheScreen();
    expect(screen.getByText(/^You win 78 \+ 70 = 148 of the 400 games/)).toBeOnTheScreen();
  });

  test('can be practised', async () => {
    await pressButton('Practise misses (2)');
    for (const expectedId of ['pooledRate', 'nestedPart']) {
      expect(getSessionState().question.templateId).toBe(expectedId);
      await answerQuestions(1);
    }

    expect(screen.getByLabelText('Score: 2 out of 2')).toBeOnTheScreen();
  });
});
