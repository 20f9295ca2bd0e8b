import { planningGame } from '../../../src/games/planning';
import { createRandomSource, sampleElement, sampleInteger } from '../../../src/games/random';
import { createRange } from '../../../src/utils/arrays';

export const TEMPLATES = planningGame.questionTypes.flatMap((type) => type.templates);

export function parseMinutes(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

export function sortByKey(events, buildKey) {
  return [...events].sort((left, right) => (buildKey(left) < buildKey(right) ? -1 : 1));
}

export function sortByStart(events) {
  return sortByKey(events, ({ date, time }) => `${date} ${time}`);
}

function applyChanges(events, changes) {
  const newTimes = new Map(changes.map(({ eventLabel, newTime }) => [eventLabel, newTime]));
  return sortByStart(
    events.map((event) => ({ ...event, time: newTimes.get(event.label) ?? event.time })),
  );
}

export function listStimulusKinds(stimuli) {
  return stimuli.map(({ frames }) => frames.at(-1).content.kind);
}

/**
 * Returns each question of a session with the state that its stimuli have built up: the events as
 * shown (`arrivals`) and in order (`originalEvents`), the `changes` so far, and the `currentEvents`.
 */
export function replaySession({ level, seed, questionCount, ...practiceOptions }) {
  const steps = [];
  let shownStimuli = [];
  let planIndex = -1;
  const generateNextQuestion = () =>
    planningGame.generateQuestion({
      level,
      seed,
      options: {},
      questionCount,
      ...practiceOptions,
      items: steps,
    });

  for (let question = generateNextQuestion(); question; question = generateNextQuestion()) {
    if (listStimulusKinds(question.stimuli).includes('plan')) {
      shownStimuli = [];
      planIndex += 1;
    }
    shownStimuli = [...shownStimuli, ...question.stimuli];
    const [{ events }, { changes } = { changes: [] }] = shownStimuli.map(
      ({ frames }) => frames.at(-1).content,
    );
    steps.push({
      ...question,
      level,
      planIndex,
      shownStimuli,
      arrivals: events,
      originalEvents: sortByStart(events),
      changes,
      currentEvents: applyChanges(events, changes),
    });
  }
  return steps;
}

export function groupByPlan(steps) {
  const groups = [];
  for (const step of steps) (groups[step.planIndex] ??= []).push(step);
  return groups;
}

/** From 1 to 20 templates of `level`, with repeats. */
export function samplePracticeTargets(level, seed) {
  const randomSource = createRandomSource(seed, 'targets', level);
  const templates = TEMPLATES.filter((template) => template.levels.includes(level));
  return createRange(1, sampleInteger(randomSource, 1, 20)).map(() => ({
    templateId: sampleElement(randomSource, templates).id,
  }));
}

/** `seedCount` practice sessions of each template at each of its levels. */
export function replayEachTemplate(seedCount, questionCount) {
  return TEMPLATES.flatMap(({ id, levels }) => {
    const practiceTargets = Array(questionCount).fill({ templateId: id });
    return levels.flatMap((level) =>
      createRange(1, seedCount).flatMap((seed) =>
        replaySession({ level, seed, questionCount, practiceTargets }),
      ),
    );
  });
}
