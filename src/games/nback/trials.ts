import { createRange, getElement } from '../../utils/arrays';
import { createBlankFrame, createCharacterFrame } from '../frames';
import { buildSignature } from '../templates';
import type { Frame, Question, QuestionContext, Stimulus } from '../types';
import { DEFAULT_TRIAL_COUNT, MATCH_CHOICE, NO_MATCH_CHOICE } from './constants';
import { generateTrialDigits } from './sequence';
import { formatStepsEarlier, getStepsBack } from './stepsBack';

const TEMPLATE_ID = 'digitMatch';
const LEAD_IN_MS = 1000;
const DIGIT_MS = 2000;
const BLANK_MS = 500;
const UNSCORED_NOTE = 'Nothing to compare yet.';

/** Keeps the screen transition out of the first digit's display time. */
const LEAD_IN_STIMULUS: Stimulus = {
  instruction: 'Get ready.',
  note: UNSCORED_NOTE,
  frames: [createBlankFrame(LEAD_IN_MS)],
  displayNumber: 1,
};

function createTrialFrames(digit: number, announcementPrefix = ''): Frame[] {
  const digitFrame = createCharacterFrame(String(digit), DIGIT_MS);
  return [
    { ...digitFrame, announcement: `${announcementPrefix}${digit}` },
    createBlankFrame(BLANK_MS),
  ];
}

/** The `stepsBack` trials before `trialIndex`, which take no response. */
function createUnscoredStimuli(
  digits: number[],
  trialIndex: number,
  stepsBack: number,
): Stimulus[] {
  return createRange(trialIndex - stepsBack, trialIndex - 1).map((index) => ({
    instruction: 'Remember this digit.',
    note: UNSCORED_NOTE,
    frames: createTrialFrames(getElement(digits, index), 'Remember '),
    displayNumber: index + 1,
  }));
}

/** One question per scored trial; the first question also shows the unscored trials. */
export function generateTrialQuestion(context: QuestionContext): Question | null {
  const { seed, level, items, options } = context;
  const stepsBack = getStepsBack(options);
  const trialCount = context.questionCount ?? DEFAULT_TRIAL_COUNT;
  const trialIndex = stepsBack + items.length;
  if (trialIndex >= trialCount) return null;

  const digits = generateTrialDigits({ seed, level, stepsBack, trialCount });
  const digit = getElement(digits, trialIndex);
  const earlierDigit = getElement(digits, trialIndex - stepsBack);
  const trialDigits = digits.slice(trialIndex - stepsBack, trialIndex + 1).join('');
  const distanceText = formatStepsEarlier(stepsBack);
  const scoredStimulus = {
    instruction: `Same as ${distanceText}?`,
    note: 'No tap means “No match”.',
    frames: createTrialFrames(digit),
    acceptsAnswer: true,
    displayNumber: trialIndex + 1,
  };
  const restoreStimuli = [...createUnscoredStimuli(digits, trialIndex, stepsBack), scoredStimulus];

  return {
    type: 'trial',
    templateId: TEMPLATE_ID,
    signature: buildSignature(TEMPLATE_ID, { trialDigits }),
    trialDigits,
    stimuli: items.length === 0 ? [LEAD_IN_STIMULUS, ...restoreStimuli] : [scoredStimulus],
    restoreStimuli,
    prompt: `Trial ${trialIndex + 1}: does ${digit} match the digit shown ${distanceText}?`,
    answer: {
      kind: 'choice',
      value: digit === earlierDigit ? MATCH_CHOICE : NO_MATCH_CHOICE,
      choices: [NO_MATCH_CHOICE, MATCH_CHOICE],
    },
    timeoutAnswer: NO_MATCH_CHOICE,
    explanation: `This digit was ${digit}, and the one ${distanceText} was ${earlierDigit}.`,
  };
}
