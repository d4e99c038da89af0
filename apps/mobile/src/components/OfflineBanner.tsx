import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOnline } from '../data/useIsOnline.ts';
import { Banner } from '../ui/Banner.tsx';

interface OfflineBannerProps {
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the app is online. */
export function OfflineBanner({
  message = 'Changes sync when you’re back',
  style,
}: OfflineBannerProps): ReactNode {
  const isOnline = useIsOnline();
  return !isOnline && <Banner icon={WifiOff} title="Offline" message={message} style={style} />;
}
