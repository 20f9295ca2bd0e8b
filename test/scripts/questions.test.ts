import { spawnSync } from 'node:child_process';

import { generateQuestionSeries } from '../../scripts/questionSeries';
import { GAME_IDS } from '../../src/constants/games';
import { GAME_DEFINITIONS } from '../../src/games/definitions';
import { gradeAnswer } from '../../src/games/grading';
import { answerQuestions, getSessionState, launchStores, startSession } from '../session/harness';

function runScript(argumentText) {
  const scriptArguments = argumentText.split(' ');
  return spawnSync('npm', ['run', '--silent', 'questions', '--', ...scriptArguments], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

test('prints one JSON object per line, with an answer that gradeAnswer accepts', () => {
  const { status, stdout } = runScript('--game probability --level 3 --seed 7 --count 1000');
  const lines = stdout.trimEnd().split('\n');
  const questions = lines.map((line) => JSON.parse(line));
  const request = { level: 3, seed: 7, count: 1000 };

  expect(status).toBe(0);
  expect(questions).toMatchObject(
    generateQuestionSeries(GAME_DEFINITIONS.probability, request).map(
      ({ type, templateId, prompt, answer, explanation }, index) => ({
        index,
        type,
        templateId,
        prompt,
        answer,
        explanation,
      }),
    ),
  );
  expect(new Set(questions.map(({ answer }) => gradeAnswer(answer, answer.value)))).toEqual(
    new Set(['correct']),
  );
});

test.each([
  ['--count 1', '--game is required'],
  ['--game chess', '--game must be one of digitSpan, nback'],
  ['--game nback --level 7', '--level must be from 1 to 4, received 7'],
  ['--game nback --seed 1.5', '--seed must be a non-negative integer, received "1.5"'],
  ['--game nback --count 100001', '--count must be at most 100000, received 100001'],
  ['--game nback --colour red', "Unknown option '--colour'"],
])('rejects %j with a message and the usage', (argumentText, expectedMessage) => {
  const { status, stdout, stderr } = runScript(argumentText);

  expect({ status, stdout }).toEqual({ status: 2, stdout: '' });
  expect(stderr).toContain(expectedMessage);
  expect(stderr).toContain('Usage:');
});

test.each([
  ['planning', 10],
  ['nback', 19],
])('%s goes on with the next seed after %i questions', (gameId, count) => {
  const game = GAME_DEFINITIONS[gameId];
  const series = generateQuestionSeries(game, { level: 2, seed: 7, count: 2 * count });

  expect(series.slice(count)).toEqual(generateQuestionSeries(game, { level: 2, seed: 8, count }));
});

test.each(GAME_IDS)('%s gives the questions of a session, Unlimited if offered', async (gameId) => {
  const hasUnlimited = ['percentage', 'probability', 'magnitude'].includes(gameId);
  const count = hasUnlimited ? 25 : 10;
  await launchStores();
  startSession(gameId, { level: 2, seed: 7, options: hasUnlimited ? { questionCount: null } : {} });
  answerQuestions(count);

  const series = generateQuestionSeries(GAME_DEFINITIONS[gameId], { level: 2, seed: 7, count });
  expect(getSessionState().items).toMatchObject(
    series.map(({ prompt, explanation }) => ({ prompt, explanation })),
  );
});
