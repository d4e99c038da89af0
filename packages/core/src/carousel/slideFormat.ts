import type { Platform } from '../platforms.ts';

/** Slides are designed on a canvas of this width, and scaled to the width that displays them. */
const CANVAS_WIDTH = 360;
const PIXELS_PER_CANVAS_UNIT = 3;

export interface Size {
  width: number;
  height: number;
}

/** In canvas units. */
export interface SlideFormat extends Size {
  /** The edges that the platform covers with its own controls. */
  insets: { top: number; bottom: number; side: number };
}

const NO_INSETS = { top: 0, bottom: 0, side: 0 };

export const SLIDE_FORMATS: Record<Platform, SlideFormat> = {
  instagram: { width: CANVAS_WIDTH, height: 450, insets: NO_INSETS },
  tiktok: { width: CANVAS_WIDTH, height: 640, insets: { top: 36, bottom: 132, side: 20 } },
  youtube: { width: CANVAS_WIDTH, height: 360, insets: NO_INSETS },
  linkedin: { width: CANVAS_WIDTH, height: 450, insets: NO_INSETS },
};

/** The size of an exported slide, in pixels. */
export function getImageSize({ width, height }: SlideFormat): Size {
  return { width: width * PIXELS_PER_CANVAS_UNIT, height: height * PIXELS_PER_CANVAS_UNIT };
}
