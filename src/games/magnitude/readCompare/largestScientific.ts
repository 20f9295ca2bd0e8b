import { getElement } from '../../../utils/arrays';
import { sampleInteger, shuffleElements } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { getLeadingExponent } from '../decimals';
import { formatAsScientific } from '../notation';
import { buildLargestContent, sampleCloseValues } from './ordering';

// These are 2 apart, so the order of the written exponents is independent of the values.
const EXPONENT_OFFSETS = [-2, 0, 2];

/** `offsets` has the amount by which each written exponent exceeds that of the normal form. */
export const largestScientificTemplate: QuestionTemplate<{
  values: number[];
  presentation: { offsets: number[] };
}> = {
  id: 'largestScientific',
  levels: [3, 4],
  lessonId: 'normalForm',
  sampleParameters({ randomSource, level }) {
    const exponent =
      level === 3 ? sampleInteger(randomSource, 5, 10) : sampleInteger(randomSource, -4, -3);
    return {
      values: sampleCloseValues(randomSource, exponent, 2),
      presentation: { offsets: shuffleElements(randomSource, EXPONENT_OFFSETS) },
    };
  },
  buildContent({ values, presentation: { offsets } }) {
    const texts = values.map((value, index) =>
      formatAsScientific(value, getLeadingExponent(value) + getElement(offsets, index)),
    );
    const maxExponentIndex = offsets.indexOf(Math.max(...offsets));
    return {
      ...buildLargestContent(values, texts, {
        formName: 'normal form',
        formatCommon: formatAsScientific,
      }),
      mistake: {
        value: getElement(texts, maxExponentIndex),
        message: `That has the highest exponent, but it is only ${formatAsScientific(getElement(values, maxExponentIndex))}.`,
      },
    };
  },
};
