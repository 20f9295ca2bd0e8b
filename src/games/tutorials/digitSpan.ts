import type { Tutorial, TutorialStep } from './types';

function createRoundSteps(digits: string, note: string): TutorialStep[] {
  return [
    {
      kind: 'study',
      instruction: `Memorise these ${digits.length} digits.`,
      note,
      content: { kind: 'digitCells', digits, cellCount: digits.length },
    },
    {
      kind: 'recall',
      instruction: 'Now enter them.',
      note: 'Keep the order, then tap Submit.',
      digits,
    },
  ];
}

export function buildSpanTutorial(): Tutorial {
  return {
    steps: [
      ...createRoundSteps('472', 'Say them to yourself. They are hidden once you tap Ready.'),
      ...createRoundSteps('6193', 'A right answer adds a digit. Two pairs are easier to hold.'),
    ],
    closingNote:
      'In the game, the digits are timed, and there is no Ready button. You can take as long as you like to enter them.',
  };
}
