import { getRandomValues, randomUUID } from 'expo-crypto';

export interface IdService {
  createSessionId(): string;
  createSeed(): number;
}

export const deviceIdService: IdService = {
  createSessionId: randomUUID,
  createSeed: () => new DataView(getRandomValues(new Uint8Array(4)).buffer).getUint32(0),
};
