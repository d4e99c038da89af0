import { captureRef } from 'react-native-view-shot';

import type { Media } from '../../apps/mobile/src/services/media.ts';

import { downloadFile } from './browserSharing.ts';

/** Downloads images, in place of saving them to Photos. */
export const browserMedia: Media = {
  async captureView(view, options) {
    const dataUri = await captureRef(view, { ...options, result: 'data-uri' });
    return (await fetch(dataUri)).bytes();
  },
  requestSavePermission: async () => true,
  saveImage: ({ name, bytes }) => downloadFile({ name, mimeType: 'image/png', content: bytes }),
};
