import { useAdBanner } from '../../hooks/useAds';

/** Renders nothing, and so has no height, until a banner has loaded. */
export function AdSlot() {
  return useAdBanner();
}
