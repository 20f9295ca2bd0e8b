import { View } from 'react-native';

import { DIGIT_SPEEDS_SEC } from '../../constants/settings';
import { useSettingsStore } from '../../hooks/useStores';
import { formatCount } from '../../utils/numberFormat';
import { layoutStyles } from '../ui/layoutStyles';
import { RowPanel } from '../ui/Panel';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';
import { ThemedText } from '../ui/ThemedText';

const MOTION_SEGMENTS = [
  { value: 'system', label: 'Follow system' },
  { value: 'on', label: 'Always on' },
] as const;
const NUMBER_FORMAT_SEGMENTS = [
  { value: 'system', label: 'System' },
  { value: 'decimalPoint', label: '1,234.5', spokenLabel: 'Decimal point', textKind: 'verbatim' },
  { value: 'decimalComma', label: '1.234,5', spokenLabel: 'Decimal comma', textKind: 'verbatim' },
] as const;
const SPEED_SEGMENTS = DIGIT_SPEEDS_SEC.map((value) => ({
  value,
  label: `${value.toFixed(1)} s`,
  spokenLabel: formatCount(value, 'second'),
}));

export function PreferenceSections() {
  const { settings, updateSettings } = useSettingsStore((state) => state);

  return (
    <>
      <Section title="Display">
        <RowPanel>
          <View style={layoutStyles.stack}>
            <ThemedText variant="label">Reduce motion</ThemedText>
            <SegmentedControl
              label="Reduce motion"
              segments={MOTION_SEGMENTS}
              value={settings.reduceMotion}
              onChange={(reduceMotion) => updateSettings({ reduceMotion })}
            />
          </View>
          <SwitchRow
            label="High contrast"
            description="Also on when your phone asks for it"
            value={settings.highContrast}
            onChange={(highContrast) => updateSettings({ highContrast })}
          />
          <View style={layoutStyles.stack}>
            <ThemedText variant="label">Number format</ThemedText>
            <SegmentedControl
              label="Number format"
              segments={NUMBER_FORMAT_SEGMENTS}
              value={settings.numberFormat}
              onChange={(numberFormat) => updateSettings({ numberFormat })}
            />
          </View>
        </RowPanel>
      </Section>
      <Section title="Play">
        <RowPanel>
          <View style={layoutStyles.stack}>
            <View>
              <ThemedText variant="label">Digit display speed</ThemedText>
              <ThemedText variant="caption" color="textSecondary">
                How long Digit Span shows each digit
              </ThemedText>
            </View>
            <SegmentedControl
              label="Digit display speed"
              segments={SPEED_SEGMENTS}
              value={settings.digitSpeedSec}
              onChange={(digitSpeedSec) => updateSettings({ digitSpeedSec })}
            />
          </View>
          <SwitchRow
            label="Haptics"
            value={settings.haptics}
            onChange={(haptics) => updateSettings({ haptics })}
          />
        </RowPanel>
      </Section>
    </>
  );
}
