import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Creator Planner',
  slug: 'creator-planner',
  scheme: 'creatorplanner',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};

export default config;
