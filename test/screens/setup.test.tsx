import { screen } from 'expo-router/testing-library';

import { launchApp, pressButton, pressControl } from '../support/app';
import { getSessionState } from '../support/player';
import { launchGame, launchWithHistory } from '../support/scenarios';

const PERCENTAGE_SETUP = { initialUrl: '/setup/percentage' };
const REMINDER_PATTERN = /Review the guide before you start/;

function listCheckedChoices() {
  const radios = screen.getAllByRole('radio', { checked: true });
  return radios.map(({ props }) => props.accessibilityLabel);
}

describe('the condition', () => {
  test('is what Start plays', async () => {
    await launchGame('probability', {
      choices: ['Level: 3', 'Questions: 20', 'Answer format: Percent'],
      switches: ['Calculation support'],
    });

    expect(getSessionState().session).toMatchObject({
      level: 3,
      questionCount: 20,
      options: { answerFormat: 'percent', calculationSupport: true },
    });
  });

  test('opens on the one last played in a standard session', async () => {
    const lastPlayed = { level: 3, options: { questionCount: null, calculator: true } };
    await launchWithHistory([{}, {}, lastPlayed, { mode: 'replay' }], PERCENTAGE_SETUP);

    expect(listCheckedChoices()).toEqual(['Level: 3', 'Questions: Unlimited']);
    expect(screen.getByRole('switch', { name: 'Calculator' })).toBeChecked();
  });

  test.each([
    ['2', 'Level: 2'],
    ['9', 'Level: 3'],
  ])('with ?level=%s opens on %s and the last played options', async (level, expectedChoice) => {
    await launchWithHistory([{ level: 3, options: { questionCount: null, calculator: true } }], {
      initialUrl: `/setup/percentage?level=${level}`,
    });

    expect(listCheckedChoices()).toEqual([expectedChoice, 'Questions: Unlimited']);
  });

  test('decides which best is shown', async () => {
    await launchWithHistory([{ score: 8 }], PERCENTAGE_SETUP);
    expect(screen.getByText('8/10')).toBeOnTheScreen();

    await pressControl('switch', 'Calculator');
    expect(screen.getByText('No best yet')).toBeOnTheScreen();
  });
});

describe('the level suggestion', () => {
  test.each([
    [[9, 10], 3],
    [[4, 3, 4], 1],
  ])('after Level 2 scores of %j selects Level %i only when tapped', async (scores, level) => {
    await launchWithHistory(
      scores.map((score) => ({ level: 2, score })),
      PERCENTAGE_SETUP,
    );
    expect(listCheckedChoices()).toContain('Level: 2');

    await pressButton(`Try Level ${level}`);
    expect(listCheckedChoices()).toContain(`Level: ${level}`);
  });

  test('ignores a replay', async () => {
    await launchWithHistory([{ score: 10 }, { score: 10, mode: 'replay' }], PERCENTAGE_SETUP);

    expect(screen.queryByText(/^Try Level/)).toBeNull();
  });
});

describe.each(['percentage', 'probability', 'magnitude'])('the %s guide', (gameId) => {
  const initialUrl = `/setup/${gameId}`;

  test('has a reminder before the first run', async () => {
    await launchWithHistory([{ gameId: 'planning' }], { initialUrl });

    expect(screen.getByText(REMINDER_PATTERN)).toBeOnTheScreen();
  });

  test('is offered without the reminder after a run', async () => {
    await launchWithHistory([{ gameId }], { initialUrl });

    expect(screen.getByRole('button', { name: 'Review guide' })).toBeOnTheScreen();
    expect(screen.queryByText(REMINDER_PATTERN)).toBeNull();
  });
});

test('a game without a guide offers none', async () => {
  await launchApp({ initialUrl: '/setup/planning' });

  expect(screen.queryByText(/guide/i)).toBeNull();
});
