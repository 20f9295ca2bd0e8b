import { router } from 'expo-router';

import { GAME_METADATA } from '../../constants/games';
import { useAnnouncement } from '../../hooks/useScreenReader';
import { useSkillStates } from '../../hooks/useSkillStates';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { describeSessionResult } from '../../session/resultSentence';
import { describeAskedSkills } from '../../session/skillNotes';
import type { SessionResult } from '../../store/historyStore';
import { getLocalDate } from '../../utils/isoDates';
import { GAME_VIEWS } from '../gameViews';
import { Badge } from '../ui/Badge';
import { TrophyIcon } from '../ui/icons';
import { ScreenFrame } from '../ui/ScreenFrame';
import { ScrollBody } from '../ui/ScrollBody';
import { AnswerStrip } from './AnswerStrip';
import { Confetti } from './Confetti';
import { ResultsActions } from './ResultsActions';
import { SessionSummary } from './SessionSummary';

export function ResultsScreen({ result }: { result: SessionResult }) {
  const { isReducedMotion } = useTheme();
  const { session, isNewBest } = result;
  const skillStates = useSkillStates() ?? {};
  const today = getLocalDate(useToday());
  const hasStrip = !GAME_VIEWS[session.gameId].AnswerOverview;
  const openAnswers = () => router.navigate(`/session/${session.id}?section=answers`);
  useAnnouncement(isNewBest ? 'New best' : undefined);

  return (
    <ScreenFrame>
      <ScrollBody
        isFooterTall
        footer={<ResultsActions record={result} onOpenAnswers={openAnswers} />}
      >
        <SessionSummary
          title={`${GAME_METADATA[session.gameId].name} results`}
          record={result}
          sentence={describeSessionResult(result)}
          answerStrip={hasStrip && <AnswerStrip record={result} onPress={openAnswers} />}
          getTypeNote={(typeId) => describeAskedSkills(result, typeId, skillStates, today)}
        >
          {isNewBest && <Badge label="New best" variant="solid" icon={TrophyIcon} />}
          {isNewBest && !isReducedMotion && <Confetti />}
        </SessionSummary>
      </ScrollBody>
    </ScreenFrame>
  );
}
