import type {ReactElement} from 'react';
import {Badge} from '@/shared/ui/Badge';
import {useReviewCount} from '../model/useReviewCount';

export function ReviewCountBadge(): ReactElement | null {
  const count = useReviewCount();
  return count > 0 ? <Badge tone="warning" label={String(count)} /> : null;
}
