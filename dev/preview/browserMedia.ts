import type { Media } from '../../apps/mobile/src/services/media.ts';

import { downloadFile } from './browserSharing.ts';
import { renderElement } from './renderElement.ts';

const MIME_TYPES = { png: 'image/png', jpg: 'image/jpeg' };

/** Downloads images, in place of saving them to Photos. */
export const browserMedia: Media = {
  async captureView(view, { width, height, format }) {
    if (!(view instanceof HTMLElement)) throw new TypeError('view must be an HTMLElement');

    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(await renderElement(view), 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: MIME_TYPES[format], quality: 0.95 });
    return new Uint8Array(await blob.arrayBuffer());
  },
  requestSavePermission: async () =>
    confirm('A phone asks for permission to add photos. Download the slides?'),
  saveImage: ({ name, bytes }) => downloadFile({ name, mimeType: MIME_TYPES.png, content: bytes }),
};
