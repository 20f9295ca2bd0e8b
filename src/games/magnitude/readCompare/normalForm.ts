import { formatPower } from '../../../utils/numberFormat';
import { sampleElement, sampleInteger } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { buildShiftChart } from '../charts';
import { getLeadingExponent, getNormalMantissa, shiftDigits } from '../decimals';
import {
  buildExponentChoices,
  sampleCorrectIndex,
  type ExponentChoiceParameters,
} from '../exponentChoices';
import { formatExponentEquation, formatFactor, formatScientific } from '../notation';
import { sampleSignificand } from '../parameters';
import { formatShiftEquation, formatShiftOperation } from '../shifts';

export const normalFormTemplate: QuestionTemplate<
  ExponentChoiceParameters & { mantissa: number; exponent: number }
> = {
  id: 'normalForm',
  levels: [3, 4],
  lessonId: 'normalForm',
  sampleParameters: ({ randomSource, level }) => ({
    mantissa: shiftDigits(
      sampleSignificand(randomSource),
      sampleElement(randomSource, level === 3 ? [-2, 0, 1] : [-4, -3, 1, 2]),
    ),
    exponent: sampleInteger(randomSource, 5, 9) * (level === 3 ? 1 : -1),
    presentation: sampleCorrectIndex(randomSource),
  }),
  buildContent({ mantissa, exponent, presentation }) {
    const offset = getLeadingExponent(mantissa);
    const distance = Math.abs(offset);
    const normalMantissa = getNormalMantissa(mantissa);
    const formatChoice = (choiceExponent: number) =>
      formatScientific(normalMantissa, choiceExponent);
    const exponentChange = `the exponent goes ${offset > 0 ? 'up' : 'down'} by ${distance}`;
    return {
      prompt: `Which is ${formatScientific(mantissa, exponent)} in normal scientific form?`,
      ...buildExponentChoices({
        ...presentation,
        exponent: exponent + offset,
        spacing: distance,
        formatChoice,
        mistakes: [
          { exponent: exponent - offset, message: 'That changes the exponent the wrong way.' },
          { exponent, message: 'That changes the number in front, but not the exponent.' },
        ],
      }),
      explanation: `The number in front is ${offset > 0 ? 'divided' : 'multiplied'} by ${formatFactor(distance)}, so ${exponentChange}.`,
      steps: [
        `Put the first non-zero digit in the ones column: ${formatShiftEquation(mantissa, -offset)}.`,
        `To keep the value, ${exponentChange}: ${formatExponentEquation(exponent, offset > 0 ? '+' : '−', distance)}.`,
        `So ${formatScientific(mantissa, exponent)} = ${formatChoice(exponent + offset)}.`,
      ],
      figure: buildShiftChart(
        mantissa,
        [{ exponent: -offset }],
        `To make up for it, ${formatPower(10, exponent)} ${formatShiftOperation(offset)} = ${formatPower(10, exponent + offset)}`,
      ),
    };
  },
};
