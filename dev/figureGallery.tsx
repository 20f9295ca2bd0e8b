// Draws many questions' figures on one page, for the screenshot run.
import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';

import { FigureView } from '../src/components/figures/FigureView';
import { ServicesProvider } from '../src/components/shell/ServicesProvider';
import { DataTable } from '../src/components/ui/DataTable';
import { GameTheme } from '../src/components/ui/GameTheme';
import { MathText } from '../src/components/ui/MathText';
import { StepList } from '../src/components/ui/StepList';
import { ThemedText } from '../src/components/ui/ThemedText';
import { GUTTER, SPACE } from '../src/constants/theme';
import { formatCorrectAnswer } from '../src/games/answerFormat';
import { useAppReady } from '../src/hooks/useAppReady';
import { useTheme } from '../src/hooks/useTheme';
import type { AppServices } from '../src/services/appServices';
import { GALLERY_ENTRIES_KEY, type GalleryEntry } from './galleryEntries';

function EntryView({ title, width, content }: GalleryEntry) {
  const { isLargeText } = useTheme();
  const { prompt, table, figure, explanation, steps = [] } = content;
  return (
    <View style={[styles.entry, { width }]}>
      <ThemedText role="heading" variant="caption" color="accent" maxFontSizeMultiplier={1}>
        {title}
      </ThemedText>
      <MathText variant="button">{prompt}</MathText>
      {table && <DataTable table={table} />}
      {figure && <FigureView figure={figure} width={width} />}
      <MathText variant="label" color="success">
        {formatCorrectAnswer(content)}
      </MathText>
      {!isLargeText && <MathText color="textSecondary">{explanation}</MathText>}
      {!isLargeText && <StepList steps={steps} />}
    </View>
  );
}

function FigureGallery({ entries }: { entries: readonly GalleryEntry[] }) {
  const { colors } = useTheme();
  if (!useAppReady()) return null;
  return (
    <View role="main" style={[styles.gallery, { backgroundColor: colors.background }]}>
      {entries.map((entry, index) => (
        <GameTheme key={index} gameId={entry.gameId}>
          <EntryView {...entry} />
        </GameTheme>
      ))}
    </View>
  );
}

export function registerFigureGallery(services: AppServices): void {
  const entries = JSON.parse(sessionStorage.getItem(GALLERY_ENTRIES_KEY) ?? '[]') as GalleryEntry[];
  registerRootComponent(() => (
    <ServicesProvider services={services}>
      <FigureGallery entries={entries} />
    </ServicesProvider>
  ));
}

const styles = StyleSheet.create({
  gallery: { position: 'absolute', width: '100%', flexDirection: 'row', flexWrap: 'wrap' },
  entry: { margin: GUTTER, gap: SPACE.md },
});
