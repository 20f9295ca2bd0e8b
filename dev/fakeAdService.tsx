import { Panel } from '../src/components/ui/Panel';
import { ThemedText } from '../src/components/ui/ThemedText';
import type { AdService, ConsentState } from '../src/services/ads';

export const CONSENT_SCENARIOS = ['granted', 'refused', 'notRequired', 'offline'] as const;
export const BANNER_SCENARIOS = ['banner', 'delay', 'failure'] as const;
export const BANNER_DELAY_MS = 3000;

interface FakeAdScenario {
  consent: (typeof CONSENT_SCENARIOS)[number];
  banner: (typeof BANNER_SCENARIOS)[number];
}

function StubBanner() {
  return (
    <Panel>
      <ThemedText color="textSecondary" isCentered>
        Test banner
      </ThemedText>
    </Panel>
  );
}

export function createFakeAdService(scenario: FakeAdScenario): AdService {
  let consentState: ConsentState = {
    canRequestAds: scenario.consent !== 'refused',
    isPrivacyOptionsRequired: scenario.consent !== 'notRequired',
  };

  return {
    async getConsentState() {
      if (scenario.consent === 'offline') throw new Error('consent scenario is "offline"');
      return consentState;
    },
    async loadBanner() {
      if (scenario.banner === 'failure') throw new Error('banner scenario is "failure"');
      if (scenario.banner === 'delay')
        await new Promise((resolve) => setTimeout(resolve, BANNER_DELAY_MS));
      return <StubBanner />;
    },
    /** Simulates a consent form that inverts `canRequestAds`. */
    async showPrivacyOptions() {
      consentState = { ...consentState, canRequestAds: !consentState.canRequestAds };
    },
  };
}
