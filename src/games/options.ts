import type { GameOptions, OptionField, QuestionContext } from './types';

/** Null in `counts` is Unlimited. */
export function createQuestionCountField(counts: readonly (number | null)[]): OptionField {
  return {
    kind: 'select',
    key: 'questionCount',
    label: 'Questions',
    defaultValue: 10,
    choices: counts.map((count) =>
      count === null
        ? { value: null, label: 'Unlimited', summary: 'Unlimited' }
        : { value: count, label: String(count), summary: `${count} questions` },
    ),
  };
}

/** The stop rule of a game with a `createQuestionCountField` option. */
export function hasReachedQuestionCount({ questionCount, items }: QuestionContext): boolean {
  return questionCount !== null && items.length >= questionCount;
}

export function getDefaultOptions(optionFields: readonly OptionField[]): GameOptions {
  return Object.fromEntries(optionFields.map((field) => [field.key, field.defaultValue]));
}
