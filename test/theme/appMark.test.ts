import { readFileSync } from 'node:fs';

import { MARK_PATHS, MARK_STROKE_WIDTH, MARK_TRANSFORM } from '../../src/constants/appMark';

test.each([
  `transform="${MARK_TRANSFORM}"`,
  `stroke-width: ${MARK_STROKE_WIDTH};`,
  ...Object.entries(MARK_PATHS).map(([gameId, path]) => `class="${gameId}" d="${path}"`),
])("the icon's source has Home's %s", (expected) => {
  expect(readFileSync('assets/mark.svg', 'utf8')).toContain(expected);
});
