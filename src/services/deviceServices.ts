import { deviceAccessibilityService } from './accessibility';
import type { AppServices } from './appServices';
import { deviceHapticsService } from './haptics';
import { deviceIdService } from './ids';
import { deviceLogService } from './log';
import { deviceRegionService } from './region';
import { deviceShareService } from './share';
import { deviceStorage } from './storage/deviceStorage';

export const deviceServices: Omit<AppServices, 'adService'> = {
  storage: deviceStorage,
  accessibilityService: deviceAccessibilityService,
  hapticsService: deviceHapticsService,
  idService: deviceIdService,
  logService: deviceLogService,
  regionService: deviceRegionService,
  shareService: deviceShareService,
};
