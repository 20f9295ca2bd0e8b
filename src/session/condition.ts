import * as v from 'valibot';

import { GAME_IDS, LEVELS, type GameId } from '../constants/games';
import { GAME_DEFINITIONS } from '../games/definitions';
import { getDefaultOptions } from '../games/options';
import type { Condition, GameOptions, OptionField, PracticeOptions } from '../games/types';

/** A game's `optionFields` define its options; `hasOfferedOptions` checks their values. */
export const conditionSchema = v.object({
  gameId: v.picklist(GAME_IDS),
  level: v.picklist(LEVELS),
  options: v.custom<GameOptions>((options) => typeof options === 'object' && options !== null),
});

const conditionJsonSchema = v.pipe(v.string(), v.parseJson(), conditionSchema);

export function getDefaultCondition(gameId: GameId): Condition {
  return { gameId, level: 1, options: getDefaultOptions(GAME_DEFINITIONS[gameId].optionFields) };
}

/** Keeps only the game's own options, sorted by key; drops a session's seed and other fields. */
export function extractCondition({ gameId, level, options }: Condition): Condition {
  const optionKeys = GAME_DEFINITIONS[gameId].optionFields.map((field) => field.key).sort();
  return {
    gameId,
    level,
    options: Object.fromEntries(optionKeys.map((key) => [key, options[key]])),
  };
}

/** The canonical sorted JSON of game, level and options. */
export function buildConditionKey(condition: Condition): string {
  return JSON.stringify(extractCondition(condition));
}

/** `conditionKey` must come from `buildConditionKey`; stored keys are validated on read. */
export function parseConditionKey(conditionKey: string): Condition {
  return JSON.parse(conditionKey) as Condition;
}

function isOffered(field: OptionField, options: GameOptions): boolean {
  return field.kind === 'switch'
    ? typeof options[field.key] === 'boolean'
    : field.choices.some(({ value }) => value === options[field.key]);
}

/** True if Setup offers the value of each option. A generator may throw or hang on any other. */
export function hasOfferedOptions({ gameId, options }: Condition): boolean {
  return GAME_DEFINITIONS[gameId].optionFields.every((field) => isOffered(field, options));
}

/** The default of each option whose value Setup does not offer. */
export function getReplacementOptions({ gameId, options }: Condition): GameOptions {
  const { optionFields } = GAME_DEFINITIONS[gameId];
  return getDefaultOptions(optionFields.filter((field) => !isOffered(field, options)));
}

/** Null for Unlimited and for Digit Span. */
export function getQuestionCount(options: GameOptions & PracticeOptions): number | null {
  return options.practiceTargets?.length ?? options.questionCount ?? null;
}

export function isConditionKey(text: string): boolean {
  const { success, output } = v.safeParse(conditionJsonSchema, text);
  return success && hasOfferedOptions(output) && buildConditionKey(output) === text;
}

function describeOption(field: OptionField, options: GameOptions): string | undefined {
  const value = options[field.key];
  if (field.kind === 'switch') return value ? field.summary : undefined;
  return field.choices.find((choice) => choice.value === value)?.summary;
}

/** Gives `L2 · 20 questions · Fraction · Support on`. */
export function describeCondition({ gameId, level, options }: Condition): string {
  const summaries = GAME_DEFINITIONS[gameId].optionFields.flatMap(
    (field) => describeOption(field, options) ?? [],
  );
  return [`L${level}`, ...summaries].join(' · ');
}
