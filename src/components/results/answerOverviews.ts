import type { ComponentType } from 'react';

import type { GameId } from '../../constants/games';
import type { SessionWithItems } from '../../session/records';
import { SequenceReview } from '../nback/SequenceReview';

/** The games whose summary shows every answer at once, in place of a panel per item. */
export const ANSWER_OVERVIEWS: Partial<
  Record<GameId, ComponentType<{ record: SessionWithItems }>>
> = {
  nback: SequenceReview,
};
