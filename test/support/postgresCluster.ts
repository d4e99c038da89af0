import { execFile, execFileSync } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { findFreePort } from './serverProcess.ts';

const runProgram = promisify(execFile);

/** Debian keeps the server programs outside PATH. */
async function getSearchPath() {
  const { stdout } = await runProgram('pg_config', ['--bindir']).catch(() => ({ stdout: '' }));
  return [stdout.trim(), process.env.PATH].filter(Boolean).join(path.delimiter);
}

/** PostgreSQL refuses to run as root. */
function getClusterOwner() {
  if (process.getuid?.() !== 0) return null;
  const readId = (flag) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return { uid: readId('-u'), gid: readId('-g') };
}

/** Starts a private PostgreSQL cluster in a temporary directory, for tests that stop or replace it. */
export async function startPostgresCluster() {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'creator-planner-postgres-'));
  const owner = getClusterOwner();
  if (owner) await fs.chown(directory, owner.uid, owner.gid);

  const port = await findFreePort();
  const databaseUrl = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const dataDirectory = path.join(directory, 'data');
  const env = { PATH: await getSearchPath(), PGDATA: dataDirectory, LC_ALL: 'C' };

  const runTool = (name, ...args) => runProgram(name, args, { ...owner, env, cwd: directory });
  const start = () => runTool('pg_ctl', 'start', '--log=server.log');
  const stop = (mode) => runTool('pg_ctl', 'stop', `--mode=${mode}`);

  async function initializeCluster() {
    await runTool('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
    await fs.appendFile(
      path.join(dataDirectory, 'postgresql.conf'),
      `listen_addresses = '127.0.0.1'\nport = ${port}\nunix_socket_directories = ''\nfsync = off\n`,
    );
    await start();
  }
  await initializeCluster();

  return {
    databaseUrl,
    start,
    /** Mode `fast` is a clean shutdown. After `immediate`, the next start runs crash recovery. */
    stop,
    createBackup: () => runTool('pg_dump', '--format=custom', '--file=backup.dump', databaseUrl),

    /** Replaces the cluster with a new one that holds the last backup. */
    async restoreBackup() {
      await stop('immediate');
      await fs.rm(dataDirectory, { recursive: true });
      await initializeCluster();
      await runTool('pg_restore', '--single-transaction', `--dbname=${databaseUrl}`, 'backup.dump');
    },

    async close() {
      await stop('immediate').finally(() => fs.rm(directory, { recursive: true }));
    },
  };
}
