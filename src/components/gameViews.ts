import type { ComponentType } from 'react';

import type { GameId } from '../constants/games';
import type { Item } from '../games/item';
import type { Condition } from '../games/types';
import type { SessionWithItems } from '../session/records';
import { AnswerLines } from './detail/AnswerLines';
import { AlignedDigits } from './digitSpan/AlignedDigits';
import { SpanExample } from './digitSpan/SpanExample';
import { SpanFeedback } from './digitSpan/SpanFeedback';
import { SpanStimulus } from './digitSpan/SpanStimulus';
import { MatchExample } from './nback/MatchExample';
import { SequenceOverview } from './nback/SequenceOverview';
import { TrialStimulus } from './nback/TrialStimulus';
import { FeedbackView } from './play/FeedbackView';
import { TimedStimulus, type TimedStimulusProps } from './play/stimulus/TimedStimulus';
import { FirstLessonExample, PlanningExample } from './setup/QuestionExample';

/** The components that differ between games. */
interface GameViews {
  /** Setup: the example under the rule. */
  Example: ComponentType<{ condition: Condition }>;
  /** Play: the layout around timed frames. */
  TimedStimulus: ComponentType<TimedStimulusProps>;
  /** Play: the feedback phase. */
  Feedback: ComponentType;
  /** Session detail: the given and the correct answer of one item. */
  AnswerComparison: ComponentType<{ item: Item; width: number }>;
  /** Results and Session detail: all answers at once. Replaces the strip and the item panels. */
  AnswerOverview?: ComponentType<{ record: SessionWithItems }>;
}

const DEFAULT_VIEWS = { TimedStimulus, Feedback: FeedbackView, AnswerComparison: AnswerLines };

export const GAME_VIEWS: Record<GameId, GameViews> = {
  digitSpan: {
    Example: SpanExample,
    TimedStimulus: SpanStimulus,
    Feedback: SpanFeedback,
    AnswerComparison: AlignedDigits,
  },
  nback: {
    ...DEFAULT_VIEWS,
    Example: MatchExample,
    TimedStimulus: TrialStimulus,
    AnswerOverview: SequenceOverview,
  },
  percentage: { ...DEFAULT_VIEWS, Example: FirstLessonExample },
  planning: { ...DEFAULT_VIEWS, Example: PlanningExample },
  probability: { ...DEFAULT_VIEWS, Example: FirstLessonExample },
  magnitude: { ...DEFAULT_VIEWS, Example: FirstLessonExample },
};
