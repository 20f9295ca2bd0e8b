import type { GameId } from '../constants/games';
import type { Item } from '../games/item';
import type { Condition, GameOptions, PracticeTarget, ScoreTotals } from '../games/types';

export const SESSION_STATUSES = ['inProgress', 'paused', 'completed', 'abandoned'] as const;
type SessionStatus = (typeof SESSION_STATUSES)[number];

/** Only `standard` sessions count toward bests, trends, level suggestions and play counts. */
export const SESSION_MODES = ['standard', 'replay', 'practice'] as const;
export type SessionMode = (typeof SESSION_MODES)[number];

/** The added fields reproduce the questions and are not part of `conditionKey`. */
export interface SessionOptions extends GameOptions {
  seed: number;
  generatorVersion: number;
  digitSpeedSec: number;
  practiceTargets?: readonly PracticeTarget[];
}

export interface TypeTotals {
  answered: number;
  correct: number;
  totalResponseMs: number;
}

export interface Session extends Condition, ScoreTotals {
  id: string;
  conditionKey: string;
  options: SessionOptions;
  mode: SessionMode;
  status: SessionStatus;
  startedAt: string;
  endedAt: string | null;
  /** Null for Unlimited and for Digit Span. */
  questionCount: number | null;
  /** True once the game's stop rule is met. */
  isFullSet: boolean;
  durationMs: number;
  pausedMs: number;
  totalsByType: Record<string, TypeTotals>;
}

export interface FinishedSession extends Session {
  status: 'completed' | 'abandoned';
  endedAt: string;
}

export interface SessionWithItems<SessionType extends Session = Session> {
  session: SessionType;
  items: readonly Item[];
}

export interface Best {
  conditionKey: string;
  gameId: GameId;
  bestScore: number;
  /** From 0 to 1. */
  bestAccuracy: number;
  answered: number;
  sessionId: string;
  achievedAt: string;
}

export interface RecentResult extends ScoreTotals {
  isFullSession: boolean;
}

/** What Home and Setup need of a condition's history, so that launch reads no sessions. */
export interface ConditionSummary {
  /** Standard sessions only. */
  sessionCount: number;
  /** The latest standard session's `endedAt`; null if there is none. */
  lastStandardAt: string | null;
  /** The latest `endedAt` in any mode. */
  lastPlayedAt: string;
  /** The latest three standard sessions, newest first. */
  recentResults: readonly RecentResult[];
}

/** Keyed by `conditionKey`. */
export type BestsByCondition = Readonly<Record<string, Best>>;
export type ConditionSummaries = Readonly<Record<string, ConditionSummary>>;
