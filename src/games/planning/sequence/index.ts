import type { PlanTemplate } from '../types';
import { adjacentEventTemplate } from './adjacentEvent';
import { boundaryEventTemplate } from './boundaryEvent';
import { compareDaysTemplate } from './compareDays';
import { countBetweenTemplate } from './countBetween';
import { eventAtIndexTemplate } from './eventAtIndex';
import { eventTimeTemplate } from './eventTime';
import { longestGapTemplate } from './longestGap';
import { newAppointmentTemplate } from './newAppointment';
import { timeGapTemplate } from './timeGap';

export const SEQUENCE_TEMPLATES: readonly PlanTemplate[] = [
  eventTimeTemplate,
  timeGapTemplate,
  boundaryEventTemplate,
  adjacentEventTemplate,
  eventAtIndexTemplate,
  countBetweenTemplate,
  newAppointmentTemplate,
  longestGapTemplate,
  compareDaysTemplate,
];
