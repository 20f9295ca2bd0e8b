import { getElement } from '../../../utils/arrays';
import { createItems } from '../../figures/itemArray';
import { sampleIndex, sampleInteger } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { countCombinations } from '../counting';
import { formatCombination, formatCombinationEquation } from '../notation';
import { buildCountContent } from './content';

const SETTINGS = [
  { noun: 'team', required: 'adult', others: 'children' },
  { noun: 'crew', required: 'doctor', others: 'nurses' },
  { noun: 'panel', required: 'teacher', others: 'parents' },
];
const MAX_PERSON_COUNT = 10;

export const teamAtLeastOneTemplate: QuestionTemplate<{
  teamSize: number;
  requiredCount: number;
  otherCount: number;
  presentation: { settingIndex: number };
}> = {
  id: 'teamAtLeastOne',
  levels: [3, 4],
  lessonId: 'groupsWithRules',
  sampleParameters({ randomSource, level }) {
    const teamSize = level === 3 ? 2 : 3;
    const otherCount = sampleInteger(randomSource, teamSize + 1, 7);
    return {
      teamSize,
      requiredCount: sampleInteger(randomSource, 2, MAX_PERSON_COUNT - otherCount),
      otherCount,
      presentation: { settingIndex: sampleIndex(randomSource, SETTINGS) },
    };
  },
  buildContent({ teamSize, requiredCount, otherCount, presentation }) {
    const { noun, required, others } = getElement(SETTINGS, presentation.settingIndex);
    const personCount = requiredCount + otherCount;
    const teamCount = countCombinations(personCount, teamSize);
    const excludedCount = countCombinations(otherCount, teamSize);
    const count = teamCount - excludedCount;
    const subtraction = `${teamCount} − ${excludedCount} = ${count}`;
    return buildCountContent({
      prompt: `How many ${noun}s of ${teamSize} from ${requiredCount} ${required}s and ${otherCount} ${others} include at least one ${required}? Order does not matter.`,
      count,
      explanation: `Count every ${noun}, then take away those with only ${others}: ${subtraction}.`,
      steps: [
        `All ${noun}s from ${personCount} people: ${formatCombinationEquation(personCount, teamSize)}.`,
        `Only ${others}: ${formatCombinationEquation(otherCount, teamSize)}.`,
        `Take those away: ${subtraction}.`,
      ],
      figure: {
        kind: 'itemArray',
        description: `Of ${teamCount} possible ${noun}s, ${excludedCount} have only ${others} and ${count} count.`,
        shape: 'square',
        columnCount: teamCount > 60 ? 15 : 10,
        groups: [
          {
            title: `All ${teamCount} ${noun}s`,
            items: [...createItems(count, 'marked'), ...createItems(excludedCount, 'unmarked')],
          },
        ],
        caption: `${excludedCount} have only ${others}. The other ${count} count.`,
      },
      supportFormula: `${formatCombination(personCount, teamSize)} − ${formatCombination(otherCount, teamSize)}`,
      mistake: {
        count: requiredCount * countCombinations(personCount - 1, teamSize - 1),
        message: `Picking one ${required} first counts a ${noun} with two ${required}s twice.`,
      },
    });
  },
};
