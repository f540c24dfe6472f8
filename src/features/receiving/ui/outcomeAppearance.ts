import type {ReceivingResult} from '@tramo/domain';
import type {Appearance} from '@/shared/ui/Badge';

export const OUTCOME_APPEARANCE: Record<
  ReceivingResult['outcome'],
  Appearance
> = {
  received: {tone: 'success', icon: 'check-circle'},
  already_received: {tone: 'warning', icon: 'repeat'},
  confirmation_required: {tone: 'brand', icon: 'help-circle'},
  set_aside: {tone: 'danger', icon: 'hand-back-right'},
};
