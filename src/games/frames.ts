import type { Frame } from './types';

export function createCharacterFrame(character: string, durationMs: number): Frame {
  return { content: { kind: 'character', character }, durationMs, announcement: character };
}

export function createBlankFrame(durationMs: number): Frame {
  return { content: { kind: 'character', character: '' }, durationMs };
}
