import { ExpoRoot } from 'expo-router';

import { ServicesProvider } from './components/shell/ServicesProvider';
import type { AppServices } from './services/appServices';

export function App({ services }: { services: AppServices }) {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={require.context('../app')} />
    </ServicesProvider>
  );
}
