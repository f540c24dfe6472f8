import {
  NO_DELIVERY_DETAILS,
  type DeliveryDetails,
  type PickedBox,
} from '@tramo/domain';
import pLimit from 'p-limit';
import {createStore, type StoreApi} from 'zustand';
import type {DeviceServices} from '@/shared/device/DeviceServices';
import type {PaymentInput} from '@/shared/lib/paymentInput';
import {
  MEDIA_FORMATS,
  MEDIA_KINDS,
  type MediaKind,
  type ProofFields,
} from './queuedProof';

const STORAGE_KEY = 'proof-draft/1';

export interface CollectedBox extends PickedBox {
  stopId: string;
  collectedAt: string;
}

/** The content of the open proof form. */
export interface ProofDraft
  extends Record<MediaKind, Uint8Array | null>, DeliveryDetails {
  stopIds: string[];
  /** The other stops of the building that the driver selected. */
  addedStopIds: string[];
  kind: ProofFields['kind'];
  receiverName: string;
  reason: string | null;
  note: string;
  collectedBoxes: CollectedBox[];
  /** `amountDue` is the amount that the form showed at the input. */
  paymentsByStopId: Record<string, PaymentInput & {amountDue: string | null}>;
  photoTakenAt: string | null;
}

export const EMPTY_DRAFT: Omit<ProofDraft, 'stopIds' | 'kind'> = {
  ...NO_DELIVERY_DETAILS,
  addedStopIds: [],
  receiverName: '',
  reason: null,
  note: '',
  collectedBoxes: [],
  paymentsByStopId: {},
  photo: null,
  photoTakenAt: null,
  signature: null,
};

/** Keeps the open form across a restart, since Android may end the app while the camera is open. */
export interface DraftStorage {
  store: StoreApi<{draft: ProofDraft | null}>;
  restoreDraft: () => Promise<void>;
  /** Null discards the draft. Never rejects: with full storage the draft is still in memory. */
  saveDraft: (draft: ProofDraft | null) => Promise<void>;
}

export function createDraftStorage({
  storage,
  files,
}: Pick<DeviceServices, 'storage' | 'files'>): DraftStorage {
  const store = createStore<{draft: ProofDraft | null}>(() => ({draft: null}));
  const enqueueWrite = pLimit(1);
  // Avoids rewriting the photo on each keystroke. An absent entry means that the file's content is unknown.
  const writtenMedia = new Map<MediaKind, Uint8Array | null>();

  function getMediaUri(kind: MediaKind): string {
    return files.getUri(
      'documents',
      `draft-${kind}.${MEDIA_FORMATS[kind].extension}`,
    );
  }

  async function readMedia(kind: MediaKind): Promise<Uint8Array | null> {
    const uri = getMediaUri(kind);
    return (await files.hasFile(uri)) ? files.readFile(uri) : null;
  }

  async function writeMedia(
    kind: MediaKind,
    bytes: Uint8Array | null,
  ): Promise<void> {
    if (writtenMedia.get(kind) === bytes) {
      return;
    }
    // Without its key, a draft is not restored with a partly written file or another draft's.
    await storage.removeItem(STORAGE_KEY);
    writtenMedia.delete(kind);
    await files.deleteFile(getMediaUri(kind));
    if (bytes) {
      await files.writeFile(getMediaUri(kind), bytes);
    }
    writtenMedia.set(kind, bytes);
  }

  async function writeDraft(): Promise<void> {
    const {draft} = store.getState();
    for (const kind of MEDIA_KINDS) {
      await writeMedia(kind, draft?.[kind] ?? null);
    }
    await (draft
      ? storage.setItem(
          STORAGE_KEY,
          JSON.stringify({...draft, photo: null, signature: null}),
        )
      : storage.removeItem(STORAGE_KEY));
  }

  return {
    store,
    async restoreDraft() {
      const storedDraft = await storage.getItem(STORAGE_KEY);
      if (storedDraft) {
        const draft = {
          // Supplies the fields that a draft of an earlier version lacks.
          ...EMPTY_DRAFT,
          ...(JSON.parse(storedDraft) as ProofDraft),
          photo: await readMedia('photo'),
          signature: await readMedia('signature'),
        };
        store.setState({draft});
      }
    },
    async saveDraft(draft) {
      store.setState({draft});
      await enqueueWrite(writeDraft).catch(() => undefined);
    },
  };
}
