function createRegion(regionCode, groupSeparator, decimalSeparator, uses24HourClock = true) {
  return { regionCode, groupSeparator, decimalSeparator, uses24HourClock };
}

/** One region per notation, with the separators that a phone reports for it. */
export const REGIONS = {
  GB: createRegion('GB', ',', '.'),
  US: createRegion('US', ',', '.', false),
  DE: createRegion('DE', '.', ','),
  FR: createRegion('FR', '\u202f', ','),
  CH: createRegion('CH', '’', '.'),
  EG: createRegion('EG', '\u066c', '\u066b', false),
};

export function createRegionService(region = REGIONS.GB) {
  return { readRegion: () => region };
}
