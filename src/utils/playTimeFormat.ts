import { formatNumber } from './numberFormat';

/** Gives `45 s` or `131 min`. */
export function formatPlayTime(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  if (totalSeconds > 0 && totalSeconds < 60) return `${totalSeconds} s`;
  return `${formatNumber(Math.round(totalSeconds / 60))} min`;
}
