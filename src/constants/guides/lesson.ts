export interface Lesson {
  /** The id of the question type that the lesson teaches. */
  questionType: string;
  title: string;
  markdown: string;
}
