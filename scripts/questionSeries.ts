import type { Level } from '../src/constants/games';
import { getDefaultOptions } from '../src/games/options';
import type { GameDefinition, GameOptions, Question, QuestionContext } from '../src/games/types';

interface SeriesRequest {
  level: Level;
  seed: number;
  count: number;
  /** Overrides of the default options. */
  options?: GameOptions;
}

/** The game's default options, with Unlimited where the game has it. */
function getSeriesOptions({ optionFields }: GameDefinition): GameOptions {
  const hasUnlimited = optionFields.some(
    (field) => field.kind === 'select' && field.choices.some((choice) => choice.value === null),
  );
  return { ...getDefaultOptions(optionFields), ...(hasUnlimited && { questionCount: null }) };
}

/** Answers every question correctly. When a session ends first, continues with the next seed. */
export function* iterateQuestionSeries(
  game: GameDefinition,
  request: SeriesRequest,
): Generator<Question> {
  const options = { ...getSeriesOptions(game), ...request.options };
  let generatedCount = 0;
  let seed = request.seed;
  let items: QuestionContext['items'][number][] = [];

  while (generatedCount < request.count) {
    const question = game.generateQuestion({
      level: request.level,
      options,
      seed,
      digitDurationMs: 1000,
      questionCount: options.questionCount ?? null,
      items,
    });
    if (question) {
      yield question;
      generatedCount += 1;
      items.push({ signature: question.signature, isCorrect: true });
    } else {
      seed += 1;
      items = [];
    }
  }
}

export function generateQuestionSeries(game: GameDefinition, request: SeriesRequest): Question[] {
  return [...iterateQuestionSeries(game, request)];
}
