import { screen } from 'expo-router/testing-library';

import { pressButton } from '../support/app';
import { answerQuestions, endSession, startGame } from '../support/player';
import { launchWithHistory } from '../support/scenarios';

const EXPECTED_REASON = 'A best needs at least 5 answers.';

test.each([
  ['digitSpan', {}, []],
  ['percentage', { questionCount: null }, ['Questions: Unlimited']],
])(
  'Results, Session detail and History say why four right %s answers are not a best',
  async (gameId, options, choices) => {
    await launchWithHistory([{ gameId, options, score: 3 }]);
    await startGame(gameId, { choices });
    await answerQuestions(4);
    await endSession();
    expect(screen.getByText(EXPECTED_REASON)).toBeOnTheScreen();

    await pressButton('Home');
    await pressButton('History');
    expect(screen.getByText(EXPECTED_REASON)).toBeOnTheScreen();

    await pressButton(new RegExp(`Ended early, ${EXPECTED_REASON}$`));
    expect(screen).toHavePathname('/session/played-1');
    expect(screen.getByText(EXPECTED_REASON)).toBeOnTheScreen();
  },
);
