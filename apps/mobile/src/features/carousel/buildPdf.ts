import type { Size } from '@creator-planner/core/carousel/slideFormat';
import { pdf } from 'tinypdf';

/** A PDF with one page of `size` points per JPEG image. */
export function buildPdf(
  jpegImages: Uint8Array[],
  { width, height }: Size,
): Uint8Array<ArrayBuffer> {
  const document = pdf();
  for (const image of jpegImages) {
    document.page(width, height, (page) => page.image(image, 0, 0, width, height));
  }
  return new Uint8Array(document.build());
}
