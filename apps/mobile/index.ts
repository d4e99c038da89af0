import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { device } from './src/adapters/device.ts';
import { createDiagnostics } from './src/adapters/diagnostics.ts';
import { createDisplay } from './src/adapters/display.ts';
import { haptics } from './src/adapters/haptics.ts';
import { media } from './src/adapters/media.ts';
import { NativeTimePicker } from './src/adapters/NativeTimePicker.tsx';
import { createNetwork } from './src/adapters/network.ts';
import { createNotifications } from './src/adapters/notifications.ts';
import { sharing } from './src/adapters/sharing.ts';
import { createStorageFactory, secureStore } from './src/adapters/storage.ts';
import { App } from './src/App.tsx';
import type { Services } from './src/services/services.ts';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set');

const storage = createStorageFactory();
const services: Services = {
  apiUrl: apiUrl.replace(/\/$/, ''),
  network: createNetwork(),
  storage,
  secureStore,
  device,
  sharing,
  haptics,
  display: createDisplay(),
  notifications: createNotifications(),
  diagnostics: createDiagnostics({
    clientKey: process.env.EXPO_PUBLIC_STATSIG_CLIENT_KEY,
    storage: storage.openStorage('diagnostics'),
  }),
  media,
  TimePicker: NativeTimePicker,
};

const handleErrorByDefault = ErrorUtils.getGlobalHandler();
ErrorUtils.setGlobalHandler((error, isFatal) => {
  services.diagnostics.logError(error, 'uncaught');
  handleErrorByDefault(error, isFatal);
});

registerRootComponent(() => createElement(App, { services }));
