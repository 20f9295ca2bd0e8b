import { CHANGE_TEMPLATES } from './changeQuestions';
import { PRIORITY_TEMPLATES } from './priorityQuestions';
import { SEQUENCE_TEMPLATES } from './sequenceQuestions';

/**
 * A plan's questions are asked in table order. Each table ends with the templates whose
 * explanations reveal most of the plan, so that feedback rarely answers a later question.
 */
export const QUESTION_TYPES = [
  { id: 'sequence', label: 'Sequence', templates: SEQUENCE_TEMPLATES },
  { id: 'priority', label: 'Priority', templates: PRIORITY_TEMPLATES },
  { id: 'change', label: 'Changes', templates: CHANGE_TEMPLATES },
] as const;
