import { computeTimelineLayout } from '../../../../src/components/figures/timeline/timelineLayout';
import { computeSum, countMatches } from '../../../../src/utils/arrays';
import { formatTime, WEEKDAY_NAMES } from '../../../../src/utils/dateFormat';
import { PLANS } from '../planSample';
import {
  formatGapChange,
  formatMinutes,
  getWeekday,
  joinLabels,
  listMaxima,
} from '../promptSolvers';
import { replayEachTemplate, TEMPLATES } from '../sessionReplay';

const PANEL_WIDTH = 324;
const PRIORITY_NAMES = ['High', 'Medium', 'Low'];

// A practice of one question ends its plan, so every template also gets a whole-plan figure.
const PRACTICE_STEPS = replayEachTemplate(5, 1);
const STEPS = [...PLANS.flat(), ...PRACTICE_STEPS];
const LAST_STEPS = [...PLANS.map((steps) => steps.at(-1)), ...PRACTICE_STEPS];

function listAnswerRows({ rows }) {
  return rows.filter(({ role }) => role === 'answer');
}

function measureInterval({ startMinutes, endMinutes }) {
  return endMinutes - startMinutes;
}

function readMarkedLabel(figure) {
  return joinLabels(listAnswerRows(figure));
}

/** The marked row among the two beside the reference row. */
function readNeighbour({ rows }) {
  const keptRows = rows.filter(({ role }) => role !== 'excluded');
  const index = keptRows.findIndex(({ role }) => role === 'reference');
  return readMarkedLabel({ rows: keptRows.slice(Math.max(0, index - 1), index + 2) });
}

function readBoundary({ rows }) {
  return readMarkedLabel({ rows: [rows[0], rows.at(-1)] });
}

function readIndex({ rows }) {
  return rows[parseInt(listAnswerRows({ rows })[0].note) - 1].label;
}

function readMarkedLength({ intervals }) {
  return formatMinutes(measureInterval(intervals.find(({ isMarked }) => isMarked)));
}

function readHigherPriority({ rows }) {
  const higherRows = listMaxima(
    rows.filter(({ role }) => role),
    ({ priority }) => -PRIORITY_NAMES.indexOf(priority),
  );
  return higherRows.length > 1 ? 'Same' : readMarkedLabel({ rows: higherRows });
}

const FIGURE_SOLVERS = {
  eventTime: ({ intervals }) => formatTime(intervals[0].startMinutes),
  timeGap: readMarkedLength,
  boundaryEvent: readBoundary,
  adjacentEvent: readNeighbour,
  eventAtIndex: readIndex,
  countBetween: ({ rows }) => {
    const roles = rows.map(({ role }) => role);
    return String(roles.lastIndexOf('reference') - roles.indexOf('reference') - 1);
  },
  newAppointment: readNeighbour,
  longestGap: readMarkedLength,
  compareDays: (figure) =>
    WEEKDAY_NAMES.find((name) => name.startsWith(listAnswerRows(figure)[0].day)),
  eventPriority: (figure) => listAnswerRows(figure)[0].priority,
  comparePriority: readHigherPriority,
  priorityExtreme: readMarkedLabel,
  firstWithPriority: ({ rows }) =>
    rows.find(({ priority }) => priority === listAnswerRows({ rows })[0].priority).label,
  priorityRank: (figure) => {
    const rows = PRIORITY_NAMES.flatMap((name) =>
      figure.rows.filter(({ priority }) => priority === name),
    );
    return readIndex({ rows });
  },
  dropFromBusiestDay: ({ rows }) => {
    const dayRows = listMaxima(rows, (row) => rows.filter(({ day }) => day === row.day).length);
    return readMarkedLabel({
      rows: listMaxima(dayRows, ({ priority }) => PRIORITY_NAMES.indexOf(priority)),
    });
  },
  adjacentWithoutLow: readNeighbour,
  changedTime: ({ intervals: [{ startLabel, startMinutes, endMinutes }] }) =>
    formatTime(startLabel.startsWith('was') ? startMinutes : endMinutes),
  changeOffset: readMarkedLength,
  boundaryAfterChange: readBoundary,
  adjacentAfterChange: readNeighbour,
  indexAfterChange: readIndex,
  gapAfterChange: readMarkedLength,
  gapAfterTwoChanges: ({ intervals: [before, after] }) =>
    formatGapChange(measureInterval(after) - measureInterval(before)),
  longestGapAfterChange: readMarkedLength,
  largestMove: ({ intervals }) => joinLabels(listMaxima(intervals, measureInterval)).split(':')[0],
};

test.each(TEMPLATES)('the answer of $id follows from its figure', ({ id }) => {
  const steps = STEPS.filter(({ templateId }) => templateId === id);

  expect(
    steps.find(({ figure, answer }) => FIGURE_SOLVERS[id](figure) !== answer.value),
  ).toBeUndefined();
});

test("a plan's last figure shows every event in order, with its day and priority", () => {
  for (const { figure, currentEvents } of LAST_STEPS) {
    expect(figure.rows.filter(({ priority }) => priority)).toMatchObject(
      currentEvents.map((event) => ({
        label: event.label,
        day: getWeekday(event).slice(0, 3),
        time: event.time,
        priority: PRIORITY_NAMES[event.priority - 1],
      })),
    );
  }
});

test("a plan's last figure shows the original plan exactly if it has changed", () => {
  for (const { figure, originalEvents, changes } of LAST_STEPS) {
    const expectedEvents = changes.length > 0 ? originalEvents : [];

    expect(figure.rows.flatMap(({ previous }) => previous ?? [])).toEqual(
      expectedEvents.map(({ label, time }) => ({ label, time })),
    );
  }
});

test('every figure fits the width of a panel', () => {
  const isTooWide = ({ figure }) => computeTimelineLayout(figure, PANEL_WIDTH).width > PANEL_WIDTH;

  expect(STEPS.find(isTooWide)?.figure).toBeUndefined();
});

test('a bar has one block for each hour that it starts', () => {
  const hasWrongBlockCount = ({ figure }) =>
    computeTimelineLayout(figure, PANEL_WIDTH).intervalLayout.tracks.some(
      ({ cells }, index) =>
        cells.length !== Math.max(1, Math.ceil(measureInterval(figure.intervals[index]) / 60)),
    );

  expect(STEPS.find(hasWrongBlockCount)?.figure).toBeUndefined();
});

test('no figure needs more than 150 native views', () => {
  const HEADING_AND_ARROW_VIEW_COUNT = 5;
  const countRowViews = ({ day, priority, note, previousText }) =>
    (previousText ? 6 : 3) + 2 * countMatches([day, priority, note], Boolean);
  const countTrackViews = ({ cells, labels }) =>
    2 + cells.length + 2 * (labels.length + countMatches(cells, ({ label }) => label));
  const countViews = ({ figure }) => {
    const { rowLayout, intervalLayout } = computeTimelineLayout(figure, PANEL_WIDTH);
    return computeSum([
      HEADING_AND_ARROW_VIEW_COUNT,
      ...rowLayout.rows.map(countRowViews),
      ...intervalLayout.tracks.map(countTrackViews),
    ]);
  };

  expect(STEPS.find((step) => countViews(step) > 150)?.figure).toBeUndefined();
});

test('each change has one arrow', () => {
  for (const { figure, changes } of LAST_STEPS) {
    const { rows } = computeTimelineLayout(figure, PANEL_WIDTH).rowLayout;

    expect(rows.filter(({ targetY }) => targetY !== undefined)).toHaveLength(changes.length);
  }
});
