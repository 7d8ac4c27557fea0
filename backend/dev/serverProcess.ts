import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

const BACKEND_DIRECTORY = new URL('..', import.meta.url);
const HOST = '127.0.0.1';

export interface ServerProcess {
  url: string;
  pid: number;
  /** Sends SIGKILL and resolves when the process has exited. */
  kill(): Promise<void>;
}

/** Returns a production configuration. Processes on one database must share it, for its keys. */
export function createServerEnvironment(databaseUrl: string, smtpUrl: string): NodeJS.ProcessEnv {
  return {
    DATABASE_URL: databaseUrl,
    HOST,
    PORT: '0',
    PUBLIC_URL: 'https://api.alongside.test',
    TRUSTED_PROXY_COUNT: '0',
    LOCATION_KEY: randomBytes(32).toString('base64'),
    HASH_KEY: randomBytes(32).toString('base64'),
    SMTP_URL: smtpUrl,
    SMTP_REQUIRE_TLS: 'false',
    EMAIL_FROM: 'hello@alongside.test',
  };
}

async function readPort(output: Readable): Promise<number | null> {
  for await (const line of createInterface(output)) {
    const { port } = JSON.parse(line) as { port?: number };
    if (port !== undefined) {
      return port;
    }
  }
  return null;
}

/** Runs Node in the backend directory, and resolves when it logs a JSON line with its `port`. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: BACKEND_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const port = await readPort(child.stdout);
  if (port === null || child.pid === undefined) {
    throw new Error(`node ${nodeArguments.join(' ')} exited before it logged its port`);
  }
  // The server blocks on a full pipe.
  child.stdout.resume();
  return {
    url: `http://${HOST}:${port}`,
    pid: child.pid,
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
