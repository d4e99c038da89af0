import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../services/services.ts';

const FEEDBACK_PLAYERS = {
  selection: selectionAsync,
  impact: impactAsync,
  success: notificationAsync,
};

export const haptics: Haptics = {
  playFeedback: (kind) => void FEEDBACK_PLAYERS[kind](),
};
