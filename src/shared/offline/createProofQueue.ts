import {newProofSchema, parseRequestPart, type Stop} from '@tramo/domain';
import {createStore, type StoreApi} from 'zustand';
import type {DeviceServices} from '@/shared/device/DeviceServices';
import {
  MEDIA_FORMATS,
  MEDIA_KINDS,
  queuedProofSchema,
  type MediaKind,
  type ProofFields,
  type QueuedMedia,
  type QueuedProof,
} from './queuedProof';

const STORAGE_KEY_PREFIX = 'proof-queue/';

const capturedFieldsSchema = newProofSchema.omit({
  photoUrl: true,
  signatureUrl: true,
});

/** What a driver records at one address: a proof per stop, each with its own copy of the media. */
export interface ProofCapture extends Record<MediaKind, Uint8Array | null> {
  authorId: string;
  proofs: {
    stop: Stop;
    fields: Omit<ProofFields, 'id' | 'stopId' | 'stopVersion'>;
  }[];
}

interface QueueState {
  /** The proofs of every user of this phone, oldest first. */
  items: QueuedProof[];
  /** Stored items that could not be read. They stay in storage, with their files. */
  unreadableCount: number;
}

export interface ProofQueue {
  store: StoreApi<QueueState>;
  restoreItems(): Promise<void>;
  /** Resolves once every file and item is in durable storage. After a rejection, nothing is queued. */
  addCapture(capture: ProofCapture): Promise<void>;
  replaceItem(item: QueuedProof): Promise<void>;
  removeItem(item: QueuedProof): Promise<void>;
}

function getStorageKey({fields}: QueuedProof): string {
  return STORAGE_KEY_PREFIX + fields.id;
}

export function createProofQueue({
  storage,
  files,
  generateId,
}: Pick<DeviceServices, 'storage' | 'files' | 'generateId'>): ProofQueue {
  const store = createStore<QueueState>(() => ({
    items: [],
    unreadableCount: 0,
  }));

  async function readItem(key: string): Promise<QueuedProof> {
    return queuedProofSchema.parse(
      JSON.parse((await storage.getItem(key)) ?? 'null'),
    );
  }

  function writeItem(item: QueuedProof): Promise<void> {
    return storage.setItem(getStorageKey(item), JSON.stringify(item));
  }

  async function writeMedia(
    item: QueuedProof,
    capture: ProofCapture,
  ): Promise<void> {
    for (const kind of MEDIA_KINDS) {
      const [media, bytes] = [item[kind], capture[kind]];
      if (media && bytes) {
        await files.writeFile(files.getUri('documents', media.fileName), bytes);
      }
    }
  }

  async function deleteMedia({photo, signature}: QueuedProof): Promise<void> {
    for (const media of [photo, signature]) {
      if (media) {
        await files.deleteFile(files.getUri('documents', media.fileName));
      }
    }
  }

  /** The key goes before the files, so that a stored item always has its media. */
  async function removeItem(item: QueuedProof): Promise<void> {
    await storage.removeItem(getStorageKey(item));
    store.setState(({items}) => ({
      items: items.filter(({fields}) => fields.id !== item.fields.id),
    }));
    await deleteMedia(item);
  }

  function createMedia(kind: MediaKind): QueuedMedia {
    const id = generateId();
    return {id, fileName: `${id}.${MEDIA_FORMATS[kind].extension}`};
  }

  function createItems(capture: ProofCapture): QueuedProof[] {
    const lastSequenceNumber =
      store.getState().items.at(-1)?.sequenceNumber ?? 0;
    return capture.proofs.map(
      ({stop: {id, seq, version, shipment}, fields}, index) => ({
        schemaVersion: 1,
        sequenceNumber: lastSequenceNumber + index + 1,
        authorId: capture.authorId,
        stop: {
          seq,
          addressText: shipment.addressText,
          trackingCode: shipment.trackingCode,
        },
        fields: parseRequestPart(
          capturedFieldsSchema,
          {...fields, id: generateId(), stopId: id, stopVersion: version},
          'fields',
        ),
        photo: capture.photo && createMedia('photo'),
        signature: capture.signature && createMedia('signature'),
        refusal: null,
      }),
    );
  }

  return {
    store,
    removeItem,
    async restoreItems() {
      const keys = await storage.listKeys(STORAGE_KEY_PREFIX);
      const items = (await Promise.allSettled(keys.map(readItem)))
        .filter(result => result.status === 'fulfilled')
        .map(result => result.value)
        .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
      store.setState({items, unreadableCount: keys.length - items.length});
    },
    async addCapture(capture) {
      const newItems = createItems(capture);
      try {
        for (const item of newItems) {
          await writeMedia(item, capture);
          await writeItem(item);
        }
      } catch (error) {
        await Promise.allSettled(newItems.map(removeItem));
        throw error;
      }
      store.setState(({items}) => ({items: [...items, ...newItems]}));
    },
    async replaceItem(item) {
      await writeItem(item);
      store.setState(({items}) => ({
        items: items.map(other =>
          other.fields.id === item.fields.id ? item : other,
        ),
      }));
    },
  };
}
