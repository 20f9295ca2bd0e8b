import * as fc from 'fast-check';

import { formatCorrectAnswer } from '../../src/games/answerFormat';
import { gradeAnswer } from '../../src/games/grading';
import { getSymbolKeys } from '../../src/games/keypadLayout';
import { PROBABILITY_FORMATS } from '../../src/games/types';
import { localizeText } from '../../src/utils/notation';
import { buildNotation } from '../../src/utils/region';
import { sampleEveryTemplate, TEMPLATE_GAME_IDS } from '../support/playerTexts';
import { REGIONS } from '../support/regions';

const CONDITIONS = TEMPLATE_GAME_IDS.flatMap((gameId) =>
  gameId === 'probability'
    ? PROBABILITY_FORMATS.map((answerFormat) => [gameId, { answerFormat }])
    : [[gameId, {}]],
);

/** Presses the key that shows each character of the number. A group separator has no key. */
function typeDisplayedAnswer(displayedText, answer, notation) {
  const { topRow, cornerKey } = getSymbolKeys(answer);
  const keys = [...'0123456789', ...topRow, cornerKey].filter(Boolean);
  const keysByLabel = new Map(keys.map((key) => [localizeText(key, notation, 'numeric'), key]));
  const numberText = displayedText.replace(/\s\p{L}.*/u, '');
  return [...numberText].map((character) => keysByLabel.get(character) ?? '').join('');
}

/** One input per form in which the correct answer is displayed. */
function listInputs(question, notation) {
  const { answer } = question;
  const displayedText = localizeText(formatCorrectAnswer(question), notation);
  return answer.kind === 'choice'
    ? answer.choices.filter((choice) => localizeText(choice, notation) === displayedText)
    : displayedText.split(' or ').map((text) => typeDisplayedAnswer(text, answer, notation));
}

test.each(CONDITIONS)(
  'in %s %j, entering the displayed answer is correct for every template and notation',
  (gameId, options) => {
    const notations = Object.values(REGIONS).map((region) => ({
      ...buildNotation(region, 'system'),
      hasClockTimes: gameId === 'planning',
    }));

    for (const questions of sampleEveryTemplate(gameId, options)) {
      const property = fc.property(fc.constantFrom(...questions), (question) => {
        for (const notation of notations) {
          const grades = listInputs(question, notation).map((input) =>
            gradeAnswer(question.answer, input),
          );
          expect(new Set(grades)).toEqual(new Set(['correct']));
        }
      });
      fc.assert(property, { seed: 16, numRuns: 12 });
    }
  },
);
