import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { expect } from '@playwright/test';
import { create } from 'axios';

/** Starts the backend's dev entry on a free port, with a throwaway database. */
export async function startBackend() {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/main.ts', '--port', '0', '--throwaway'],
    { cwd: 'backend', stdio: ['ignore', 'pipe', 'pipe'] },
  );
  const logLines: string[] = [];
  createInterface(child.stderr).on('line', (line) => logLines.push(line));
  const drainLog = () => logLines.splice(0).join('\n');
  const exit = once(child, 'close');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const match = line.match(/Backend listening on (\S+)/);
      if (match) resolve(match[1]);
    });
    exit.then(([code]) =>
      reject(new Error(`The backend exited with code ${code}:\n${drainLog()}`)),
    );
  });
  const http = create({ baseURL: url, proxy: false });

  return {
    url,
    http,
    /** Returns what the backend wrote to stderr since the previous call. */
    drainLog,
    /** Waits for an email or SMS to `recipient`, and returns the newest `{ text, code, link }`. */
    async readLatestMessage(recipient: string) {
      const listMessages = async () =>
        (await http.get('/dev/inbox', { params: { to: recipient } })).data;
      await expect.poll(listMessages).not.toHaveLength(0);
      return (await listMessages())[0];
    },
    async stopProcess() {
      child.kill('SIGTERM');
      await exit;
    },
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
