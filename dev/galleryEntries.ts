import type { GameId } from '../src/constants/games';
import type { QuestionContent } from '../src/games/types';

/** The `sessionStorage` key under which the screenshot run passes its entries. */
export const GALLERY_ENTRIES_KEY = 'galleryEntries';

export interface GalleryEntry {
  gameId: GameId;
  title: string;
  /** The width of a phone's content column, in points. */
  width: number;
  content: QuestionContent;
}

export function hasGalleryEntries(): boolean {
  return sessionStorage.getItem(GALLERY_ENTRIES_KEY) !== null;
}
