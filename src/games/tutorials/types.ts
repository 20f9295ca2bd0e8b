import type { FrameContent } from '../types';

export interface StepText {
  /** What to do. */
  instruction: string;
  /** Why, or how. */
  note: string;
}

/** Shows `content` until the player moves on. */
export interface StudyStep extends StepText {
  kind: 'study';
  content: FrameContent;
}

export interface RecallStep extends StepText {
  kind: 'recall';
  digits: string;
}

export interface TrialStep extends StepText {
  kind: 'trial';
  /** Ends with the current digit. Takes a response only if it is longer than `stepsBack`. */
  digits: string;
  stepsBack: number;
  /** Hides the earlier digits until the player responds. */
  isFromMemory: boolean;
}

export interface ChoiceStep extends StepText {
  kind: 'choice';
  correctChoice: string;
  /** The reply to each choice, in display order. */
  messageByChoice: Readonly<Record<string, string>>;
}

export type TutorialStep = StudyStep | RecallStep | TrialStep | ChoiceStep;

/** The untimed, unscored and unsaved steps behind "Try it". */
export interface Tutorial {
  steps: readonly TutorialStep[];
  /** How a session differs from the steps. */
  closingNote: string;
}
