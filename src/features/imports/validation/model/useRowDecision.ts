import {
  importEndpoints,
  type ImportEdits,
  type RowResolution,
} from '@tramo/domain';
import {useApiMutation} from '@/shared/api/mutationHooks';

type Decision = RowResolution['action'] | 'drop';

interface RowDecision {
  dropRow: () => void;
  /** Null withdraws an earlier answer. */
  resolveConflict: (resolution: RowResolution | null) => void;
  /** The decision that is being sent. */
  pendingDecision: Decision | undefined;
}

function getDecision({
  excluded,
  resolution,
}: ImportEdits): Decision | undefined {
  return excluded ? 'drop' : resolution?.action;
}

/** Decides what Save does with a row, without changing its values. */
export function useRowDecision(
  batchId: string,
  row: number,
  onSuccess?: () => void,
): RowDecision {
  const params = {id: batchId, row};
  const mutation = useApiMutation(importEndpoints.updateRow, {onSuccess});
  return {
    dropRow: () => mutation.mutate({params, body: {excluded: true}}),
    resolveConflict: resolution =>
      mutation.mutate({params, body: {resolution}}),
    pendingDecision: mutation.isPending
      ? getDecision(mutation.variables.body)
      : undefined,
  };
}
