import { ESTIMATE_CHECK_EXAMPLES } from './examples/estimateCheck';
import { extractText } from './examples/extractText';
import { POWER_OF_TEN_EXAMPLES } from './examples/powerOfTen';
import { READ_COMPARE_EXAMPLES } from './examples/readCompare';
import { UNIT_ALIGNMENT_EXAMPLES } from './examples/unitAlignment';
import { TEMPLATES } from './templates';

const EXAMPLES = {
  ...READ_COMPARE_EXAMPLES,
  ...POWER_OF_TEN_EXAMPLES,
  ...UNIT_ALIGNMENT_EXAMPLES,
  ...ESTIMATE_CHECK_EXAMPLES,
};

test.each(TEMPLATES)('$id has the expected text for fixed parameters', (template) => {
  const { parameters, ...expectedText } = EXAMPLES[template.id];

  expect(extractText(template.buildContent(parameters))).toEqual(expectedText);
});
