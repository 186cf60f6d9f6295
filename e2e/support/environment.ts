import { existsSync } from 'node:fs';
import path from 'node:path';

export const API_URL = `http://127.0.0.1:${process.env.E2E_API_PORT ?? 8010}`;
export const APP_URL = `http://127.0.0.1:${process.env.E2E_APP_PORT ?? 8091}`;

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the URL of `databaseName` on the PostgreSQL server of DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  url.pathname = databaseName;
  return url.toString();
}

/** Returns CHROMIUM_PATH, or else the first Chromium on PATH. */
export function getChromiumPath(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}
