import { registerApp } from './src/registerApp';
import { noopAdService } from './src/services/ads';
import { deviceServices } from './src/services/deviceServices';

registerApp({ ...deviceServices, adService: noopAdService });
