import { LEVELS } from '../../../src/constants/games';
import { PRIORITY_LABELS } from '../../../src/games/planning/priorities';
import { formatWeekday } from '../../../src/utils/dateFormat';
import { groupByPlan, listStimulusKinds, replaySession } from './sessionReplay';

describe.each(LEVELS)('level %i stimuli', (level) => {
  const steps = replaySession({ level, seed: 7, questionCount: 20 });
  const { shownStimuli, arrivals, changes } = steps.at(-1);
  const [planStimulus, changesStimulus] = shownStimuli;

  test('the plan precedes its first question, and the changes its fourth', () => {
    for (const planSteps of groupByPlan(steps)) {
      const kinds = planSteps.map((step) => listStimulusKinds(step.stimuli));

      expect(kinds).toEqual([['plan'], [], [], ['planChanges'], []]);
    }
  });

  test('each plan frame reveals one more event', () => {
    expect(planStimulus.frames.map((frame) => frame.content.events)).toEqual(
      arrivals.map((_event, index) => arrivals.slice(0, index + 1)),
    );
  });

  test('each change frame reveals one more change', () => {
    expect(changesStimulus.frames.map((frame) => frame.content.changes)).toEqual(
      changes.map((_change, index) => changes.slice(0, index + 1)),
    );
  });

  test('frames last 700 ms, except the last, which waits for Ready', () => {
    for (const { frames } of shownStimuli) {
      expect(frames.map((frame) => frame.durationMs)).toEqual([
        ...Array(frames.length - 1).fill(700),
        null,
      ]);
    }
  });

  test('each plan frame announces its new event', () => {
    expect(planStimulus.frames.map((frame) => frame.announcement)).toEqual(
      arrivals.map(
        ({ label, date, time, priority }) =>
          `${label}, ${formatWeekday(date)} at ${time}, ${PRIORITY_LABELS[priority]} priority`,
      ),
    );
  });

  test('each change frame announces its new change', () => {
    expect(changesStimulus.frames.map((frame) => frame.announcement)).toEqual(
      changes.map(({ eventLabel, newTime }) => `${eventLabel} moves to ${newTime}`),
    );
  });

  test('a restore shows the current plan again, with its changes so far', () => {
    for (const step of steps) expect(step.restoreStimuli).toEqual(step.shownStimuli);
  });
});
