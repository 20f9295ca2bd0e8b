import { getElement } from '../../../utils/arrays';
import { sampleElement, sampleInteger } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { createDecimalAnswer, createMistake } from '../answers';
import { buildChart, createRow, createShiftedRow } from '../charts';
import { shiftDigits } from '../decimals';
import { formatQuantity, formatValue } from '../notation';
import { sampleSetting, type SettingVariants, type StoryParameters } from '../settings';
import { formatShiftEquation } from '../shifts';
import { describeConversion, METRE_TO_CENTIMETRE } from '../units';

const CUBIC_CM_PER_LITRE_EXPONENT = 3;
const LENGTHS_IN_METRES = [1.1, 1.2, 1.5, 2, 3];
const SUBJECTS: SettingVariants<string> = ['tank', 'trough', 'planter'];

interface TankParameters extends StoryParameters {
  lengthMetres: number;
  widthCm: number;
  depthCm: number;
}

export const tankVolumeTemplate: QuestionTemplate<TankParameters> = {
  id: 'tankVolume',
  levels: [4],
  lessonId: 'areaAndVolume',
  sampleParameters: ({ randomSource }) => ({
    lengthMetres: sampleElement(randomSource, LENGTHS_IN_METRES),
    widthCm: sampleInteger(randomSource, 30, 60, 10),
    depthCm: sampleElement(randomSource, [20, 30, 50]),
    presentation: sampleSetting(randomSource),
  }),
  buildContent({ lengthMetres, widthCm, depthCm, presentation }) {
    const lengthCm = shiftDigits(lengthMetres, METRE_TO_CENTIMETRE.exponent);
    const endArea = widthCm * depthCm;
    const volume = lengthCm * endArea;
    const litres = shiftDigits(volume, -CUBIC_CM_PER_LITRE_EXPONENT);
    const sides = [
      formatQuantity(lengthMetres, 'm'),
      formatQuantity(widthCm, 'cm'),
      formatQuantity(depthCm, 'cm'),
    ];
    const hint = describeConversion({
      largeUnit: 'L',
      smallUnit: 'cm³',
      exponent: CUBIC_CM_PER_LITRE_EXPONENT,
    });
    const volumeText = formatQuantity(volume, 'cm³');
    const rows = [
      createRow(lengthCm, { label: `${formatQuantity(lengthMetres, 'm')} in cm` }),
      createRow(volume, { label: `× ${widthCm} × ${depthCm}`, isEmphasized: true }),
      createShiftedRow(volume, -CUBIC_CM_PER_LITRE_EXPONENT, 'cm³ to L'),
    ];
    return {
      prompt: `${hint}.\nA rectangular ${getElement(SUBJECTS, presentation.settingIndex)} measures ${sides.join(' by ')} inside. How much does it hold, in L?`,
      answer: createDecimalAnswer(litres),
      unit: 'L',
      explanation: `In cm, ${lengthCm} × ${widthCm} × ${depthCm} = ${volumeText}, which is ${formatQuantity(litres, 'L')}.`,
      steps: [
        `Use one unit: ${describeConversion(METRE_TO_CENTIMETRE, lengthMetres)}.`,
        `One end covers ${widthCm} × ${depthCm} = ${formatQuantity(endArea, 'cm²')}.`,
        `The box holds ${lengthCm} × ${formatValue(endArea)} = ${volumeText}.`,
        `In litres: ${formatShiftEquation(volume, -CUBIC_CM_PER_LITRE_EXPONENT)}.`,
      ],
      figure: buildChart(
        rows,
        `the length growing to ${volumeText}, which is ${formatQuantity(litres, 'L')}`,
      ),
      mistake: createMistake(
        shiftDigits(litres, -METRE_TO_CENTIMETRE.exponent),
        'That multiplies m by cm without converting.',
      ),
    };
  },
};
