import { useState } from 'react';

import { GAME_METADATA, LEVELS, type GameId, type Level } from '../../constants/games';
import { GAME_DEFINITIONS } from '../../games/definitions';
import type { OptionField, OptionValue } from '../../games/types';
import { useLastPlayedCondition } from '../../hooks/useLastPlayedCondition';
import { useStartSession } from '../../hooks/useStartSession';
import { useTheme } from '../../hooks/useTheme';
import { buildConditionKey } from '../../session/condition';
import { ActionButton } from '../ui/ActionButton';
import { BackHeader } from '../ui/BackHeader';
import { ScreenFrame } from '../ui/ScreenFrame';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ThemedText } from '../ui/ThemedText';
import { ConditionBest } from './ConditionBest';
import { GameTitle } from './GameTitle';
import { GuideButton } from './GuideButton';
import { LevelSuggestion } from './LevelSuggestion';
import { OptionControl } from './OptionControl';

const LEVEL_SEGMENTS = LEVELS.map((level) => ({ value: level, label: String(level) }));

interface SetupScreenProps {
  gameId: GameId;
  /** Replaces the level of the last played condition. */
  initialLevel: Level | undefined;
}

export function SetupScreen({ gameId, initialLevel }: SetupScreenProps) {
  const { instructions, levelDescriptions, scoringDescription } = GAME_METADATA[gameId];
  const { canPinTallFooter } = useTheme();
  const startSession = useStartSession();
  const lastCondition = useLastPlayedCondition(gameId);
  const [condition, setCondition] = useState({
    ...lastCondition,
    level: initialLevel ?? lastCondition.level,
  });

  function setLevel(level: Level) {
    setCondition({ ...condition, level });
  }

  function setOption({ key }: OptionField, value: OptionValue) {
    setCondition({ ...condition, options: { ...condition.options, [key]: value } });
  }

  return (
    <ScreenFrame header={<BackHeader />}>
      <ScrollBody
        footer={
          <>
            {canPinTallFooter && <GuideButton gameId={gameId} level={condition.level} />}
            <ActionButton
              label="Start"
              onPress={() => startSession({ condition, mode: 'standard' })}
            />
          </>
        }
      >
        <GameTitle gameId={gameId} />
        {!canPinTallFooter && <GuideButton gameId={gameId} level={condition.level} />}
        <Section title="Level">
          <SegmentedControl
            label="Level"
            segments={LEVEL_SEGMENTS}
            value={condition.level}
            onChange={setLevel}
          />
          <ThemedText variant="caption" color="textSecondary">
            {levelDescriptions[condition.level]}
          </ThemedText>
          <LevelSuggestion condition={condition} onAccept={setLevel} />
        </Section>
        {GAME_DEFINITIONS[gameId].optionFields.map((field) => (
          <OptionControl
            key={field.key}
            field={field}
            value={condition.options[field.key]}
            onChange={(value) => setOption(field, value)}
          />
        ))}
        <ConditionBest conditionKey={buildConditionKey(condition)} />
        <Section title="How to play">
          <ThemedText>{instructions}</ThemedText>
          <ThemedText>{scoringDescription}</ThemedText>
        </Section>
      </ScrollBody>
    </ScreenFrame>
  );
}
