import { deviceRegionService, type RegionService } from '../src/services/region';

/** For screenshots in Chromium, where expo-localization reports no clock format. */
export const previewRegionService: RegionService = {
  readRegion() {
    const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
    return { ...deviceRegionService.readRegion(), uses24HourClock: !hour12 };
  },
};
