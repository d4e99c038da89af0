import { File } from 'expo-file-system';
import { Asset, MediaLibrary } from 'expo-media-library';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { Media } from '../services/media.ts';

import { writeCacheFile } from './cacheFile.ts';

export const media: Media = {
  async captureView(view, options) {
    const uri = await captureRef(view, {
      ...options,
      sizeUnit: 'px',
      quality: 0.95,
      // iOS then draws the view's layers itself. Its default snapshot can be blank off the screen.
      useRenderInContext: true,
    });
    try {
      return await new File(uri).bytes();
    } finally {
      releaseCapture(uri);
    }
  },

  async requestSavePermission() {
    const isWriteOnly = true;
    return (await MediaLibrary.requestPermissions(isWriteOnly, [])).granted;
  },

  async saveImage({ name, bytes }) {
    const file = await writeCacheFile(name, bytes);
    try {
      await Asset.create(file.uri);
    } finally {
      file.delete();
    }
  },
};
