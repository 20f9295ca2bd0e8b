// Prints generated questions, one JSON object per line.
import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';
import * as v from 'valibot';

import { GAME_IDS, LEVELS } from '../src/constants/games';
import { GAME_DEFINITIONS } from '../src/games/definitions';
import type { Question } from '../src/games/types';
import { iterateQuestionSeries } from './questionSeries';

const USAGE =
  'Usage: npm run --silent questions -- --game <id> [--level 1] [--seed 1] [--count 10]';
const MAX_COUNT = 100_000;

function createIntegerSchema(message: string) {
  return v.pipe(
    v.string(),
    v.regex(/^\d{1,15}$/, (issue) => `${message}, received ${issue.received}`),
    v.transform(Number),
  );
}

const argumentsSchema = v.object(
  {
    game: v.picklist(
      GAME_IDS,
      (issue) => `--game must be one of ${GAME_IDS.join(', ')}, received ${issue.received}`,
    ),
    level: v.pipe(
      createIntegerSchema('--level must be an integer from 1 to 4'),
      v.picklist(LEVELS, (issue) => `--level must be from 1 to 4, received ${issue.received}`),
    ),
    seed: createIntegerSchema('--seed must be a non-negative integer'),
    count: v.pipe(
      createIntegerSchema('--count must be a non-negative integer'),
      v.maxValue(
        MAX_COUNT,
        (issue) => `--count must be at most ${MAX_COUNT}, received ${issue.received}`,
      ),
    ),
  },
  '--game is required',
);

function parseArguments() {
  try {
    const { values } = parseArgs({
      options: {
        game: { type: 'string' },
        level: { type: 'string', default: '1' },
        seed: { type: 'string', default: '1' },
        count: { type: 'string', default: '10' },
      },
    });
    return v.parse(argumentsSchema, values);
  } catch (error) {
    console.error(`${(error as Error).message}\n${USAGE}`);
    process.exit(2);
  }
}

/** Of the stimuli, prints only the frames that wait for Ready: a plan and its changes. */
function formatQuestionLine(question: Question, index: number): string {
  const { type, templateId, prompt, answer, unit, explanation, mistake, supportFormula } = question;
  const shownBefore = question.stimuli
    .flatMap((stimulus) => stimulus.frames)
    .filter((frame) => frame.durationMs === null)
    .map((frame) => frame.content);
  return JSON.stringify({
    index,
    type,
    templateId,
    signature: question.signature,
    prompt,
    table: question.table,
    answer,
    unit,
    explanation,
    steps: question.steps ?? [],
    figure: question.figure,
    mistake: mistake?.value === answer.value ? undefined : mistake,
    supportFormula,
    ...(shownBefore.length > 0 && { shownBefore }),
  });
}

function* formatQuestionLines(questions: Iterable<Question>): Generator<string> {
  let index = 0;
  for (const question of questions) {
    yield `${formatQuestionLine(question, index)}\n`;
    index += 1;
  }
}

/** Generates each question only when stdout can accept it, so none accumulate in memory. */
async function printQuestions(questions: Iterable<Question>): Promise<void> {
  try {
    await pipeline(formatQuestionLines(questions), process.stdout);
  } catch (error) {
    // EPIPE means that the reader, such as `head`, has closed the pipe.
    if ((error as NodeJS.ErrnoException).code !== 'EPIPE') throw error;
  }
}

const { game, ...request } = parseArguments();
void printQuestions(iterateQuestionSeries(GAME_DEFINITIONS[game], request));
