import { sampleElement, sampleInteger } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { createDecimalAnswer, createMistake } from '../answers';
import { buildChart, createRow } from '../charts';
import { getLeadingExponent, shiftDigits } from '../decimals';
import { formatInScale, formatProse, formatValue } from '../notation';
import { sampleDigit } from '../parameters';
import { getGroupScale, getScaleWord, MILLION, SCALE_STEP, THOUSAND } from '../scales';

/** Each part lies within one group of three digits. */
export const composeScalesTemplate: QuestionTemplate<{ highPart: number; lowPart: number }> = {
  id: 'composeScales',
  levels: [2, 3],
  lessonId: 'placeValue',
  sampleParameters({ randomSource, level }) {
    const lowScale = sampleElement(randomSource, [THOUSAND, MILLION]);
    // Level 3 leaves an empty group between the parts.
    const highScale = lowScale + (level === 2 ? SCALE_STEP : 2 * SCALE_STEP);
    return {
      highPart: shiftDigits(sampleDigit(randomSource), highScale),
      lowPart: shiftDigits(sampleInteger(randomSource, 2, 99), lowScale),
    };
  },
  buildContent({ highPart, lowPart }) {
    const lowScale = getGroupScale(getLeadingExponent(lowPart));
    const highText = formatProse(highPart);
    const lowText = formatInScale(lowPart, lowScale);
    const lowGroup = String(shiftDigits(lowPart, -lowScale)).padStart(SCALE_STEP, '0');
    const sum = highPart + lowPart;
    const rows = [
      createRow(highPart, { label: highText }),
      createRow(lowPart, { label: `+ ${lowText}` }),
      createRow(sum, { label: 'Together', isEmphasized: true }),
    ];
    return {
      prompt: `Write ${highText} ${lowText} as a number.`,
      answer: createDecimalAnswer(sum),
      explanation: `Every group after the first has three digits, so the ${getScaleWord(lowScale)}s read ${lowGroup}.`,
      steps: [
        `Write the first part: ${highText} = ${formatValue(highPart)}.`,
        `Put ${lowGroup} in its ${getScaleWord(lowScale)}s group: ${formatValue(sum)}.`,
      ],
      figure: buildChart(rows, `that ${highText} + ${lowText} = ${formatValue(sum)}`),
      mistake: createMistake(
        highPart + 10 * lowPart,
        `That has ${formatInScale(10 * lowPart, lowScale)}, not ${lowText}.`,
      ),
    };
  },
};
