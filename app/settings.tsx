import { PreferenceSections } from '../src/components/settings/PreferenceSections';
import { PrivacySection } from '../src/components/settings/PrivacySection';
import { ResetButton } from '../src/components/settings/ResetButton';
import { BackHeader } from '../src/components/ui/BackHeader';
import { ScreenFrame } from '../src/components/ui/ScreenFrame';
import { ScrollBody } from '../src/components/ui/ScrollBody';

export default function SettingsRoute() {
  return (
    <ScreenFrame header={<BackHeader title="Settings" />}>
      <ScrollBody>
        <PreferenceSections />
        <PrivacySection />
        <ResetButton />
      </ScrollBody>
    </ScreenFrame>
  );
}
