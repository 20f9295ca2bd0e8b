import { LEVELS } from '../../src/constants/games';
import { computeSum } from '../../src/utils/arrays';
import { getTemplateSample } from './questionSample';

// The allowance for sampling noise, in standard errors.
const MAX_STANDARD_SCORE = 2;

/** The choice with the unique highest score; undefined, which means a guess, if there is a tie. */
export function selectMaxChoice(choices, computeScore) {
  const scores = choices.map(computeScore);
  const maxChoices = choices.filter((_choice, index) => scores[index] === Math.max(...scores));
  return maxChoices.length === 1 ? maxChoices[0] : undefined;
}

function parseFirstNumber(choice) {
  return Number(choice.match(/\d+/)?.[0] ?? 0);
}

const BLIND_STRATEGIES = {
  first: ({ choices }) => choices[0],
  middle: ({ choices }) => choices[Math.floor(choices.length / 2)],
  last: ({ choices }) => choices.at(-1),
  largest: ({ choices }) => selectMaxChoice(choices, parseFirstNumber),
  smallest: ({ choices }) => selectMaxChoice(choices, (choice) => -parseFirstNumber(choice)),
  longest: ({ choices }) => selectMaxChoice(choices, ({ length }) => length),
  shortest: ({ choices }) => selectMaxChoice(choices, ({ length }) => -length),
  outlying: ({ choices }) =>
    selectMaxChoice(choices, (choice) =>
      computeSum(
        choices.map((other) => Math.abs(parseFirstNumber(choice) - parseFirstNumber(other))),
      ),
    ),
};

function computeAccuracy(questions, selectChoice) {
  const scores = questions.map(({ prompt, table, answer: { choices, value } }) => {
    const choice = selectChoice({ prompt, table, choices });
    return choice === undefined ? 1 / choices.length : Number(choice === value);
  });
  return computeSum(scores) / questions.length;
}

function listLevelSamples(gameId, templateId) {
  const questions = getTemplateSample(gameId, templateId);
  return LEVELS.map((level) => questions.filter((question) => question.level === level)).filter(
    ({ length }) => length > 0,
  );
}

/**
 * `misconceptions` maps a template id to named strategies. A strategy receives
 * `{ prompt, table, choices }`, and returns a choice, or undefined to guess.
 */
export function describeShortcuts(gameId, misconceptions) {
  describe.each(Object.entries(misconceptions))('shortcuts in %s', (templateId, strategies) => {
    test.each(Object.entries(strategies))('%s scores no better than a guess', (_name, strategy) => {
      expect.hasAssertions();
      for (const questions of listLevelSamples(gameId, templateId)) {
        const guessRatio = 1 / questions[0].answer.choices.length;
        const standardError = Math.sqrt((guessRatio * (1 - guessRatio)) / questions.length);

        expect(computeAccuracy(questions, strategy)).toBeLessThanOrEqual(
          guessRatio + MAX_STANDARD_SCORE * standardError,
        );
      }
    });

    test.each(Object.entries(BLIND_STRATEGIES))(
      'the %s choice scores at most 45%%',
      (_name, strategy) => {
        for (const questions of listLevelSamples(gameId, templateId)) {
          expect(computeAccuracy(questions, strategy)).toBeLessThanOrEqual(0.45);
        }
      },
    );
  });
}
