import { formatPower } from '../../../utils/numberFormat';
import { sampleElement, sampleInteger } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { buildShiftChart } from '../charts';
import { getLeadingExponent, getNormalMantissa, shiftDigits } from '../decimals';
import { buildExponentChoices } from '../exponentChoices';
import { formatExponentEquation, formatFactor, formatScientific } from '../notation';
import { sampleSignificand } from '../parameters';
import { formatShiftEquation, formatShiftOperation } from '../shifts';

// An offset is the exponent of the normal form less that of the prompt. Every question offers all
// of its level's, so the prompt's exponent does not reveal the correct choice.
const NEAR_OFFSETS = [-2, -1, 1, 2];
const FAR_OFFSETS = [-3, -2, 2, 3];

interface NormalFormParameters {
  mantissa: number;
  exponent: number;
  presentation: { choiceOffsets: readonly number[] };
}

export const normalFormTemplate: QuestionTemplate<NormalFormParameters> = {
  id: 'normalForm',
  levels: [3, 4],
  lessonId: 'normalForm',
  sampleParameters({ randomSource, level }) {
    const choiceOffsets = level === 3 ? NEAR_OFFSETS : FAR_OFFSETS;
    const normalMantissa = getNormalMantissa(sampleSignificand(randomSource));
    return {
      mantissa: shiftDigits(normalMantissa, sampleElement(randomSource, choiceOffsets)),
      exponent: sampleInteger(randomSource, 5, 9) * (level === 3 ? 1 : -1),
      presentation: { choiceOffsets },
    };
  },
  buildContent({ mantissa, exponent, presentation: { choiceOffsets } }) {
    const offset = getLeadingExponent(mantissa);
    const distance = Math.abs(offset);
    const normalMantissa = getNormalMantissa(mantissa);
    const formatChoice = (choiceExponent: number) =>
      formatScientific(normalMantissa, choiceExponent);
    const exponentChange = `the exponent goes ${offset > 0 ? 'up' : 'down'} by ${distance}`;
    return {
      prompt: `Which is ${formatScientific(mantissa, exponent)} in normal scientific form?`,
      ...buildExponentChoices({
        exponent: exponent + offset,
        choiceExponents: choiceOffsets.map((choiceOffset) => exponent + choiceOffset),
        formatChoice,
        mistakes: [
          { exponent: exponent - offset, message: 'That changes the exponent the wrong way.' },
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
