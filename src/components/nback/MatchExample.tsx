import { MATCH_CHOICE } from '../../games/nback/constants';
import { getStepsBack } from '../../games/nback/stepsBack';
import type { Condition } from '../../games/types';
import { usePanelContentWidth } from '../../hooks/useContentWidth';
import { formatCount } from '../../utils/numberFormat';
import { toSpokenDigits } from '../../utils/speech';
import { DigitTrail } from './DigitTrail';

const INTERVENING_DIGITS = '19';

export function MatchExample({ condition }: { condition: Condition }) {
  const stepsBack = getStepsBack(condition.options);
  const digits = `37${INTERVENING_DIGITS.slice(0, stepsBack - 1)}74`;
  return (
    <DigitTrail
      digits={digits}
      currentIndex={digits.lastIndexOf('7')}
      stepsBack={stepsBack}
      caption={MATCH_CHOICE}
      description={`Example: ${toSpokenDigits(digits)}. The second 7 is a match, ${formatCount(stepsBack, 'step')} after the first.`}
      width={usePanelContentWidth()}
    />
  );
}
