import type { ComponentRef } from 'react';
import type { View } from 'react-native';

export interface ImageFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface Media {
  /** Renders a mounted view to an image of `width` × `height` pixels. */
  captureView(
    view: ComponentRef<typeof View>,
    options: { width: number; height: number; format: 'png' | 'jpg' },
  ): Promise<Uint8Array<ArrayBuffer>>;
  /** Asks for write-only access to Photos. Returns whether it is granted. */
  requestSavePermission(): Promise<boolean>;
  saveImage(image: ImageFile): Promise<void>;
}
