import { useState } from 'react';

import { MATCH_CHOICE, NO_MATCH_CHOICE } from '../../games/nback/constants';
import { formatStepsEarlier } from '../../games/nback/stepsBack';
import type { TrialStep } from '../../games/tutorials/types';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useTapGuard } from '../../hooks/useTapGuard';
import { toSpokenDigits } from '../../utils/speech';
import { DigitTrail } from '../nback/DigitTrail';
import { MatchButtons } from '../nback/MatchButtons';
import { ActionButton } from '../ui/ActionButton';
import { StepLayout, type StepFeedback, type StepViewProps } from './StepLayout';

function buildFeedback({ digits, stepsBack }: TrialStep, choice: string): StepFeedback {
  const digit = digits.at(-1);
  const earlierDigit = digits.at(-1 - stepsBack);
  const correctChoice = digit === earlierDigit ? MATCH_CHOICE : NO_MATCH_CHOICE;
  const isCorrect = choice === correctChoice;
  const reason = `This digit is ${digit}, and the one ${formatStepsEarlier(stepsBack)} was ${earlierDigit}.`;
  return { isCorrect, message: isCorrect ? reason : `${reason} Tap ${correctChoice}.` };
}

export function TrialStepView({ step, onNext }: StepViewProps<TrialStep>) {
  const { digits, stepsBack, isFromMemory } = step;
  const contentWidth = useContentWidth();
  const tapGuard = useTapGuard();
  const [choice, setChoice] = useState<string>();
  const feedback = choice === undefined ? undefined : buildFeedback(step, choice);
  const visibleDigits = isFromMemory && !feedback ? digits.slice(-1) : digits;

  function handleSelect(newChoice: string) {
    // Next can replace the buttons, and a double tap must not press it.
    tapGuard.start();
    setChoice(newChoice);
  }

  const controls =
    digits.length > stepsBack ? (
      <MatchButtons
        selectedChoice={choice}
        isCorrect={feedback?.isCorrect}
        onSelect={handleSelect}
      />
    ) : (
      <ActionButton label="Next" onPress={onNext} />
    );
  return (
    <StepLayout step={step} controls={controls} feedback={feedback} onNext={onNext}>
      <DigitTrail
        digits={visibleDigits.padStart(digits.length, '?')}
        currentIndex={digits.length - 1}
        stepsBack={stepsBack}
        caption="Now"
        description={`Digits, newest last: ${toSpokenDigits(visibleDigits)}`}
        width={contentWidth}
      />
    </StepLayout>
  );
}
