import { getElement } from '../../../utils/arrays';
import type { QuestionTemplate, TemplateContext } from '../../templates';
import { computeComplement, toChance } from '../chances';
import { formatFractionPower, formatProportion } from '../notation';
import { sampleReducedProportion, type Proportion } from '../parameters';
import { TRIAL_SETTINGS } from '../settings';
import { buildTrialBranches, SUCCESS_INDEX } from '../trees';
import { capitalizeText, describeTrials } from '../wording';
import {
  buildChanceContent,
  sampleChanceParameters,
  type ChanceParameters,
  type Chances,
} from './chanceContent';

interface Numbers {
  trialCount: number;
  success: Proportion;
}

function computeChances({ trialCount, success: { count, totalCount } }: Numbers): Chances {
  const pathCount = totalCount ** trialCount;
  return {
    correct: { count: pathCount - (totalCount - count) ** trialCount, totalCount: pathCount },
    mistaken: { count: trialCount * count, totalCount },
  };
}

function sampleNumbers({ randomSource, level }: TemplateContext): Numbers {
  return level === 3
    ? { trialCount: 2, success: sampleReducedProportion(randomSource, [3, 4, 5, 6, 7, 8, 10]) }
    : { trialCount: 3, success: sampleReducedProportion(randomSource, [2, 3, 4, 5, 6]) };
}

export const atLeastOneTemplate: QuestionTemplate<ChanceParameters<Numbers>> = {
  id: 'atLeastOne',
  levels: [3, 4],
  lessonId: 'atLeastOne',
  sampleParameters: (context) =>
    sampleChanceParameters(context, TRIAL_SETTINGS, computeChances, () => sampleNumbers(context)),
  buildContent({ presentation, ...numbers }) {
    const { trialCount, success } = numbers;
    const setting = getElement(TRIAL_SETTINGS, presentation.settingIndex);
    const chances = computeChances(numbers);
    const failureChance = computeComplement(toChance(success));
    const failureText = failureChance.toFraction();
    const noneText = failureChance.pow(trialCount).toFraction();
    const allFail = `${trialCount === 2 ? 'both' : `all ${trialCount}`} ${setting.pluralFailureVerb}`;
    const subtraction = `1 − ${noneText} = ${formatProportion(chances.correct)}`;
    return buildChanceContent(chances, presentation.format, {
      prompt: `${describeTrials(setting, trialCount, toChance(success))} What is the chance at least one ${setting.successVerb}?`,
      explanation: `Take away the chance that ${allFail}: 1 − ${formatFractionPower(failureChance, trialCount)} = ${formatProportion(chances.correct)}.`,
      steps: [
        `One ${setting.noun} ${setting.failureVerb} with chance 1 − ${formatProportion(success)} = ${failureText}.`,
        `${capitalizeText(allFail)}: ${new Array<string>(trialCount).fill(failureText).join(' × ')} = ${noneText}.`,
        `Otherwise at least one ${setting.successVerb}: ${subtraction}.`,
      ],
      figure: {
        kind: 'tree',
        branches: buildTrialBranches(setting, success, {
          isLeaf: (path) => path.includes(SUCCESS_INDEX) || path.length === trialCount,
          isMarked: (path) => path.includes(SUCCESS_INDEX),
        }),
        caption: `Every path but the last: ${subtraction}`,
        description: `A tree of ${trialCount} ${setting.pluralNoun}, with every path marked except the one where ${allFail}, which has chance ${noneText}.`,
      },
      mistakeMessage: `That adds the chances, which overcounts the times when more than one ${setting.successVerb}.`,
    });
  },
};
