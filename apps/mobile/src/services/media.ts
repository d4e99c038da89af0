import type { ComponentRef } from 'react';
import type { View } from 'react-native';

export type CapturableView = ComponentRef<typeof View>;
export type ImageFormat = 'png' | 'jpg';
export type ImageBytes = Uint8Array<ArrayBuffer>;

export interface Media {
  /**
   * Renders a mounted view, on or off the screen, to an image of `width` × `height` pixels. The
   * result is resampled unless the view occupies exactly that many device pixels.
   */
  captureView(
    view: CapturableView,
    options: { width: number; height: number; format: ImageFormat },
  ): Promise<ImageBytes>;
  /** Asks for write-only access to Photos. Returns whether it is granted. */
  requestSavePermission(): Promise<boolean>;
  saveImage(image: { name: string; bytes: ImageBytes }): Promise<void>;
}
