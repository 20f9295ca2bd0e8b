import { useState } from 'react';

import type { ChoiceStep } from '../../games/tutorials/types';
import { ChoiceButtons } from '../play/question/ChoiceButtons';
import { StepLayout, type StepFeedback, type StepViewProps } from './StepLayout';

export function ChoiceStepView({ step, onNext }: StepViewProps<ChoiceStep>) {
  const { correctChoice, messageByChoice } = step;
  const [feedback, setFeedback] = useState<StepFeedback>();

  function handleSelect(choice: string) {
    setFeedback({ isCorrect: choice === correctChoice, message: messageByChoice[choice] ?? '' });
  }

  const controls = <ChoiceButtons choices={Object.keys(messageByChoice)} onSelect={handleSelect} />;
  return <StepLayout step={step} controls={controls} feedback={feedback} onNext={onNext} />;
}
