import { useState } from 'react';

import { GAME_METADATA, type GameId, type Level } from '../../constants/games';
import { TUTORIAL_BUILDERS } from '../../games/tutorials';
import { useHasPlayed } from '../../hooks/useHasPlayed';
import { useLastPlayedCondition } from '../../hooks/useLastPlayedCondition';
import { useStartSession } from '../../hooks/useStartSession';
import { useTheme } from '../../hooks/useTheme';
import { buildConditionKey } from '../../session/condition';
import { TutorialScreen } from '../tutorial/TutorialScreen';
import { ActionButton } from '../ui/ActionButton';
import { BackHeader } from '../ui/BackHeader';
import { InfoIcon } from '../ui/icons';
import { ScreenFrame } from '../ui/ScreenFrame';
import { ScrollBody } from '../ui/ScrollBody';
import { ConditionBest } from './ConditionBest';
import { ConditionControls } from './ConditionControls';
import { GuideButton } from './GuideButton';
import { RulePanel } from './RulePanel';

interface SetupScreenProps {
  gameId: GameId;
  /** Replaces the level of the last played condition. */
  initialLevel: Level | undefined;
}

export function SetupScreen({ gameId, initialLevel }: SetupScreenProps) {
  const { canPinTallFooter } = useTheme();
  const startSession = useStartSession();
  const hasPlayed = useHasPlayed(gameId);
  const lastCondition = useLastPlayedCondition(gameId);
  const [condition, setCondition] = useState({
    ...lastCondition,
    level: initialLevel ?? lastCondition.level,
  });
  const [isRuleExpanded, setIsRuleExpanded] = useState(false);
  const [isTutorialOpen, setIsTutorialOpen] = useState(false);
  const buildTutorial = TUTORIAL_BUILDERS[gameId];

  function handleStart() {
    setIsTutorialOpen(false);
    startSession({ condition, mode: 'standard' });
  }

  if (buildTutorial && isTutorialOpen) {
    return (
      <TutorialScreen
        tutorial={buildTutorial(condition.options)}
        condition={condition}
        onClose={() => setIsTutorialOpen(false)}
        onStart={handleStart}
      />
    );
  }
  return (
    <ScreenFrame header={<BackHeader title={GAME_METADATA[gameId].name} />}>
      <ScrollBody
        footer={
          <>
            {canPinTallFooter && <GuideButton gameId={gameId} level={condition.level} />}
            <ActionButton label="Start" onPress={handleStart} />
          </>
        }
      >
        {hasPlayed && (
          <ActionButton
            label="How to play"
            icon={InfoIcon}
            variant="plain"
            isSmall
            aria-expanded={isRuleExpanded}
            onPress={() => setIsRuleExpanded(!isRuleExpanded)}
          />
        )}
        {(!hasPlayed || isRuleExpanded) && (
          <RulePanel
            condition={condition}
            onOpenTutorial={buildTutorial && (() => setIsTutorialOpen(true))}
          />
        )}
        {!canPinTallFooter && <GuideButton gameId={gameId} level={condition.level} />}
        <ConditionControls condition={condition} onChange={setCondition} />
        <ConditionBest conditionKey={buildConditionKey(condition)} />
      </ScrollBody>
    </ScreenFrame>
  );
}
