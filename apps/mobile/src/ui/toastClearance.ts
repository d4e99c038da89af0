import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect } from 'react';

export const SetToastClearanceContext = createContext<((height: number) => void) | null>(null);

/** While the calling screen is focused, toasts stay `height` points above the bottom inset. */
export function useToastClearance(height: number): void {
  const setClearance = use(SetToastClearanceContext);
  const navigation = use(NavigationContext);

  useEffect(() => {
    const applyHeight = (): void => setClearance?.(height);
    if (!navigation || navigation.isFocused()) applyHeight();
    return navigation?.addListener('focus', applyHeight);
  }, [setClearance, navigation, height]);
}
