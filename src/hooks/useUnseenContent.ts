import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

import { SPACE } from '../constants/theme';
import { useTheme } from './useTheme';

// Consecutive pages overlap, so that a row on the boundary is whole in one of them.
const PAGE_OVERLAP_RATIO = 0.25;

/** Tracks whether the `ScrollBody` that gets `scrollProps` has content that was never in view. */
export function useUnseenContent() {
  const { isReducedMotion } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const [heights, setHeights] = useState({ viewportHeight: Infinity, contentHeight: 0 });
  const [furthestOffset, setFurthestOffset] = useState(0);
  const endOffset = heights.contentHeight - heights.viewportHeight;

  function handleResize(newHeights: Partial<typeof heights>) {
    setHeights((previousHeights) => ({ ...previousHeights, ...newHeights }));
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    // An overscroll must not count for content that is added later.
    const offset = Math.min(nativeEvent.contentOffset.y, endOffset);
    setFurthestOffset((previousOffset) => Math.max(previousOffset, offset));
  }

  function showNextPage() {
    const offset = furthestOffset + heights.viewportHeight * (1 - PAGE_OVERLAP_RATIO);
    scrollRef.current?.scrollTo({ y: Math.min(offset, endOffset), animated: !isReducedMotion });
  }

  return {
    scrollProps: { ref: scrollRef, onResize: handleResize, onScroll: handleScroll },
    // The last `SPACE.md` of the content is padding.
    hasUnseenContent: endOffset - furthestOffset > SPACE.md,
    showNextPage,
  };
}
