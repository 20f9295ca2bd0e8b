import { LIKELIHOOD_TYPE } from '../../../../src/games/probability/likelihood';
import { describeShortcuts } from '../../../support/shortcuts';
import { promptSolvers } from '../checkers/likelihood';
import { parseIntegers } from '../checkers/outcomes';
import { examples } from '../examples/likelihood';
import { figureSolvers } from '../figureCheckers/likelihood';
import { describeQuestionType, listDistinctQuestions } from '../typeContract';

const MISREAD_BOUNDARIES = {
  over: 'at least',
  'at least': 'over',
  under: 'at most',
  'at most': 'under',
};

/** Correctly solves the prompt after `pattern` in it is misread as `replacement`. */
function createMisreading(templateId, pattern, replacement) {
  return ({ prompt }) =>
    promptSolvers[templateId]({ prompt: prompt.replace(pattern, replacement) });
}

function listQuestions() {
  return LIKELIHOOD_TYPE.templates.flatMap(({ id }) => listDistinctQuestions(id));
}

describeQuestionType('likelihood', { promptSolvers, figureSolvers, examples });

describeShortcuts('probability', {
  colorBand: { 'calling two kinds even': () => 'Even (exactly 50%)' },
  thresholdBand: {
    'misreading the boundary': createMisreading(
      'thresholdBand',
      /over|under|at least|at most/,
      (phrase) => MISREAD_BOUNDARIES[phrase],
    ),
  },
  streakBand: {
    "the gambler's fallacy": ({ prompt }) =>
      prompt.includes('None of') ? 'Likely (over 50%)' : 'Unlikely (under 50%)',
  },
  removalBand: {
    'ignoring the removal': createMisreading('removalBand', /remove \d+/, 'remove 0'),
  },
  sumBand: {
    'ignoring the fact, or calling a total even': (question) =>
      question.prompt.includes('The first')
        ? createMisreading('sumBand', /The first .+\./, '')(question)
        : 'Even (exactly 50%)',
  },
  headCountBand: {
    'reading the limit as the chance'({ prompt, choices }) {
      const [trialCount, limit] = parseIntegers(prompt);
      return choices[2 + Math.sign(2 * limit - trialCount)];
    },
  },
  anyRedBand: {
    'judging by one pick': createMisreading('anyRedBand', /\d at random/, '1 at random'),
  },
  matchBand: { 'judging by one pair': createMisreading('matchBand', /\d+/, '2') },
  conditionalBand: {
    'ignoring the fact': createMisreading('conditionalBand', /multiple of \d+/, 'multiple of 1'),
  },
});

test('the choices have a fixed order', () => {
  expect(new Set(listQuestions().map(({ answer }) => answer.choices.join())).size).toBe(1);
});

test('no prompt states a count of 0', () => {
  expect(listQuestions().find(({ prompt }) => parseIntegers(prompt).includes(0))).toBeUndefined();
});
