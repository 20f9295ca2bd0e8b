import type { GameId } from '../../constants/games';
import {
  ArrowUUpLeftIcon,
  CalendarCheckIcon,
  DiceFiveIcon,
  HashIcon,
  PercentIcon,
  RulerIcon,
  type Icon,
} from './icons';

export const GAME_ICONS: Record<GameId, Icon> = {
  digitSpan: HashIcon,
  nback: ArrowUUpLeftIcon,
  percentage: PercentIcon,
  planning: CalendarCheckIcon,
  probability: DiceFiveIcon,
  magnitude: RulerIcon,
};
