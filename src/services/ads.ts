import type { ReactElement } from 'react';

export interface ConsentState {
  canRequestAds: boolean;
  isPrivacyOptionsRequired: boolean;
}

/** Any call may reject, for example when the device is offline. */
export interface AdService {
  getConsentState(): Promise<ConsentState>;
  /** Resolves to the loaded banner, or to null if there is none. Stops loading on `signal`. */
  loadBanner(signal: AbortSignal): Promise<ReactElement | null>;
  showPrivacyOptions(): Promise<void>;
}

export const noopAdService: AdService = {
  getConsentState: async () => ({ canRequestAds: false, isPrivacyOptionsRequired: false }),
  loadBanner: async () => null,
  showPrivacyOptions: async () => {},
};
