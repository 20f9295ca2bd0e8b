import type { QuestionType } from '../../templates';
import { changeReportScaleTemplate } from './changeReportScale';
import { mixedUnitSumTemplate } from './mixedUnitSum';
import { portionCountTemplate } from './portionCount';
import { readReportScaleTemplate } from './readReportScale';
import { reportDifferenceTemplate } from './reportDifference';
import { reportPerPersonTemplate } from './reportPerPerson';
import { reportTotalTemplate } from './reportTotal';
import { squaredUnitTemplate } from './squaredUnit';
import { tankVolumeTemplate } from './tankVolume';
import { toLargerUnitTemplate } from './toLargerUnit';
import { toSmallerUnitTemplate } from './toSmallerUnit';

export const UNIT_ALIGNMENT_TYPE: QuestionType = {
  id: 'unitAlignment',
  label: 'Units and scales',
  templates: [
    toSmallerUnitTemplate,
    toLargerUnitTemplate,
    readReportScaleTemplate,
    mixedUnitSumTemplate,
    changeReportScaleTemplate,
    portionCountTemplate,
    reportTotalTemplate,
    reportDifferenceTemplate,
    squaredUnitTemplate,
    tankVolumeTemplate,
    reportPerPersonTemplate,
  ],
};
