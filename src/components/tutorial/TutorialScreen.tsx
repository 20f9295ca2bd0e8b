import { useState } from 'react';
import { View } from 'react-native';

import { GAME_METADATA } from '../../constants/games';
import type { Tutorial, TutorialStep } from '../../games/tutorials/types';
import type { Condition } from '../../games/types';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { describeCondition } from '../../session/condition';
import { FrameView } from '../play/stimulus/FrameView';
import { ActionButton } from '../ui/ActionButton';
import { BackHeader } from '../ui/BackHeader';
import { EmptyState } from '../ui/EmptyState';
import { GAME_ICONS } from '../ui/gameIcons';
import { layoutStyles } from '../ui/layoutStyles';
import { ProgressBar } from '../ui/ProgressBar';
import { ScreenFrame } from '../ui/ScreenFrame';
import { ChoiceStepView } from './ChoiceStepView';
import { RecallStepView } from './RecallStepView';
import { StepLayout, type StepViewProps } from './StepLayout';
import { TrialStepView } from './TrialStepView';

function StepView({ step, onNext }: StepViewProps<TutorialStep>) {
  switch (step.kind) {
    case 'study':
      return (
        <StepLayout step={step} controls={<ActionButton label="Ready" onPress={onNext} />}>
          <FrameView content={step.content} />
        </StepLayout>
      );
    case 'recall':
      return <RecallStepView step={step} onNext={onNext} />;
    case 'trial':
      return <TrialStepView step={step} onNext={onNext} />;
    case 'choice':
      return <ChoiceStepView step={step} onNext={onNext} />;
  }
}

interface TutorialScreenProps {
  tutorial: Tutorial;
  /** The condition that Start plays. */
  condition: Condition;
  onClose(): void;
  onStart(): void;
}

export function TutorialScreen({ tutorial, condition, onClose, onStart }: TutorialScreenProps) {
  const { steps, closingNote } = tutorial;
  const { name, levelDescriptions } = GAME_METADATA[condition.gameId];
  const [stepIndex, setStepIndex] = useState(0);
  const step = steps[stepIndex];
  useHardwareBack(onClose);

  const header = (
    <View style={layoutStyles.stack}>
      <BackHeader title={`Try ${name}`} onBack={onClose} />
      <ProgressBar
        label="Progress"
        progress={stepIndex / steps.length}
        valueText={`${stepIndex} of ${steps.length} steps done`}
      />
    </View>
  );
  return (
    <ScreenFrame header={header}>
      {step ? (
        <StepView key={stepIndex} step={step} onNext={() => setStepIndex(stepIndex + 1)} />
      ) : (
        <StepLayout
          step={{ instruction: 'You are ready.', note: closingNote }}
          controls={<ActionButton label="Start" onPress={onStart} />}
        >
          <EmptyState
            icon={GAME_ICONS[condition.gameId]}
            title={describeCondition(condition)}
            message={levelDescriptions[condition.level]}
          />
        </StepLayout>
      )}
    </ScreenFrame>
  );
}
