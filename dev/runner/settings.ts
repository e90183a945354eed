import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

// Without a host, PostgreSQL is reached through its local socket as the current user.
const DATABASE_URL = process.env.DATABASE_URL || 'postgresql:///daymark';

export interface BackendOptions {
  /** Default: DATABASE_URL. */
  databaseUrl?: string;
  /** Replaces the database name in `databaseUrl`. */
  databaseName?: string;
  storageDirectory: string;
  apiPort: number;
  smtpPort: number;
  corsOrigins?: string[];
}

export const METRO_PORT = Number(process.env.DAYMARK_METRO_PORT || 8081);
export const PREVIEW_PORT = Number(process.env.DAYMARK_PREVIEW_PORT || 8082);

export const DEVELOPMENT_BACKEND: BackendOptions = {
  storageDirectory: path.resolve(PROJECT_DIRECTORY, process.env.STORAGE_DIRECTORY || '.daymark'),
  apiPort: Number(process.env.DAYMARK_API_PORT || 8000),
  smtpPort: Number(process.env.DAYMARK_SMTP_PORT || 1025),
};

export function getApiUrl({ apiPort }: BackendOptions): string {
  return `http://127.0.0.1:${apiPort}`;
}

export function getDatabaseUrl({
  databaseUrl = DATABASE_URL,
  databaseName,
}: BackendOptions): string {
  if (!databaseUrl.startsWith('postgres') || !URL.canParse(databaseUrl)) {
    throw new Error('DATABASE_URL must have the form postgresql://USER:PASSWORD@HOST:5432/daymark');
  }
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName ?? (url.pathname.slice(1) || 'daymark')}`;
  return url.href;
}
