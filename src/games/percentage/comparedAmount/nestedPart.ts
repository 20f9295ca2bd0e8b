import type { QuestionTemplate } from '../../templates';
import { computePart } from '../amounts';
import { buildNestedFigure, NESTED_GROUPS, sampleNestedParameters } from '../nestedGroups';
import type { TwoRateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting } from '../settings';
import { describePart } from '../steps/partSteps';

export const nestedPartTemplate: QuestionTemplate<TwoRateParameters> = {
  id: 'nestedPart',
  levels: [3],
  lessonId: 'successiveChanges',
  sampleParameters: sampleNestedParameters,
  buildContent(parameters) {
    const { names, describeRates, partQuestion } = getSetting(NESTED_GROUPS, parameters);
    const { firstRate, secondRate, base } = parameters;
    const subgroupSize = computePart(firstRate, base);
    const result = computePart(secondRate, subgroupSize);
    return createIntegerContent({
      prompt: `${describeRates(parameters)} There are ${base} ${names[0].toLowerCase()}. ${partQuestion}`,
      answer: result,
      explanation: `${firstRate}% of ${base} is ${subgroupSize}, and ${secondRate}% of ${subgroupSize} is ${result}.`,
      steps: [describePart(firstRate, base), describePart(secondRate, subgroupSize)],
      figure: buildNestedFigure(parameters, 'result'),
      mistake: {
        value: computePart(secondRate, base),
        message: `That is ${secondRate}% of all ${base}, but it applies only to the ${subgroupSize}.`,
      },
    });
  },
};
