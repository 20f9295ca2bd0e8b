import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useStores } from '../../hooks/useStores';

/** Opens Results, over Home, for a session that launch saved because it could not continue. */
export function LaunchResultRedirect() {
  const { sessionStore } = useStores();
  const pathname = usePathname();

  const openResult = useEffectEvent(() => {
    if (!sessionStore.getState().result) return;
    // `dismissTo` replaces the screen that a link opened.
    if (pathname === '/') router.push('/results');
    else router.dismissTo('/results');
  });
  useEffect(() => openResult(), []);

  return null;
}
