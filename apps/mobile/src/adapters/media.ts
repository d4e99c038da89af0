import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { Media } from '../services/media.ts';

import { writeCacheFile } from './cacheFile.ts';

export const media: Media = {
  async captureView(view, options) {
    const uri = await captureRef(view, { ...options, sizeUnit: 'px', quality: 0.95 });
    const bytes = await new File(uri).bytes();
    releaseCapture(uri);
    return bytes;
  },
  async requestSavePermission() {
    const isWriteOnly = true;
    return (await requestPermissionsAsync(isWriteOnly, [])).granted;
  },
  async saveImage({ name, bytes }) {
    const file = await writeCacheFile(name, bytes);
    await Asset.create(file.uri);
    file.delete();
  },
};
