import {createStore, type StoreApi} from 'zustand';
import type {DeviceServices} from '@/shared/device/DeviceServices';
import type {ProofFields, QueuedMedia, QueuedProof} from './queuedProof';

const STORAGE_KEY_PREFIX = 'proof-queue/';

export interface ProofCapture {
  authorId: string;
  fields: ProofFields;
  photoUri: string | null;
  signaturePng: Uint8Array | null;
}

/** The proofs of every user of this phone that the server has not confirmed, oldest first. */
export interface ProofQueue {
  store: StoreApi<{items: QueuedProof[]}>;
  restoreItems(): Promise<void>;
  /** Resolves once the media files and the item are in durable storage. */
  addProof(capture: ProofCapture): Promise<void>;
  saveItem(item: QueuedProof): Promise<void>;
  removeItem(item: QueuedProof): Promise<void>;
}

export function createProofQueue({
  storage,
  files,
  generateId,
}: Pick<DeviceServices, 'storage' | 'files' | 'generateId'>): ProofQueue {
  const store = createStore<{items: QueuedProof[]}>(() => ({items: []}));

  function setItems(items: QueuedProof[]): void {
    store.setState({
      items: items.sort(
        (first, second) => first.sequenceNumber - second.sequenceNumber,
      ),
    });
  }

  function getOtherItems({fields}: QueuedProof): QueuedProof[] {
    return store.getState().items.filter(item => item.fields.id !== fields.id);
  }

  async function saveItem(item: QueuedProof): Promise<void> {
    await storage.setItem(
      STORAGE_KEY_PREFIX + item.fields.id,
      JSON.stringify(item),
    );
    setItems([...getOtherItems(item), item]);
  }

  async function saveMedia(
    format: 'jpeg' | 'png',
    writeFile: (uri: string) => Promise<void>,
  ): Promise<QueuedMedia> {
    const id = generateId();
    const fileName = `${id}.${format}`;
    await writeFile(files.getUri('documents', fileName));
    return {id, fileName, mediaType: `image/${format}`};
  }

  return {
    store,
    saveItem,
    async restoreItems() {
      const entries = await storage.listEntries(STORAGE_KEY_PREFIX);
      setItems(entries.map(([, value]) => JSON.parse(value) as QueuedProof));
    },
    async addProof({authorId, fields, photoUri, signaturePng}) {
      const photo =
        photoUri === null
          ? null
          : await saveMedia('jpeg', uri => files.copyFile(photoUri, uri));
      const signature =
        signaturePng &&
        (await saveMedia('png', uri => files.writeFile(uri, signaturePng)));
      const sequenceNumber =
        (store.getState().items.at(-1)?.sequenceNumber ?? 0) + 1;
      await saveItem({
        schemaVersion: 1,
        sequenceNumber,
        authorId,
        fields,
        photo,
        signature,
        refusal: null,
      });
    },
    async removeItem(item) {
      await storage.removeItem(STORAGE_KEY_PREFIX + item.fields.id);
      setItems(getOtherItems(item));
      for (const media of [item.photo, item.signature]) {
        if (media) {
          await files.deleteFile(files.getUri('documents', media.fileName));
        }
      }
    },
  };
}
