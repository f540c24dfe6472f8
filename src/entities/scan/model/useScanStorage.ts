import {useMemo} from 'react';
import type {KeyValueStorage} from '@/shared/device/storage';
import {useDevice} from '@/shared/services/AppServices';
import {useSession} from '@/shared/services/SessionContext';

interface StoredScan {
  id: string;
  scannedAt: string;
}

interface ScanStorage<Scan> {
  /** Oldest first. */
  listScans: () => Promise<Scan[]>;
  saveScan: (scan: Scan) => Promise<void>;
  removeScan: (scan: Scan) => Promise<void>;
}

/** With full storage a scan is still sent, and is kept while its screen is open. */
function ignoreStorageError(): void {}

function createScanStorage<Scan extends StoredScan>(
  storage: KeyValueStorage,
  keyPrefix: string,
): ScanStorage<Scan> {
  return {
    async listScans() {
      const keys = await storage.listKeys(keyPrefix);
      const values = await Promise.all(keys.map(key => storage.getItem(key)));
      return values
        .filter(json => json !== null)
        .map(json => JSON.parse(json) as Scan)
        .sort((first, second) =>
          first.scannedAt.localeCompare(second.scannedAt),
        );
    },
    saveScan: scan =>
      storage
        .setItem(keyPrefix + scan.id, JSON.stringify(scan))
        .catch(ignoreStorageError),
    removeScan: scan =>
      storage.removeItem(keyPrefix + scan.id).catch(ignoreStorageError),
  };
}

/** Holds the user's outstanding scans, each under its own key, so that they persist after their screen closes and across a restart. */
export function useScanStorage<Scan extends StoredScan>(
  storageKey: string,
): ScanStorage<Scan> {
  const {storage} = useDevice();
  const keyPrefix = `unsent-scans/${useSession().user.id}/${storageKey}/`;
  return useMemo(
    () => createScanStorage(storage, keyPrefix),
    [storage, keyPrefix],
  );
}
