import { router } from 'expo-router';
import { useMemo } from 'react';

import { findFirstLesson } from '../../games/guides';
import { GAME_DEFINITIONS } from '../../games/definitions';
import { listLevelTypes } from '../../games/templates';
import { useLastPlayedCondition } from '../../hooks/useLastPlayedCondition';
import { useSkillStates } from '../../hooks/useSkillStates';
import { useStartSession } from '../../hooks/useStartSession';
import type { FinishedSession } from '../../session/records';
import { createTypePracticeRequest } from '../../session/skillPractice';
import { countSkillsByType } from '../../session/skills';
import type { GameLevel } from '../../session/skillStates';
import { listWeakestTypes, selectRecentSessions, sumTotalsByType } from '../../session/statistics';
import { RowPanel } from '../ui/Panel';
import { Section } from '../ui/Section';
import { ThemedText } from '../ui/ThemedText';
import { SkillLegend } from './SkillMarks';
import { SkillRow } from './SkillRow';

interface SkillSectionProps extends GameLevel {
  /** Every session of the game, newest first. */
  gameSessions: readonly FinishedSession[];
}

/** One row per question type of the level, whatever the options of its sessions. */
export function SkillSection({ gameId, level, gameSessions }: SkillSectionProps) {
  const skillStates = useSkillStates();
  const startSession = useStartSession();
  const { options } = useLastPlayedCondition(gameId);
  const recentSessions = useMemo(
    () => selectRecentSessions(gameSessions, level),
    [gameSessions, level],
  );

  const questionTypes = listLevelTypes(GAME_DEFINITIONS[gameId].questionTypes, level);
  const typeCounts = skillStates && countSkillsByType(skillStates, { gameId, level });
  const totalsByType = sumTotalsByType(recentSessions);
  const weakestTypeIds = listWeakestTypes(
    totalsByType,
    questionTypes.map(({ id }) => id),
  );
  const weakestText = weakestTypeIds.length === 1 ? 'Weakest type' : 'Joint weakest';
  const rangeText = recentSessions.length === 1 ? 'session' : `${recentSessions.length} sessions`;

  function startPractice(typeId: string) {
    // Without the states, every skill of the type is asked as if it were new.
    const request = createTypePracticeRequest(
      skillStates ?? {},
      { gameId, level, options },
      typeId,
    );
    if (request) startSession(request);
  }

  return (
    <Section title={`Skills · Level ${level}`}>
      <RowPanel>
        {questionTypes.map(({ id, label, templates }) => {
          const lesson = findFirstLesson(gameId, templates);
          return (
            <SkillRow
              key={id}
              label={label}
              overline={weakestTypeIds.includes(id) ? weakestText : undefined}
              counts={typeCounts?.find(({ typeId }) => typeId === id)?.counts}
              totals={totalsByType[id]}
              onPractice={() => startPractice(id)}
              onOpenLesson={
                lesson &&
                (() => router.navigate(`/guide/${gameId}?lesson=${lesson.id}&level=${level}`))
              }
            />
          );
        })}
      </RowPanel>
      {skillStates && <SkillLegend />}
      {recentSessions.length > 0 && (
        <ThemedText variant="caption" color="textSecondary">
          {`Accuracy and time per question are from your last ${rangeText} at this level, not counting practice or replays.`}
        </ThemedText>
      )}
    </Section>
  );
}
