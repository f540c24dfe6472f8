import {LOCALES, printerDpiSchema} from '@tramo/domain';
import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand';
import type {KeyValueStorage} from '@/shared/device/storage';

const STORAGE_KEY = 'preferences';

export const THEMES = ['system', 'light', 'dark'] as const;
export const LABEL_MODES = ['each', 'batch', 'network', 'none'] as const;
export const MAP_APPS = ['system', 'google', 'waze'] as const;

export const networkPrinterSchema = z.object({
  /** A host, with an optional `:port`. */
  address: z.string().trim().min(1),
  dpi: printerDpiSchema,
  /** False for a printer that cannot report its status. */
  confirmsLabels: z.boolean(),
});
export type NetworkPrinter = z.output<typeof networkPrinterSchema>;

/** Each `catch` gives the default, also for a value that another version of the app stored. */
const preferencesSchema = z.object({
  /** Null follows the company's language, or the phone's before sign-in. */
  language: z.enum(LOCALES).nullable().catch(null),
  theme: z.enum(THEMES).catch('system'),
  isSoundOn: z.boolean().catch(true),
  labelMode: z.enum(LABEL_MODES).catch('each'),
  networkPrinter: networkPrinterSchema.nullable().catch(null),
  mapApp: z.enum(MAP_APPS).catch('system'),
});

/** Choices that belong to the phone rather than to a user. */
export type Preferences = z.output<typeof preferencesSchema>;

interface PreferenceState {
  preferences: Preferences;
  restorePreferences: () => Promise<void>;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

export type PreferenceStore = StoreApi<PreferenceState>;

export function createPreferenceStore(
  storage: KeyValueStorage,
): PreferenceStore {
  return createStore((set, get) => ({
    preferences: preferencesSchema.parse({}),
    async restorePreferences() {
      const storedPreferences = (await storage.getItem(STORAGE_KEY)) ?? '{}';
      set({
        preferences: preferencesSchema.parse(JSON.parse(storedPreferences)),
      });
    },
    updatePreferences(changes) {
      const preferences = {...get().preferences, ...changes};
      set({preferences});
      // With full storage the choice still applies until the app restarts.
      storage
        .setItem(STORAGE_KEY, JSON.stringify(preferences))
        .catch(() => undefined);
    },
  }));
}
