import { useState } from 'react';
import { View } from 'react-native';

import { useConsentState } from '../../hooks/useAds';
import { useAnnouncement } from '../../hooks/useScreenReader';
import { useServices } from '../../hooks/useStores';
import { IconNote } from '../ui/IconNote';
import { CaretRightIcon, InfoIcon, LockSimpleIcon } from '../ui/icons';
import { layoutStyles } from '../ui/layoutStyles';
import { RowPanel } from '../ui/Panel';
import { Section } from '../ui/Section';
import { ThemedIcon } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

function AdPrivacyRow() {
  const { adService } = useServices();
  const [errorMessage, setErrorMessage] = useState<string>();
  useAnnouncement(errorMessage);

  function openPrivacyOptions() {
    setErrorMessage(undefined);
    adService
      .showPrivacyOptions()
      .catch(() => setErrorMessage('Could not open. Try again when you are online.'));
  }

  return (
    <Touchable
      aria-label="Ad privacy options"
      style={layoutStyles.row}
      onPress={openPrivacyOptions}
    >
      <View style={layoutStyles.fill}>
        <ThemedText variant="label">Ad privacy options</ThemedText>
        {errorMessage !== undefined && (
          <ThemedText variant="caption" color="danger">
            {errorMessage}
          </ThemedText>
        )}
      </View>
      <ThemedIcon icon={CaretRightIcon} color="textSecondary" />
    </Touchable>
  );
}

export function PrivacySection() {
  const consentState = useConsentState();
  return (
    <Section title="Privacy and about">
      <RowPanel>
        {consentState?.isPrivacyOptionsRequired && <AdPrivacyRow />}
        <IconNote icon={LockSimpleIcon}>
          Your history, bests and settings stay on this device. Sixwit does not sync them and
          excludes them from your phone’s backups. The network is used only for ads and privacy
          choices.
        </IconNote>
        <IconNote icon={InfoIcon}>
          Sixwit is a recreational game. It is not a medical tool and promises no cognitive gains.
        </IconNote>
      </RowPanel>
    </Section>
  );
}
