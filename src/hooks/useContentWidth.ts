import { useWindowDimensions } from 'react-native';

import { GUTTER, SIZE } from '../constants/theme';

/** The width inside `layoutStyles.contentColumn`, known before layout. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, SIZE.contentMaxWidth) - 2 * GUTTER;
}
