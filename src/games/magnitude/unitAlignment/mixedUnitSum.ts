import { getElement } from '../../../utils/arrays';
import { sampleIndex } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { createDecimalAnswer, createMistake } from '../answers';
import { buildChart, createRow } from '../charts';
import { shiftDigits } from '../decimals';
import { formatQuantity, formatValue } from '../notation';
import { sampleDigit, sampleMantissa } from '../parameters';
import {
  describeConversion,
  KILOGRAM_TO_GRAM,
  KILOMETRE_TO_METRE,
  LITRE_TO_MILLILITRE,
  METRE_TO_CENTIMETRE,
  type UnitPair,
} from '../units';
import type { ConversionParameters } from './conversions';

interface SumSetting extends UnitPair {
  dimension: string;
  describe(large: string, small: string): string;
}

const SUMS: readonly SumSetting[] = [
  {
    ...KILOMETRE_TO_METRE,
    dimension: 'distance',
    describe: (large, small) => `You cycle ${large}, then walk ${small}.`,
  },
  {
    ...METRE_TO_CENTIMETRE,
    dimension: 'length',
    describe: (large, small) => `A fence is ${large} long, and you add ${small} to the end.`,
  },
  {
    ...KILOGRAM_TO_GRAM,
    dimension: 'weight',
    describe: (large, small) => `A parcel weighs ${large}, and wrapping adds ${small}.`,
  },
  {
    ...LITRE_TO_MILLILITRE,
    dimension: 'volume',
    describe: (large, small) => `You mix ${large} of water with ${small} of plant food.`,
  },
];

export const mixedUnitSumTemplate: QuestionTemplate<
  ConversionParameters & { smallAmount: number }
> = {
  id: 'mixedUnitSum',
  levels: [2, 3],
  lessonId: 'metricUnits',
  sampleParameters: (context) => ({
    largeAmount: sampleMantissa(context),
    smallAmount: 10 * sampleDigit(context.randomSource),
    unitIndex: sampleIndex(context.randomSource, SUMS),
  }),
  buildContent({ largeAmount, smallAmount, unitIndex }) {
    const setting = getElement(SUMS, unitIndex);
    const { largeUnit, smallUnit, exponent } = setting;
    const alignedAmount = shiftDigits(largeAmount, exponent);
    const sum = alignedAmount + smallAmount;
    const largeText = formatQuantity(largeAmount, largeUnit);
    const smallText = formatQuantity(smallAmount, smallUnit);
    const sumText = formatQuantity(sum, smallUnit);
    const conversion = describeConversion(setting, largeAmount);
    const addition = `${formatValue(alignedAmount)} + ${smallAmount} = ${formatValue(sum)}`;
    const rows = [
      createRow(alignedAmount, { label: largeText }),
      createRow(smallAmount, { label: `+ ${smallText}` }),
      createRow(sum, { label: `= ${sumText}`, isEmphasized: true }),
    ];
    return {
      prompt: `${setting.describe(largeText, smallText)} What is the total ${setting.dimension}, in ${smallUnit}?`,
      answer: createDecimalAnswer(sum),
      unit: smallUnit,
      explanation: `${conversion}, and ${addition}.`,
      steps: [`${describeConversion(setting)}, so ${conversion}.`, `Add: ${addition}.`],
      figure: {
        ...buildChart(rows, `${largeText} and ${smallText} lined up, making ${sumText}`),
        groups: [
          { label: largeUnit, maxExponent: exponent + 1, minExponent: exponent },
          { label: smallUnit, maxExponent: exponent - 1, minExponent: 0 },
        ],
      },
      mistake: createMistake(
        largeAmount + smallAmount,
        `That adds ${largeUnit} to ${smallUnit} without converting.`,
      ),
    };
  },
};
