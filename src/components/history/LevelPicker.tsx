import { LEVELS, type GameId, type Level } from '../../constants/games';
import { useSkillStates } from '../../hooks/useSkillStates';
import { useHistoryStore } from '../../hooks/useStores';
import { parseConditionKey } from '../../session/condition';
import { formatBestScore } from '../../session/sessionText';
import { countSkillsByLevel } from '../../session/skills';
import { findLevelBest } from '../../session/statistics';
import { LevelTiles, type LevelTile } from './LevelTiles';

interface LevelPickerProps {
  gameId: GameId;
  selectedLevel: Level;
  onChange(level: Level): void;
}

/** Shows each level's mastered skills, or only its name while the skill states are unknown. */
export function SkillLevelPicker({ gameId, ...tilesProps }: LevelPickerProps) {
  const skillStates = useSkillStates();
  const tiles = skillStates
    ? countSkillsByLevel(skillStates, gameId).map(({ level, counts: { mastered, total } }) => ({
        level,
        valueText: `${mastered} of ${total}`,
        spokenText: `${mastered} of ${total} skills solid`,
        progress: mastered / total,
      }))
    : LEVELS.map((level) => ({ level }));
  return <LevelTiles tiles={tiles} {...tilesProps} />;
}

/** Shows each level's best. */
export function BestLevelPicker({ gameId, ...tilesProps }: LevelPickerProps) {
  const bests = useHistoryStore((state) => state.bests);
  const tiles = LEVELS.map((level): LevelTile => {
    const best = findLevelBest(bests, { gameId, level });
    if (!best) return { level, valueText: '–', spokenText: 'no best yet' };

    const valueText = formatBestScore(best);
    const { stepsBack } = parseConditionKey(best.conditionKey).options;
    if (!stepsBack) return { level, valueText, spokenText: `best ${valueText}` };
    const detailText = `${stepsBack}-back`;
    return { level, valueText, detailText, spokenText: `best ${valueText} in ${detailText}` };
  });
  return <LevelTiles tiles={tiles} {...tilesProps} />;
}
