import { Share } from 'react-native';

export interface ShareService {
  shareText(message: string): void;
}

export const deviceShareService: ShareService = {
  shareText(message) {
    // A cancelled share may reject or never settle, and needs no response.
    Share.share({ message }).catch(() => {});
  },
};
