import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { GAME_METADATA } from '../../constants/games';
import { RADIUS, SPACE } from '../../constants/theme';
import { useLastPlayedCondition } from '../../hooks/useLastPlayedCondition';
import { useRecommendation } from '../../hooks/useRecommendation';
import { useStartSession } from '../../hooks/useStartSession';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import type { Recommendation } from '../../session/recommendation';
import { createScheduledPracticeRequest } from '../../session/skillPractice';
import { formatRelativeDate } from '../../utils/dateFormat';
import type { Notation } from '../../utils/notation';
import { formatCount } from '../../utils/numberFormat';
import { GameTheme } from '../ui/GameTheme';
import { CaretRightIcon } from '../ui/icons';
import { layoutStyles } from '../ui/layoutStyles';
import { Overline } from '../ui/Overline';
import { ThemedIcon } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

interface RecommendationButtonProps {
  recommendation: Recommendation;
  today: Date;
}

function describeRecommendation(recommendation: Recommendation, today: Date, notation: Notation) {
  const { name } = GAME_METADATA[recommendation.gameId];
  switch (recommendation.kind) {
    case 'scheduledPractice':
      return {
        title: `Review ${formatCount(recommendation.skills.length, 'question')}`,
        details: [name, `Level ${recommendation.level}`],
      };
    case 'nextLevel':
      return { title: `Try Level ${recommendation.level}`, details: [name] };
    case 'unplayedGame':
      return { title: `Try ${name}`, details: ['Not played yet'] };
    case 'leastRecentGame':
      return {
        title: `Play ${name}`,
        details: ['Last played', formatRelativeDate(recommendation.lastPlayedAt, today, notation)],
      };
  }
}

function RecommendationButton({ recommendation, today }: RecommendationButtonProps) {
  const { colors, isLargeText, notation } = useTheme();
  const startSession = useStartSession();
  const { gameId } = recommendation;
  const { options } = useLastPlayedCondition(gameId);
  const { title, details } = describeRecommendation(recommendation, today, notation);

  function openRecommendation() {
    switch (recommendation.kind) {
      case 'scheduledPractice':
        return startSession(createScheduledPracticeRequest(recommendation, options));
      case 'nextLevel':
        return router.navigate(`/setup/${gameId}?level=${recommendation.level}`);
      default:
        return router.navigate(`/setup/${gameId}`);
    }
  }

  return (
    <Touchable
      aria-label={`Up next: ${[title, ...details].join(', ')}`}
      style={[styles.card, { backgroundColor: colors.accent }]}
      onPress={openRecommendation}
    >
      <View style={layoutStyles.fill}>
        <Overline color="textOnAccent">Up next</Overline>
        <ThemedText variant="heading" color="textOnAccent">
          {title}
        </ThemedText>
        <ThemedText color="textOnAccent">{details.join(' · ')}</ThemedText>
      </View>
      {!isLargeText && <ThemedIcon icon={CaretRightIcon} color="textOnAccent" />}
    </Touchable>
  );
}

/** "Up next". Renders nothing if there is no recommendation. */
export function RecommendationCard() {
  const today = useToday();
  const recommendation = useRecommendation(today);
  if (!recommendation) return null;

  return (
    <GameTheme gameId={recommendation.gameId}>
      <RecommendationButton recommendation={recommendation} today={today} />
    </GameTheme>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS.panel,
  },
});
