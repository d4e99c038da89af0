import { openTab } from './interactions.ts';
import { launchApp } from './launchApp.tsx';

export async function launchPlanner(options) {
  const app = await launchApp(options);
  await openTab('Planner');
  return app;
}
