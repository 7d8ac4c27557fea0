import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');

/** These take precedence over the developer's `.env`. */
export const EXAMPLE_SETTINGS = {
  APP_ID: 'com.example.alongside',
  API_URL: 'https://api.example.com',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
};

/** Runs an executable of node_modules/.bin without network access and returns its stdout. */
export function runTool(
  name: string,
  toolArguments: string[],
  { cwd = REPOSITORY_ROOT, settings = EXAMPLE_SETTINGS } = {},
): string {
  return execFileSync(path.join(REPOSITORY_ROOT, 'node_modules/.bin', name), toolArguments, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, ...settings, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Creates a directory that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'alongside-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
