import { getCalendars, getLocales } from 'expo-localization';

import type { Region } from '../utils/region';

export interface RegionService {
  readRegion(): Region;
}

export const deviceRegionService: RegionService = {
  readRegion() {
    const [{ regionCode, decimalSeparator, digitGroupingSeparator }] = getLocales();
    const [{ uses24hourClock }] = getCalendars();
    return {
      regionCode,
      decimalSeparator,
      groupSeparator: digitGroupingSeparator,
      uses24HourClock: uses24hourClock,
    };
  },
};
