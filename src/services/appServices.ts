import type { AccessibilityService } from './accessibility';
import type { AdService } from './ads';
import type { HapticsService } from './haptics';
import type { IdService } from './ids';
import type { LogService } from './log';
import type { RegionService } from './region';
import type { ShareService } from './share';
import type { KeyValueStorage } from './storage/keyValueStorage';

/** What an entry point passes in. */
export interface AppServices {
  storage: KeyValueStorage;
  accessibilityService: AccessibilityService;
  adService: AdService;
  hapticsService: HapticsService;
  idService: IdService;
  logService: LogService;
  regionService: RegionService;
  shareService: ShareService;
}
