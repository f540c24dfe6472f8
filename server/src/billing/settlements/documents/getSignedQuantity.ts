import type {WorkKind} from '@tramo/domain';

/** Negates the quantities of voided work, so that a column adds up to the lines. */
export function getSignedQuantity(kind: WorkKind, quantity: number): number {
  // Subtraction, because negating 0 would print as -0.
  return kind === 'reversal' ? 0 - quantity : quantity;
}
