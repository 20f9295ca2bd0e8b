// Adapts templates that draw and word a question in one function. Delete with the last of them.
import type { Level } from '../constants/games';
import { sampleElement } from './random';
import type { QuestionType as AdaptedType, TemplateContext } from './templates';
import type { QuestionContent } from './types';

export type { TemplateContext };

export interface QuestionTemplate {
  id: string;
  levels: readonly Level[];
  generateContent(context: TemplateContext): QuestionContent;
}

export interface QuestionType {
  id: string;
  label: string;
  templates: readonly QuestionTemplate[];
}

interface FixedChoiceTemplate<Choice extends string> {
  id: string;
  levels: readonly Level[];
  correctChoices: readonly Choice[];
  generateContent(context: TemplateContext, correctChoice: Choice): QuestionContent;
}

export function expandByCorrectChoice<Choice extends string>(
  templates: readonly FixedChoiceTemplate<Choice>[],
): QuestionTemplate[] {
  return templates.map(({ id, levels, correctChoices, generateContent }) => ({
    id,
    levels,
    generateContent: (context) =>
      generateContent(context, sampleElement(context.randomSource, correctChoices)),
  }));
}

export function adaptLegacyType(type: QuestionType): AdaptedType {
  return {
    ...type,
    templates: type.templates.map(({ id, levels, generateContent }) => ({
      id,
      levels,
      sampleParameters(context: TemplateContext) {
        const content = generateContent(context);
        return {
          numbers: content.prompt.match(/\d+|[⁰¹²³⁴-⁹]+|[A-Z]{3,}/g),
          presentation: content,
        };
      },
      buildContent: ({ presentation }: { presentation: QuestionContent }) => ({
        ...presentation,
        steps: [presentation.explanation],
      }),
    })),
  };
}
