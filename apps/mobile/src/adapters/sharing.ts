import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';

import type { Sharing } from '../services/services.ts';

import { deleteCacheFiles, writeCacheFile } from './cacheFile.ts';

export const sharing: Sharing = {
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ name, mimeType, content }) {
    const file = await writeCacheFile(name, content);
    await shareAsync(file.uri, { mimeType });
  },
  deleteSharedFiles: deleteCacheFiles,
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
