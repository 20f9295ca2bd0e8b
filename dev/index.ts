import * as v from 'valibot';

import { registerApp } from '../src/registerApp';
import { deviceServices } from '../src/services/deviceServices';
import { BANNER_SCENARIOS, CONSENT_SCENARIOS, createFakeAdService } from './fakeAdService';
import { previewAccessibilityService } from './previewAccessibilityService';

const adService = createFakeAdService({
  consent: v.parse(v.picklist(CONSENT_SCENARIOS), process.env.EXPO_PUBLIC_AD_CONSENT ?? 'refused'),
  banner: v.parse(v.picklist(BANNER_SCENARIOS), process.env.EXPO_PUBLIC_AD_BANNER ?? 'banner'),
});
const isPreview = process.env.EXPO_PUBLIC_PREVIEW === '1';

registerApp({
  ...deviceServices,
  adService,
  ...(isPreview && { accessibilityService: previewAccessibilityService }),
});
