import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { WeekLayout } from './weekLayout.ts';

interface WeekMeasurement {
  layout: WeekLayout;
  /** The viewport's parent must start at the top of the window. */
  measureViewport: (event: LayoutChangeEvent) => void;
  measureContent: (width: number, height: number) => void;
  measureHeader: (event: LayoutChangeEvent) => void;
  measureDay: (dayIndex: number, event: LayoutChangeEvent) => void;
}

const UNMEASURED_LAYOUT: WeekLayout = {
  viewportTop: 0,
  viewportHeight: 0,
  contentHeight: 0,
  headerHeight: 0,
  dayHeights: [0, 0, 0, 0, 0, 0, 0],
};

export function useWeekLayout(): WeekMeasurement {
  const [layout, setLayout] = useState(UNMEASURED_LAYOUT);

  function updateLayout(changes: Partial<WeekLayout>): void {
    setLayout((current) => ({ ...current, ...changes }));
  }

  function measureDay(dayIndex: number, { nativeEvent }: LayoutChangeEvent): void {
    setLayout((current) => ({
      ...current,
      dayHeights: current.dayHeights.map((height, index) =>
        index === dayIndex ? nativeEvent.layout.height : height,
      ),
    }));
  }

  return {
    layout,
    measureViewport: ({ nativeEvent }) =>
      updateLayout({
        viewportTop: nativeEvent.layout.y,
        viewportHeight: nativeEvent.layout.height,
      }),
    measureContent: (_width, contentHeight) => updateLayout({ contentHeight }),
    measureHeader: ({ nativeEvent }) => updateLayout({ headerHeight: nativeEvent.layout.height }),
    measureDay,
  };
}
