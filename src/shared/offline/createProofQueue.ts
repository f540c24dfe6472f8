import {
  newProofSchema,
  parseRequestPart,
  type Proof,
  type Stop,
} from '@tramo/domain';
import {createStore, type StoreApi} from 'zustand';
import type {DeviceServices} from '@/shared/device/DeviceServices';
import {
  clearRefusal,
  MEDIA_FORMATS,
  MEDIA_KINDS,
  QUEUE_SCHEMA_VERSION,
  queueItemSchema,
  type MediaKind,
  type ProofFields,
  type QueuedMedia,
  type QueuedProof,
  type QueuedUndo,
  type QueueItem,
} from './queuedProof';

const STORAGE_KEY_PREFIX = 'proof-queue/';

const capturedFieldsSchema = newProofSchema.omit({
  photoUrl: true,
  signatureUrl: true,
});

/** What a driver records at one door or front desk: a proof per stop, which share the media. */
export interface ProofCapture extends Record<MediaKind, Uint8Array | null> {
  authorId: string;
  proofs: {
    stop: Stop;
    fields: Omit<ProofFields, 'id' | 'stopId' | 'stopVersion'>;
  }[];
}

export interface ProvenStop {
  stop: Stop;
  proof: Proof;
}

interface CapturedFile {
  media: QueuedMedia;
  bytes: Uint8Array;
}

interface QueueState {
  /** The proofs and undos of every user of this phone, oldest first. */
  items: QueueItem[];
  /** Stored items that could not be read. They stay in storage, with their files. */
  unreadableCount: number;
}

export interface ProofQueue {
  store: StoreApi<QueueState>;
  restoreItems(): Promise<void>;
  /** Resolves once every file and item is in durable storage. After a rejection, nothing is queued. */
  addCapture(capture: ProofCapture): Promise<void>;
  /** Like `addCapture`, for the undos of proofs that are queued or uploaded. */
  addUndos(authorId: string, provenStops: ProvenStop[]): Promise<void>;
  replaceItem(item: QueueItem): Promise<void>;
  removeItem(item: QueueItem): Promise<void>;
}

function getStorageKey({type, fields}: QueueItem): string {
  return STORAGE_KEY_PREFIX + fields.id + (type === 'undo' ? '/undo' : '');
}

function isSameItem(first: QueueItem, second: QueueItem): boolean {
  return first.type === second.type && first.fields.id === second.fields.id;
}

function listFileNames(item: QueueItem): string[] {
  return item.type === 'proof'
    ? MEDIA_KINDS.flatMap(kind => item[kind]?.fileName ?? [])
    : [];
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

  async function readItem(key: string): Promise<QueueItem> {
    return queueItemSchema.parse(
      JSON.parse((await storage.getItem(key)) ?? 'null'),
    );
  }

  function writeItem(item: QueueItem): Promise<void> {
    return storage.setItem(getStorageKey(item), JSON.stringify(item));
  }

  /** The keys go before the files, and a file stays while an item names it, so that a stored item always has its media. */
  async function removeItems(removedItems: QueueItem[]): Promise<void> {
    await Promise.all(
      removedItems.map(item => storage.removeItem(getStorageKey(item))),
    );
    const items = store
      .getState()
      .items.filter(
        item =>
          !removedItems.some(removedItem => isSameItem(item, removedItem)),
      );
    store.setState({items});
    const usedFileNames = new Set(items.flatMap(listFileNames));
    for (const fileName of new Set(removedItems.flatMap(listFileNames))) {
      if (!usedFileNames.has(fileName)) {
        await files.deleteFile(files.getUri('documents', fileName));
      }
    }
  }

  async function addItems(
    newItems: QueueItem[],
    newFiles: CapturedFile[] = [],
  ): Promise<void> {
    try {
      for (const {media, bytes} of newFiles) {
        await files.writeFile(files.getUri('documents', media.fileName), bytes);
      }
      for (const item of newItems) {
        await writeItem(item);
      }
    } catch (error) {
      await Promise.allSettled([removeItems(newItems)]);
      throw error;
    }
    store.setState(({items}) => ({items: [...items, ...newItems]}));
  }

  function createFile(kind: MediaKind, bytes: Uint8Array): CapturedFile {
    const id = generateId();
    return {
      media: {id, fileName: `${id}.${MEDIA_FORMATS[kind].extension}`},
      bytes,
    };
  }

  /** `index` is the item's position among those that are added together. */
  function createItemHeader(
    authorId: string,
    {seq, shipment: {addressText, trackingCode}}: Stop,
    index: number,
  ): Omit<QueuedUndo, 'type' | 'fields'> {
    const lastSequenceNumber =
      store.getState().items.at(-1)?.sequenceNumber ?? 0;
    return {
      schemaVersion: QUEUE_SCHEMA_VERSION,
      sequenceNumber: lastSequenceNumber + index + 1,
      authorId,
      stop: {seq, addressText, trackingCode},
      refusal: null,
    };
  }

  async function addCapture(capture: ProofCapture): Promise<void> {
    const photo = capture.photo && createFile('photo', capture.photo);
    const signature =
      capture.signature && createFile('signature', capture.signature);
    const items = capture.proofs.map(({stop, fields}, index): QueuedProof => ({
      ...createItemHeader(capture.authorId, stop, index),
      type: 'proof',
      fields: parseRequestPart(
        capturedFieldsSchema,
        {
          ...fields,
          id: generateId(),
          stopId: stop.id,
          stopVersion: stop.version,
        },
        'fields',
      ),
      photo: photo && photo.media,
      signature: signature && fields.kind !== 'failed' ? signature.media : null,
    }));
    await addItems(
      items,
      [photo, signature].filter(file => file !== null),
    );
  }

  async function replaceItem(item: QueueItem): Promise<void> {
    await writeItem(item);
    store.setState(({items}) => ({
      items: items.map(other => (isSameItem(other, item) ? item : other)),
    }));
  }

  async function addUndos(
    authorId: string,
    provenStops: ProvenStop[],
  ): Promise<void> {
    await addItems(
      provenStops.map(
        ({stop, proof: {id, stopId, kind, at, collection}}, index) => ({
          ...createItemHeader(authorId, stop, index),
          type: 'undo',
          isPaid: Boolean(collection),
          fields: {id, stopId, kind, at},
        }),
      ),
    );
    // The server stores an undone proof whichever rule it breaks.
    for (const item of store.getState().items) {
      if (
        item.refusal &&
        provenStops.some(({proof}) => proof.id === item.fields.id)
      ) {
        await replaceItem(clearRefusal(item));
      }
    }
  }

  return {
    store,
    addCapture,
    addUndos,
    replaceItem,
    removeItem: item => removeItems([item]),
    async restoreItems() {
      const keys = await storage.listKeys(STORAGE_KEY_PREFIX);
      const items = (await Promise.allSettled(keys.map(readItem)))
        .filter(result => result.status === 'fulfilled')
        .map(result => result.value)
        .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
      store.setState({items, unreadableCount: keys.length - items.length});
    },
  };
}
