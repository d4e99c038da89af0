import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

/** A view's width. Until its first layout, this is the window's width less `expectedMargin`. */
export function useMeasuredWidth(expectedMargin = 0): {
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const window = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);

  return {
    width: measuredWidth || window.width - expectedMargin,
    onLayout: (event) => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}
