import type { Level } from '../constants/games';
import { hashText } from '../utils/hash';
import type { RandomSource } from './random';
import type { GameOptions, QuestionContent } from './types';

export interface TemplateContext {
  randomSource: RandomSource;
  level: Level;
  options: GameOptions;
}

export interface TemplateContent extends QuestionContent {
  steps: readonly string[];
}

export interface QuestionTemplate<
  TemplateParameters extends object = object,
  Context extends TemplateContext = TemplateContext,
> {
  /** Stored in items, so it never changes. */
  id: string;
  levels: readonly Level[];
  /** The lesson that teaches this template. Absent in a game without a guide. */
  lessonId?: string;
  /**
   * All of the randomness. The result is JSON data without display text. Whatever does not decide
   * the answer, such as a setting's index or the order of choices, goes under the key `presentation`.
   * The other keys are hashed into the signature, so renaming one needs a new `generatorVersion`.
   */
  sampleParameters(context: Context): TemplateParameters;
  /** No randomness. */
  buildContent(parameters: TemplateParameters): TemplateContent;
}

export interface QuestionType {
  id: string;
  label: string;
  templates: readonly QuestionTemplate[];
}

/** Questions that differ only in wording or in `parameters.presentation` have equal signatures. */
export function buildSignature(templateId: string, parameters: object): string {
  const json = JSON.stringify({ ...parameters, presentation: undefined });
  return `${templateId}:${(hashText(json) >>> 0).toString(36)}`;
}

/** The types that `level` offers, each with only that level's templates. */
export function listLevelTypes(
  questionTypes: readonly QuestionType[],
  level: Level,
): QuestionType[] {
  return questionTypes
    .map((type) => ({
      ...type,
      templates: type.templates.filter(({ levels }) => levels.includes(level)),
    }))
    .filter(({ templates }) => templates.length > 0);
}

export function listTemplates(questionTypes: readonly QuestionType[]): QuestionTemplate[] {
  return questionTypes.flatMap((type) => type.templates);
}
