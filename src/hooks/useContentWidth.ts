import { useWindowDimensions } from 'react-native';

import { BORDER_WIDTH, GUTTER, SIZE, SPACE } from '../constants/theme';

/** The width inside `layoutStyles.contentColumn`, known before layout. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, SIZE.contentMaxWidth) - 2 * GUTTER;
}

/** The width inside a `Panel` that fills the content column. */
export function usePanelContentWidth(): number {
  return useContentWidth() - 2 * (SPACE.lg + BORDER_WIDTH.hairline);
}
