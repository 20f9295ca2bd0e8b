import { createRange, getElement } from '../../../utils/arrays';
import { formatList } from '../../../utils/listFormat';
import { createItems, type OutcomeState } from '../../figures/itemArray';
import { sampleElement, sampleIndex } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { countRollsWithTotal } from '../counting';
import { NUMBER_PAIR_SETTINGS } from '../settings';
import { buildRankingAnswer, sampleRanking, sampleSortedIntegers } from './ranking';

export const likeliestSumTemplate: QuestionTemplate<{
  sideCount: number;
  totals: readonly number[];
  presentation: { settingIndex: number };
}> = {
  id: 'likeliestSum',
  levels: [2, 3],
  lessonId: 'twoDice',
  sampleParameters({ randomSource, level }) {
    const sideCount = level === 2 ? sampleElement(randomSource, [4, 6, 6]) : 8;
    return {
      sideCount,
      totals: sampleRanking(
        randomSource,
        () => sampleSortedIntegers(randomSource, 2, 2 * sideCount, 3),
        (totals) => totals.map((total) => countRollsWithTotal(sideCount, total)),
      ),
      presentation: { settingIndex: sampleIndex(randomSource, NUMBER_PAIR_SETTINGS) },
    };
  },
  buildContent({ sideCount, totals, presentation }) {
    const setting = getElement(NUMBER_PAIR_SETTINGS, presentation.settingIndex);
    const counts = totals.map((total) => countRollsWithTotal(sideCount, total));
    const answer = buildRankingAnswer(totals.map(String), counts);
    const middleTotal = sideCount + 1;
    const countsText = `${formatList(totals, 'and')} can be made in ${formatList(counts, 'and')} ways`;

    function getState(total: number): OutcomeState {
      if (String(total) === answer.value) return 'marked';
      return totals.includes(total) ? 'secondary' : 'unmarked';
    }

    return {
      prompt: `${setting.describePicks(sideCount)} Which of these totals is most likely: ${formatList(totals, 'or')}?`,
      answer,
      explanation: `The nearer a total is to ${middleTotal}, the more ways make it: ${answer.value} has ${Math.max(...counts)} of the ${sideCount ** 2}.`,
      steps: [
        `The middle total is 1 + ${sideCount} = ${middleTotal}, with ${sideCount} ways.`,
        `Each step from ${middleTotal} loses one, so ${countsText}.`,
        `A total of ${answer.value} has the most ways.`,
      ],
      figure: {
        kind: 'itemArray',
        description: `The ways to make each total peak at ${middleTotal}, and ${countsText}.`,
        shape: 'square',
        arrangement: 'columns',
        groups: createRange(2, 2 * sideCount).map((total) => ({
          title: String(total),
          items: createItems(countRollsWithTotal(sideCount, total), getState(total)),
          note: totals.includes(total) ? String(countRollsWithTotal(sideCount, total)) : undefined,
          isEmphasized: getState(total) === 'marked',
        })),
        caption: 'Each block is one way to make that total.',
      },
      mistake: {
        value: String(Math.max(...totals)),
        message: 'That is the largest total, not the one with the most ways.',
      },
    };
  },
};
