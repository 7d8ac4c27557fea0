import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { BACKEND_PORT, BUNDLER_PORT, DEMO_PHONE_IDS } from '../demo';

const { values: options } = parseArgs({ options: { lan: { type: 'boolean' } } });
const children: ChildProcess[] = [];

function stopChildren(): void {
  children.forEach((child) => child.kill('SIGTERM'));
}

/** Stops every other child process when `child` exits. */
function superviseChild(child: ChildProcess): void {
  children.push(child);
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}

function printInstructions(): void {
  console.log(`
Open each address in its own browser window, side by side:

  Fresh install   http://localhost:${BUNDLER_PORT}
${DEMO_PHONE_IDS.map((id) => `  Demo couple     http://${id}.localhost:${BUNDLER_PORT}`).join('\n')}

Sign-in codes are printed here. Ctrl-C stops everything.
For a development build on a phone in this network: npm run dev -- --lan
`);
}

function startBundler(): void {
  const expoArguments = ['start', 'dev', '--dev-client', '--port', String(BUNDLER_PORT)];
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
  };
  superviseChild(
    spawn(
      process.execPath,
      [require.resolve('expo/bin/cli'), ...expoArguments, options.lan ? '--lan' : '--localhost'],
      { env, stdio: 'inherit' },
    ),
  );
}

function startBackend(onListening: () => void): void {
  const backendArguments = ['--port', String(BACKEND_PORT), ...(options.lan ? ['--lan'] : [])];
  const backend = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts', ...backendArguments], {
    cwd: 'backend',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  superviseChild(backend);
  createInterface(backend.stdout).on('line', (line) => {
    console.log(line);
    if (line.startsWith('Backend listening on')) onListening();
  });
}

if (!existsSync('backend/node_modules')) {
  console.error('backend/node_modules is missing. Run: npm ci --prefix backend');
  process.exit(1);
}

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);
startBackend(() => {
  printInstructions();
  startBundler();
});
