import type { DownloadKey } from '@/database/downloadQueries';

/** The operator chooses trip ids, so escape what a path or a case-insensitive disk would misread. */
function encodePathSegment(id: string): string {
  return id.replace(/[^a-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

export function getUserDirectory(userId: string): string {
  return `downloads/${encodePathSegment(userId)}`;
}

export function getTripDirectory({ userId, tripId }: DownloadKey): string {
  return `${getUserDirectory(userId)}/${encodePathSegment(tripId)}`;
}

/** Holds `{z}/{x}/{y}` with no file extension, as the map's tile overlay requires. */
export function getTileDirectory(key: DownloadKey, tileVersion: number): string {
  return `${getTripDirectory(key)}/tiles/${tileVersion}`;
}

export function getImagePath(key: DownloadKey, sha256: string): string {
  return `${getTripDirectory(key)}/images/${sha256}.jpg`;
}

export function getTemporaryDirectory(key: DownloadKey): string {
  return `${getTripDirectory(key)}/temporary`;
}
