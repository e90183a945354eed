import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns the path of `name` among the real data sets, or null, with a message, if it is absent. */
export function findDataPath(name: string): string | null {
  const dataPath = path.join(process.env.DAYMARK_DATA_DIRECTORY ?? '../shared/data', name);
  if (existsSync(dataPath)) return dataPath;
  console.log(`Skipped: ${dataPath} does not exist. Set DAYMARK_DATA_DIRECTORY to use other data.`);
  return null;
}
