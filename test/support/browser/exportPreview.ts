import { execFileSync } from 'node:child_process';
import path from 'node:path';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../../dev/preview');
export const BUNDLE_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

/** Global setup: bundles the browser preview once. `REUSE_BUNDLE=1` keeps the previous bundle. */
export default function exportPreview() {
  if (process.env.REUSE_BUNDLE) return;

  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}
