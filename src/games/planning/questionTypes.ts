import { CHANGE_TEMPLATES } from './change';
import { PRIORITY_TEMPLATES } from './priority';
import { SEQUENCE_TEMPLATES } from './sequence';

export const QUESTION_TYPES = [
  { id: 'sequence', label: 'Sequence', templates: SEQUENCE_TEMPLATES },
  { id: 'priority', label: 'Priority', templates: PRIORITY_TEMPLATES },
  { id: 'change', label: 'Changes', templates: CHANGE_TEMPLATES },
] as const;

export type PlanTypeId = (typeof QUESTION_TYPES)[number]['id'];
