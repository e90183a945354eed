import type { PackageManifest, PackagePart } from '@/api/generated';
import type { StoredPart } from '@/database/downloadPartQueries';

interface TransferPlan {
  missingParts: PackagePart[];
  missingBytes: number;
  /** Bytes that an interrupted transfer of this download or update has already stored. */
  resumedBytes: number;
}

/** Downloading, resuming and updating are one operation: fetch the parts that the phone lacks. */
export function planTransfer(manifest: PackageManifest, storedParts: StoredPart[]): TransferPlan {
  // The map reads one directory per tile version, so tiles of another version do not count.
  const usableParts = new Map(
    storedParts
      .filter((part) => part.tileVersion === null || part.tileVersion === manifest.tileVersion)
      .map((part) => [part.sha256, part]),
  );
  const plan: TransferPlan = { missingParts: [], missingBytes: 0, resumedBytes: 0 };
  for (const part of manifest.parts) {
    const storedPart = usableParts.get(part.sha256);
    if (!storedPart) {
      plan.missingParts.push(part);
      plan.missingBytes += part.bytes;
    } else if (!storedPart.isInstalled) {
      plan.resumedBytes += part.bytes;
    }
  }
  return plan;
}
