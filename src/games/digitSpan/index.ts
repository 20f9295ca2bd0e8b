import { createRandomSource } from '../random';
import { buildSignature } from '../templates';
import type { GameDefinition, Question, QuestionContext } from '../types';
import { explainSequence } from './feedbackText';
import { computeProgression, DEFAULT_START_LENGTH, getStartLength } from './progression';
import { spanScoring } from './scoring';
import { sampleSequence } from './sequence';
import { createSpanStimuli } from './stimuli';

const TEMPLATE_ID = 'forwardSpan';

function generateSpanQuestion(context: QuestionContext): Question | null {
  const { seed, items, options } = context;
  const { length, isOver } = computeProgression(getStartLength(options), items);
  if (isOver) return null;

  const randomSource = createRandomSource(seed, 'digits', items.length);
  const digits = sampleSequence(randomSource, length);
  return {
    type: 'span',
    templateId: TEMPLATE_ID,
    signature: buildSignature(TEMPLATE_ID, { digits }),
    stimuli: createSpanStimuli(digits, context, randomSource),
    prompt: `Enter the ${length} digits in the order you saw them.`,
    answer: { kind: 'digits', value: digits },
    explanation: explainSequence(digits),
  };
}

export const digitSpanGame: GameDefinition = {
  generatorVersion: 2,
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
