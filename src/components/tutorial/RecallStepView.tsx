import { useState } from 'react';

import { describeRecallError, explainSequence } from '../../games/digitSpan/feedbackText';
import type { RecallStep } from '../../games/tutorials/types';
import { toSpokenDigits } from '../../utils/speech';
import { DigitCells } from '../digitSpan/DigitCells';
import { DigitKeys } from '../play/question/DigitKeys';
import { ActionButton } from '../ui/ActionButton';
import { StepLayout, type StepFeedback, type StepViewProps } from './StepLayout';

function buildFeedback(digits: string, input: string): StepFeedback {
  if (input === digits) return { isCorrect: true, message: explainSequence(digits) };
  const sentences = [
    describeRecallError(digits, input),
    `Try again with ${toSpokenDigits(digits)}.`,
  ];
  return { isCorrect: false, message: sentences.filter(Boolean).join(' ') };
}

export function RecallStepView({ step, onNext }: StepViewProps<RecallStep>) {
  const { digits } = step;
  const [input, setInput] = useState('');
  const [feedback, setFeedback] = useState<StepFeedback>();

  function handleKeyPress(key: string) {
    setFeedback(undefined);
    setInput((text) =>
      key === 'backspace' ? text.slice(0, -1) : (text + key).slice(0, digits.length),
    );
  }

  function handleSubmit() {
    setFeedback(buildFeedback(digits, input));
    if (input !== digits) setInput('');
  }

  const controls = (
    <>
      <DigitKeys cornerKey={null} onKeyPress={handleKeyPress} />
      <ActionButton label="Submit" disabled={input === ''} onPress={handleSubmit} />
    </>
  );
  return (
    <StepLayout step={step} controls={controls} feedback={feedback} onNext={onNext}>
      <DigitCells digits={input} cellCount={digits.length} isEditable />
    </StepLayout>
  );
}
