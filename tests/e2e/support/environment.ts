import { execSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const SERVER_PORT = Number(process.env.E2E_PORT ?? 8453);
export const PREVIEW_PORT = SERVER_PORT + 1;
export const SERVER_URL = `https://localhost:${SERVER_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const DATA_DIRECTORY = path.join(tmpdir(), `alcada-e2e-${SERVER_PORT}`);

export function findChromiumPath(): string {
  return process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();
}
