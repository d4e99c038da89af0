import type { Size, SlideFormat } from '@creator-planner/core/carousel/slideFormat';
import type { ComponentType } from 'react';
import type { TextStyle } from 'react-native';

export interface Rectangle extends Size {
  x: number;
  y: number;
}

export interface ArtworkProps {
  format: SlideFormat;
  textArea: Rectangle;
  index: number;
  slideCount: number;
}

export interface SlidePalette {
  background: string;
  heading: string;
  /** The lead phrase of the cover's heading. */
  emphasis: string;
  text: string;
  /** The niche and the page number. */
  label: string;
}

/** Lengths are in canvas units. Colours are fixed, so an export is the same in dark mode. */
export interface SlideTheme {
  /** Stored on the device as the creator's choice. */
  id: string;
  title: string;
  coverPalette: SlidePalette;
  pagePalette: SlidePalette;
  coverHeadingSize: number;
  pageHeadingSize: number;
  textSize: number;
  headingStyle: TextStyle;
  emphasisStyle?: TextStyle;
  textStyle: TextStyle;
  labelStyle: TextStyle;
  /** The distance from the text area to the edges of the format's uncovered area. */
  margins: { top: number; bottom: number; side: number };
  /** SVG elements behind the text. */
  Artwork: ComponentType<ArtworkProps>;
}
