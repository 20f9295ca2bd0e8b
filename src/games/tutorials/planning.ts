import { getLastElement } from '../../utils/arrays';
import { formatTime } from '../../utils/dateFormat';
import type { TimelineRow } from '../figures/timeline';
import { boundaryAfterChangeTemplate } from '../planning/change/boundaryAfterChange';
import { EVENT_LABELS } from '../planning/eventLabels';
import { createTimeline } from '../planning/figures';
import { createChangesStimulus, createPlanStimulus } from '../planning/stimuli';
import { formatLabel } from '../planning/textFormat';
import type { Plan, ScheduledEvent } from '../planning/types';
import type { Priority, QuestionContent, Stimulus } from '../types';
import type { StudyStep, Tutorial } from './types';

function createEvent(label: string, hour: number, priority: Priority): ScheduledEvent {
  return { id: EVENT_LABELS.indexOf(label), dayIndex: 0, startMinutes: hour * 60, priority };
}

const GYM = createEvent('Gym', 9, 3);
const BANK = createEvent('Bank', 11, 2);
const DENTIST = createEvent('Dentist', 14, 1);
const MOVED_GYM = createEvent('Gym', 16, 3);

const PLAN: Plan = {
  events: [GYM, BANK, DENTIST],
  updatedEvents: [BANK, DENTIST, MOVED_GYM],
  movedIds: [GYM.id],
  arrivalIds: [GYM.id, BANK.id, DENTIST.id],
  stepMinutes: 60,
};

function createRow({ id, startMinutes }: ScheduledEvent) {
  return { label: formatLabel(id), time: formatTime(startMinutes) };
}

export function buildPlanningExample(): QuestionContent {
  const content = boundaryAfterChangeTemplate.buildContent({
    plan: PLAN,
    boundary: 'first',
    presentation: { choices: PLAN.arrivalIds, isValid: true, disclosure: {} },
  });
  const previousRows = PLAN.events.map(createRow);
  const rows = PLAN.updatedEvents.map((event, index): TimelineRow => ({
    ...createRow(event),
    role: index === 0 ? 'answer' : undefined,
    previous: previousRows[index],
  }));
  return {
    ...content,
    prompt: `Gym moves to 16:00. ${content.prompt}`,
    // The template's figure names only the answer, which is too little for a new player.
    figure: createTimeline(content.explanation, { rows }),
  };
}

function createStudyStep({ instruction, frames }: Stimulus, note: string): StudyStep {
  const { content } = getLastElement(frames);
  return { kind: 'study', instruction, note, content };
}

export function buildPlanningTutorial(): Tutorial {
  return {
    steps: [
      createStudyStep(
        createPlanStimulus(PLAN),
        'Note each time and priority. The plan is hidden once you tap Ready.',
      ),
      {
        kind: 'choice',
        instruction: 'Which event has the highest priority?',
        note: 'Answer from memory. Priority is the High, Medium or Low label.',
        correctChoice: 'Dentist',
        messageByChoice: {
          Bank: 'Bank is Medium. The High one is at 14:00.',
          Dentist: 'Dentist is High, Bank is Medium and Gym is Low.',
          Gym: 'Gym comes first, but it is Low. The High one is at 14:00.',
        },
      },
      createStudyStep(
        createChangesStimulus(PLAN),
        'Move the event in your head. The others stay where they were.',
      ),
      {
        kind: 'choice',
        instruction: 'Which event is now last in the plan?',
        note: '“Now” means after the change.',
        correctChoice: 'Gym',
        messageByChoice: {
          Bank: 'Bank is at 11:00, so it is now first. Which event moved to 16:00?',
          Dentist: 'Dentist, at 14:00, was last before the change. Which event moved to 16:00?',
          Gym: 'Gym moved to 16:00, after Dentist at 14:00.',
        },
      },
    ],
    closingNote: 'In the game, each plan has five questions. There is no time limit.',
  };
}
