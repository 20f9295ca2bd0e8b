import { percentageGame } from '../../../src/games/percentage';
import { listTemplates } from '../../../src/games/templates';
import { BASE_AMOUNT_EXAMPLES } from './examples/baseAmount';
import { CHANGE_EXAMPLES } from './examples/change';
import { COMPARED_AMOUNT_EXAMPLES } from './examples/comparedAmount';
import { DISCOUNT_EXAMPLES } from './examples/discount';
import { RATE_EXAMPLES } from './examples/rate';

const EXAMPLES = {
  ...BASE_AMOUNT_EXAMPLES,
  ...COMPARED_AMOUNT_EXAMPLES,
  ...RATE_EXAMPLES,
  ...DISCOUNT_EXAMPLES,
  ...CHANGE_EXAMPLES,
};

test.each(listTemplates(percentageGame.questionTypes))('$id has the expected text', (template) => {
  const { parameters, expectedText } = EXAMPLES[template.id];
  const { table, answer, figure, ...text } = template.buildContent(parameters);

  expect({
    ...text,
    table: table?.rows,
    answer: answer.value,
    description: figure.description,
  }).toEqual(expectedText);
});
