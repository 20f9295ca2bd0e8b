import * as v from 'valibot';

import { registerApp } from '../src/registerApp';
import { deviceServices } from '../src/services/deviceServices';
import { BANNER_SCENARIOS, CONSENT_SCENARIOS, createFakeAdService } from './fakeAdService';
import { hasGalleryEntries } from './galleryEntries';
import { previewAccessibilityService } from './previewAccessibilityService';
import { previewRegionService } from './previewRegionService';
import { createSampleStorage } from './sampleStorage';

const adService = createFakeAdService({
  consent: v.parse(v.picklist(CONSENT_SCENARIOS), process.env.EXPO_PUBLIC_AD_CONSENT ?? 'refused'),
  banner: v.parse(v.picklist(BANNER_SCENARIOS), process.env.EXPO_PUBLIC_AD_BANNER ?? 'banner'),
});
const isPreview = process.env.EXPO_PUBLIC_PREVIEW === '1';
const sampleSessionCount = Number(
  v.parse(v.pipe(v.string(), v.digits()), process.env.EXPO_PUBLIC_SAMPLE_SESSIONS ?? '0'),
);

const services = {
  ...deviceServices,
  adService,
  ...(sampleSessionCount > 0 && {
    storage: createSampleStorage(deviceServices.storage, sampleSessionCount),
  }),
  ...(isPreview && {
    accessibilityService: previewAccessibilityService,
    regionService: previewRegionService,
  }),
};

if (isPreview && hasGalleryEntries()) {
  // A static import would evaluate the figure code before Home, which the release does not.
  void import('./figureGallery').then(({ registerFigureGallery }) =>
    registerFigureGallery(services),
  );
} else {
  registerApp(services);
}
