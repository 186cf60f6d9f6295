import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const PYTHON_PATH = 'server/.venv/bin/python';
const API_PORT = process.env.PORT ?? '8000';
const HEALTH_POLL_INTERVAL_MS = 250;

async function isApiHealthy(): Promise<boolean> {
  const response = await fetch(`http://127.0.0.1:${API_PORT}/health`).catch(() => null);
  return response?.ok ?? false;
}

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function startDevServers(): Promise<void> {
  if (spawnSync(PYTHON_PATH, ['-c', 'import fastapi, resvg_py']).status !== 0) {
    exitWithMessage('The server packages are missing. Run: poetry -C server install');
  }
  if (await isApiHealthy()) {
    exitWithMessage(`Port ${API_PORT} is in use. Stop the other server, or set PORT.`);
  }

  // The API starts first, so that its error or its test logins are not lost in Metro's output.
  const api = spawn(PYTHON_PATH, ['-m', 'dev.server'], { stdio: ['ignore', 'inherit', 'inherit'] });
  api.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => api.kill());
  process.on('SIGINT', () => api.kill());
  process.on('SIGTERM', () => api.kill());
  while (!(await isApiHealthy())) {
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }

  // Metro inherits the terminal, which it needs to show the QR code and read key commands.
  const metro = spawn('expo', ['start', 'dev', ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { ...process.env, PORT: undefined, EXPO_PUBLIC_DEV_API_PORT: API_PORT },
  });
  process.on('exit', () => metro.kill());
  await once(metro, 'exit');
  api.kill();
}

void startDevServers();
