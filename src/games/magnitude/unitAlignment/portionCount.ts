import { getElement } from '../../../utils/arrays';
import { sampleElement } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { createDecimalAnswer } from '../answers';
import { shiftDigits } from '../decimals';
import { formatQuantity, formatValue } from '../notation';
import { sampleDigit } from '../parameters';
import { sampleSetting, type SettingVariants, type StoryParameters } from '../settings';
import {
  describeConversion,
  KILOGRAM_TO_GRAM,
  LITRE_TO_MILLILITRE,
  METRE_TO_MILLIMETRE,
  type UnitPair,
} from '../units';
import { createFactorMistake } from './conversions';

const SMALL_UNITS_PER_LARGE = 1000;
const PORTION_SIZES = [20, 25, 40, 50, 125, 200, 250];

const SETTINGS: SettingVariants<
  UnitPair & { noun: string; ask(portion: string, total: string): string }
> = [
  {
    ...KILOGRAM_TO_GRAM,
    noun: 'packets',
    ask: (portion, total) => `How many ${portion} packets can you fill from ${total} of tea?`,
  },
  {
    ...LITRE_TO_MILLILITRE,
    noun: 'bottles',
    ask: (portion, total) => `How many ${portion} bottles can you fill from ${total} of shampoo?`,
  },
  {
    ...METRE_TO_MILLIMETRE,
    noun: 'pieces',
    ask: (portion, total) => `How many ${portion} pieces can you cut from ${total} of wire?`,
  },
];

export const portionCountTemplate: QuestionTemplate<
  StoryParameters & { total: number; portionSize: number }
> = {
  id: 'portionCount',
  levels: [3],
  lessonId: 'metricUnits',
  sampleParameters: ({ randomSource }) => ({
    total: sampleDigit(randomSource),
    portionSize: sampleElement(randomSource, PORTION_SIZES),
    presentation: sampleSetting(randomSource),
  }),
  buildContent({ total, portionSize, presentation }) {
    const setting = getElement(SETTINGS, presentation.settingIndex);
    const countPerUnit = SMALL_UNITS_PER_LARGE / portionSize;
    const count = total * countPerUnit;
    const unitText = formatQuantity(1, setting.largeUnit);
    const totalText = formatQuantity(total, setting.largeUnit);
    const portionText = formatQuantity(portionSize, setting.smallUnit);
    const conclusion = `${totalText} makes ${total} × ${countPerUnit} = ${count}`;
    return {
      prompt: setting.ask(portionText, totalText),
      answer: createDecimalAnswer(count),
      explanation: `${unitText} makes ${countPerUnit} ${setting.noun}, so ${conclusion}.`,
      steps: [
        `${describeConversion(setting)}, which makes ${formatValue(SMALL_UNITS_PER_LARGE)} ÷ ${portionSize} = ${countPerUnit} ${setting.noun}.`,
        `So ${conclusion} ${setting.noun}.`,
      ],
      figure: {
        kind: 'bar',
        description: `A bar of ${total} blocks of ${unitText}, each making ${countPerUnit} ${setting.noun}, shows ${count} in all.`,
        bars: [
          {
            segments: [
              {
                value: total,
                variant: 'solid',
                blockCount: total,
                blockLabel: String(countPerUnit),
              },
            ],
            brackets: [
              {
                side: 'above',
                start: 0,
                end: 1,
                label: `${unitText} is ${countPerUnit} × ${portionText}`,
              },
              { side: 'below', start: 0, end: total, label: conclusion, isEmphasized: true },
            ],
          },
        ],
      },
      mistake: createFactorMistake(
        setting,
        (exponent) => shiftDigits(total, exponent) / portionSize,
      ),
    };
  },
};
