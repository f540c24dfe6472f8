import {LABEL_BATCH_KEY_PREFIX} from '@/entities/label/model/labelBatchKey';
import type {KeyValueStorage} from '@/shared/device/storage';
import type {AppServices} from '@/shared/services/AppServices';

async function removeLabelBatches(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.listKeys(LABEL_BATCH_KEY_PREFIX);
  await Promise.all(keys.map(key => storage.removeItem(key)));
}

/** Removes what a user read from the server. Their proofs and scans stay until they are sent. */
export async function clearUserData({
  device,
  queryClient,
}: AppServices): Promise<void> {
  queryClient.clear();
  await Promise.allSettled([
    device.files.clearCache(),
    removeLabelBatches(device.storage),
  ]);
}
