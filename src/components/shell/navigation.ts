import { router } from 'expo-router';

/** Pops back to Home; `Redirect` would put a second Home on the stack. */
export function navigateHome() {
  router.dismissTo('/');
}

export function navigateBack() {
  if (router.canGoBack()) router.back();
}
