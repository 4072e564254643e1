import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { Agent } from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');

export interface ServerAddress {
  url: string;
  /** Trusts the server's development CA. */
  httpsAgent: Agent;
}

export interface DevServer extends ServerAddress {
  stop(): Promise<void>;
}

export function createHttpsAgent(dataDirectory: string): Agent {
  return new Agent({ ca: readFileSync(path.join(dataDirectory, 'ca.pem')) });
}

/** Starts the real server on a free port, with a newly seeded database. */
export async function startDevServer(): Promise<DevServer> {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'alcada-'));
  const serverProcess = spawn(
    '.venv/bin/python',
    ['-m', 'dev', '--port', '0', '--data-directory', dataDirectory],
    {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const processExit = once(serverProcess, 'exit');

  async function stop(): Promise<void> {
    serverProcess.kill('SIGKILL');
    await processExit;
    rmSync(dataDirectory, { recursive: true });
  }

  for await (const line of createInterface(serverProcess.stdout)) {
    if (line.startsWith('Serving ')) {
      return { url: line.replace('Serving ', ''), httpsAgent: createHttpsAgent(dataDirectory), stop };
    }
  }
  throw new Error('The development server exited before it started listening');
}
