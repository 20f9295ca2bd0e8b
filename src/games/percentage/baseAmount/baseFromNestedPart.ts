import type { QuestionTemplate } from '../../templates';
import { computePart } from '../amounts';
import { buildNestedFigure, NESTED_GROUPS, sampleNestedParameters } from '../nestedGroups';
import type { TwoRateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting } from '../settings';
import { buildBaseSteps, describeTwoReversals } from '../steps/baseSteps';

export const baseFromNestedPartTemplate: QuestionTemplate<TwoRateParameters> = {
  id: 'baseFromNestedPart',
  levels: [3],
  lessonId: 'reverseSequences',
  sampleParameters: sampleNestedParameters,
  buildContent(parameters) {
    const { subgroupNoun, describeRates, baseQuestion } = getSetting(NESTED_GROUPS, parameters);
    const { firstRate, secondRate, base } = parameters;
    const subgroupSize = computePart(firstRate, base);
    const result = computePart(secondRate, subgroupSize);
    return createIntegerContent({
      prompt: `${describeRates(parameters)} That last group is ${result} people. ${baseQuestion}`,
      answer: base,
      explanation: describeTwoReversals([firstRate, secondRate], base),
      steps: [
        ...buildBaseSteps(secondRate, subgroupSize, `Find the ${subgroupNoun}.`),
        ...buildBaseSteps(firstRate, base, 'Now find everyone.'),
      ],
      figure: buildNestedFigure(parameters, 'base'),
      mistake: {
        value: subgroupSize,
        message: `That counts the ${subgroupNoun}, who are only ${firstRate}% of everyone.`,
      },
    });
  },
};
