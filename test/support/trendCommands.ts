import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

/** Writes a file into a directory that is deleted after the current test, and returns its path. */
export async function writeTemporaryFile(name, content) {
  const directory = await mkdtemp(path.join(tmpdir(), 'creator-planner-'));
  onTestFinished(() => rm(directory, { recursive: true }));

  const filePath = path.join(directory, name);
  await writeFile(filePath, content);
  return filePath;
}

/** Runs the `import` or `collect` command in a process that has only the given environment. */
export function runTrendCommand(name, commandArguments, environment) {
  const scriptPath = path.join(import.meta.dirname, `../../apps/server/src/trends/${name}/main.ts`);

  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [scriptPath, ...commandArguments],
      { env: environment },
      (error, stdout, stderr) => resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}
