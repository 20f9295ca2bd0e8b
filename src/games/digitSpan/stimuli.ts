import { createBlankFrame, createCharacterFrame } from '../frames';
import { sampleElements, type RandomSource } from '../random';
import type { Frame, QuestionContext, Stimulus } from '../types';

const LEAD_IN_MS = 1000;
const BLANK_MS = 250;
const DELAY_MS = 3000;
const DISTRACTOR_COUNT = 4;
// Excludes letters that resemble a digit when seen (B, I, O, S, Z) or heard (A, H).
const DISTRACTOR_LETTERS = [...'CFKMNPRUVWXY'];

function createCumulativeFrames(digits: string, digitDurationMs: number): Frame[] {
  const cellCount = digits.length;
  return [
    { content: { kind: 'digitCells', digits: '', cellCount }, durationMs: LEAD_IN_MS },
    ...[...digits].map((digit, index): Frame => ({
      content: { kind: 'digitCells', digits: digits.slice(0, index + 1), cellCount },
      durationMs: digitDurationMs,
      announcement: digit,
    })),
  ];
}

/** Blanks separate the digits, so that a repeated digit reads as two. */
function createSingleDigitFrames(digits: string, digitDurationMs: number): Frame[] {
  const digitFrames = [...digits].flatMap((digit, index) => {
    const positionText = `Digit ${index + 1} of ${digits.length}`;
    return [
      { ...createBlankFrame(index === 0 ? LEAD_IN_MS : BLANK_MS), positionText },
      { ...createCharacterFrame(digit, digitDurationMs), positionText },
    ];
  });
  return [...digitFrames, createBlankFrame(BLANK_MS)];
}

function createDelayStimulus(): Stimulus {
  return { instruction: 'Keep the digits in mind.', frames: [createBlankFrame(DELAY_MS)] };
}

function createDistractorStimulus(randomSource: RandomSource): Stimulus {
  const letters = sampleElements(randomSource, DISTRACTOR_LETTERS, DISTRACTOR_COUNT);
  return {
    instruction: 'Ignore these letters.',
    frames: letters.map((letter) => createCharacterFrame(letter, DELAY_MS / DISTRACTOR_COUNT)),
  };
}

export function createSpanStimuli(
  digits: string,
  { level, digitDurationMs }: QuestionContext,
  randomSource: RandomSource,
): Stimulus[] {
  const createFrames = level === 1 ? createCumulativeFrames : createSingleDigitFrames;
  const digitStimulus = {
    instruction: `Memorise ${digits.length} digits.`,
    frames: createFrames(digits, digitDurationMs),
  };
  if (level === 3) return [digitStimulus, createDelayStimulus()];
  if (level === 4) return [digitStimulus, createDistractorStimulus(randomSource)];
  return [digitStimulus];
}
