import type {IconName} from '@/shared/ui/Icon';

/** The kinds of record that a company keeps in Settings. */
export type RecordKind =
  'user' | 'client' | 'zone' | 'instruction' | 'failureReason';

export const RECORD_ICONS: Record<RecordKind, IconName> = {
  user: 'account-group-outline',
  client: 'domain',
  zone: 'map-outline',
  instruction: 'clipboard-text-outline',
  failureReason: 'package-variant-closed-remove',
};
