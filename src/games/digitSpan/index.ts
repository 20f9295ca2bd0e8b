import { NO_BREAK_SPACE } from '../../utils/numberFormat';
import { createRandomSource, sampleInteger } from '../random';
import type { GameDefinition, Question, QuestionContext } from '../types';
import { computeProgression, MAX_MISSES_PER_LENGTH } from './progression';
import { spanScoring } from './scoring';
import { createSpanStimuli } from './stimuli';

const DEFAULT_START_LENGTH = 3;

/** Splits into groups of three, with groups of two in place of a final single digit. */
function splitIntoGroups(digits: string): string[] {
  const groups = [];
  let remainingDigits = digits;
  while (remainingDigits !== '') {
    const groupLength = remainingDigits.length === 4 ? 2 : 3;
    groups.push(remainingDigits.slice(0, groupLength));
    remainingDigits = remainingDigits.slice(groupLength);
  }
  return groups;
}

function explainSequence(digits: string): string {
  const groups = splitIntoGroups(digits).map((group) => [...group].join(NO_BREAK_SPACE));
  return `The digits were ${groups.join(', then ')}.`;
}

function generateSpanQuestion(context: QuestionContext): Question | null {
  const { seed, items, options } = context;
  const progression = computeProgression(options.startLength ?? DEFAULT_START_LENGTH, items);
  if (!progression) return null;

  const { length, missCount, longestSpan } = progression;
  const randomSource = createRandomSource(seed, 'digits', items.length);
  const digits = Array.from({ length }, () => sampleInteger(randomSource, 0, 9)).join('');
  return {
    type: 'span',
    templateId: 'forwardSpan',
    stimuli: createSpanStimuli(digits, context, randomSource),
    prompt: `Enter the ${length} digits in the order you saw them.`,
    answer: { kind: 'digits', value: digits },
    explanation: explainSequence(digits),
    statusNotes: [
      `Longest so far: ${longestSpan}`,
      `Misses at this length: ${missCount} of ${MAX_MISSES_PER_LENGTH}`,
    ],
  };
}

export const digitSpanGame: GameDefinition = {
  generatorVersion: 1,
  optionFields: [
    {
      kind: 'select',
      key: 'startLength',
      label: 'Start length',
      defaultValue: DEFAULT_START_LENGTH,
      choices: [3, 4, 5].map((length) => ({
        value: length,
        label: String(length),
        summary: `Start length ${length}`,
      })),
    },
  ],
  questionTypes: [],
  generateQuestion: generateSpanQuestion,
  scoring: spanScoring,
};
