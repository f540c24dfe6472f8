import type {ReactElement} from 'react';
import {useQueuedProofs} from '@/entities/assigned-route/model/useQueuedProofs';
import {Badge} from '@/shared/ui/Badge';

export function UploadCountBadge(): ReactElement | null {
  const items = useQueuedProofs();
  if (items.length === 0) {
    return null;
  }
  return (
    <Badge
      solid
      tone={items.some(item => item.refusal) ? 'danger' : 'warning'}
      label={String(items.length)}
    />
  );
}
