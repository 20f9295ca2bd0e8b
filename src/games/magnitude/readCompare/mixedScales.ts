import type { TemplateContext } from '../../legacyTemplates';
import type { QuestionContent } from '../../types';
import { createDecimalAnswer, createMistake } from '../answers';
import { shiftPoint } from '../decimals';
import { formatScaled, formatValue } from '../notation';
import { sampleDigit, sampleMantissaAbove } from '../parameters';
import { SCALE_EXPONENT_STEP, sampleScalePair } from '../scales';

export function generateScaleDifferenceQuestion(context: TemplateContext): QuestionContent {
  const { higherScale, lowerScale, exponentGap } = sampleScalePair(context, SCALE_EXPONENT_STEP);
  const subtrahend = 10 * sampleDigit(context.randomSource);
  const subtrahendInHigherScale = shiftPoint(subtrahend, -exponentGap);
  const minuend = sampleMantissaAbove(context, subtrahendInHigherScale);
  const alignedMinuend = shiftPoint(minuend, exponentGap);
  const difference = alignedMinuend.sub(subtrahend);
  const minuendText = formatScaled(minuend, higherScale);
  const subtrahendText = formatScaled(subtrahend, lowerScale);
  return {
    prompt: `What is ${minuendText} − ${subtrahendText}, in ${lowerScale.word}s?`,
    answer: createDecimalAnswer(difference),
    unit: lowerScale.word,
    explanation: `${minuendText} = ${formatScaled(alignedMinuend, lowerScale)}, and ${formatValue(alignedMinuend)} − ${subtrahend} = ${formatValue(difference)}.`,
    mistake: createMistake(
      alignedMinuend.sub(10 * subtrahend),
      `That takes off ${formatScaled(subtrahendInHigherScale.mul(10), higherScale)}, but ${subtrahendText} is ${formatScaled(subtrahendInHigherScale, higherScale)}.`,
    ),
  };
}

export function generateScaleRatioQuestion(context: TemplateContext): QuestionContent {
  const { higherScale, lowerScale, exponentGap } = sampleScalePair(
    context,
    2 * SCALE_EXPONENT_STEP,
  );
  const divisorDigit = sampleDigit(context.randomSource);
  const divisor = 10 * divisorDigit;
  const dividend = shiftPoint(divisorDigit * sampleDigit(context.randomSource), -1);
  const alignedDividend = shiftPoint(dividend, exponentGap);
  const ratio = alignedDividend.div(divisor);
  const dividendText = formatScaled(dividend, higherScale);
  return {
    prompt: `${dividendText} is how many times as large as ${formatScaled(divisor, lowerScale)}?`,
    answer: createDecimalAnswer(ratio),
    explanation: `${dividendText} = ${formatScaled(alignedDividend, lowerScale)}, and ${formatValue(alignedDividend)} ÷ ${divisor} = ${formatValue(ratio)}.`,
    mistake: createMistake(
      dividend.div(divisor),
      `That ignores the words ${higherScale.word} and ${lowerScale.word}.`,
    ),
  };
}
