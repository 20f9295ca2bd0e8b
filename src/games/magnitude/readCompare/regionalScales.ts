import { getElement } from '../../../utils/arrays';
import { sampleIndex } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { createDecimalAnswer, createMistake } from '../answers';
import { buildShiftChart } from '../charts';
import { shiftDigits } from '../decimals';
import { formatFactor, formatValue } from '../notation';
import { sampleMantissa } from '../parameters';
import { MILLION } from '../scales';
import { sampleSetting, type StoryParameters } from '../settings';
import { buildShiftStep, formatShiftEquation } from '../shifts';
import { describeCount } from './countStories';

const REGIONAL_WORDS = [
  { word: 'lakh', exponent: 5 },
  { word: 'crore', exponent: 7 },
  { word: 'milliard', exponent: 9 },
];

export const regionalScalesTemplate: QuestionTemplate<
  StoryParameters & { mantissa: number; wordIndex: number }
> = {
  id: 'regionalScales',
  levels: [2, 3],
  lessonId: 'regionalScales',
  sampleParameters: (context) => ({
    mantissa: sampleMantissa(context),
    wordIndex: sampleIndex(context.randomSource, REGIONAL_WORDS),
    presentation: sampleSetting(context.randomSource),
  }),
  buildContent({ mantissa, wordIndex, presentation }) {
    const { word, exponent } = getElement(REGIONAL_WORDS, wordIndex);
    const value = shiftDigits(mantissa, exponent);
    const countText = `${formatValue(mantissa)} ${word}`;
    const shiftExponent = exponent - MILLION;
    const relation =
      shiftExponent > 0
        ? `1 ${word} = ${formatFactor(shiftExponent)} million`
        : `${formatFactor(-shiftExponent)} ${word} = 1 million`;
    return {
      prompt: `A ${word} is ${formatFactor(exponent)}.\n${describeCount(value, countText, presentation.settingIndex)} Exactly how many millions is that?`,
      answer: createDecimalAnswer(shiftDigits(mantissa, shiftExponent)),
      unit: 'million',
      explanation: `${relation}, so ${formatShiftEquation(mantissa, shiftExponent)}.`,
      steps: [
        `A ${word} has ${exponent} zeros and a million has ${MILLION}, so ${relation}.`,
        buildShiftStep(mantissa, shiftExponent),
      ],
      figure: buildShiftChart(mantissa, [
        { exponent, label: `× 1 ${word}` },
        { exponent: -MILLION, label: '÷ 1 million' },
      ]),
      mistake: createMistake(mantissa, `That takes a ${word} for a million.`),
    };
  },
};
