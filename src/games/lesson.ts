import type { TemplateContent } from './templates';

/** Shown in the order of its fields. A template names its lesson in `lessonId`. */
export interface Lesson {
  id: string;
  title: string;
  /** One line, for the guide's list of lessons. */
  summary: string;
  ideaMarkdown: string;
  /** A template's `buildContent` with fixed parameters: the figure and the worked example. */
  buildExample(): TemplateContent;
  /** The reason behind the method or formula, and its common mistake. */
  reasonMarkdown: string;
}
