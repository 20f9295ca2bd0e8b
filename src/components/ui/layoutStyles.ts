import { StyleSheet } from 'react-native';

import { GUTTER, SIZE, SPACE } from '../../constants/theme';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** Takes the size of its content, and shrinks if that does not fit. */
  fitContent: { flexGrow: 0, flexShrink: 1 },
  stack: { gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, flexShrink: 1 },
  /** Two ends of a line, which wrap onto separate lines when they do not fit. */
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
  },
  centeredFill: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md },
  /** The full width of a phone, or a centred column on a tablet. */
  contentColumn: {
    width: '100%',
    maxWidth: SIZE.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
  },
});
