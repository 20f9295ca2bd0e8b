// The geometry of assets/mark.svg; a test keeps the two equal.
import type { GameId } from './games';

export const MARK_TRANSFORM = 'translate(512 628) rotate(35)';
export const MARK_STROKE_WIDTH = 24;
/** The numeral's bounding box within the asset. */
export const MARK_BOUNDS = { x: 274, y: 146, width: 476, height: 720 };

export const MARK_PATHS: Record<GameId, string> = {
  percentage: 'M-224 -415 H-120 V-236 H-224 Z',
  probability: 'M-224 -198 H-120 V-19 H-224 Z',
  digitSpan: 'M-223.2 19 A224 224 0 0 0 -72.4 212 L-47.1 110.4 A120 120 0 0 1 -118.5 19 Z',
  nback: 'M-35.6 221.2 A224 224 0 0 0 188.1 121.6 L95.7 72.4 A120 120 0 0 1 -10.2 119.6 Z',
  planning: 'M206 88 A224 224 0 0 0 163.5 -153.2 L93.4 -75.3 A120 120 0 0 1 113.5 38.8 Z',
  magnitude: 'M135.2 -178.6 A224 224 0 0 0 -82 -208.5 L-82 -87.6 A120 120 0 0 1 65.2 -100.8 Z',
};
