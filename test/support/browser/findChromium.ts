import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH` or the executable on `PATH`, and exits with one line if there is none. */
export function findChromium() {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) =>
        process.env.PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
      );

  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (executablePath) return executablePath;

  console.error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  process.exit(1);
}
