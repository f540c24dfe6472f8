import type {Proof} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAssignedRoutes} from '@/entities/assigned-route/model/useAssignedRoutes';
import {useDriverProofs} from '@/entities/assigned-route/model/useDriverProofs';
import {useAction} from '@/shared/api/mutationHooks';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useExitAfterRender} from '@/shared/navigation/useExitAfterRender';
import type {ProvenStop} from '@/shared/offline/createProofQueue';
import {useServices} from '@/shared/services/AppServices';
import {useSession} from '@/shared/services/SessionContext';
import {useToast} from '@/shared/services/storeHooks';

interface FinishedStop {
  /** Each stop that has a proof of the driver's, with the latest one. */
  provenStops: ProvenStop[];
  isConfirming: boolean;
  /** The proof to undo has a payment, so the office decides. */
  isPaid: boolean;
  /** The number of proofs that were saved together with the one to undo, itself included. */
  captureSize: number;
  isUndoing: boolean;
  startUndo: (proof: Proof) => void;
  cancelUndo: () => void;
  undoProof: () => void;
  undoCapture: () => void;
}

export function useFinishedStop(stopIds: string[]): FinishedStop {
  const {t} = useTranslation();
  const {user} = useSession();
  const {proofQueue} = useServices().offline;
  const showToast = useToast();
  const confirmation = useDisclosure();
  const [selectedProof, setSelectedProof] = useState<Proof>();
  const latestProofsByStopId = new Map(
    useDriverProofs().map(proof => [proof.stopId, proof]),
  );
  const allProvenStops = (useAssignedRoutes().data ?? [])
    .flatMap(route => route.stops)
    .flatMap(stop => {
      const proof = latestProofsByStopId.get(stop.id);
      return proof ? {stop, proof} : [];
    });
  const capture = allProvenStops.filter(
    ({proof}) => proof.at === selectedProof?.at,
  );

  async function queueUndos(provenStops: ProvenStop[]): Promise<void> {
    await proofQueue.addUndos(user.id, provenStops);
    confirmation.close();
    const hasPayment = provenStops.some(({proof}) => proof.collection);
    showToast(t(hasPayment ? 'payment.undoRequested' : 'proofUndo.done'));
  }

  const proofUndo = useAction(() =>
    queueUndos(capture.filter(({proof}) => proof.id === selectedProof?.id)),
  );
  const captureUndo = useAction(() => queueUndos(capture));
  useExitAfterRender(proofUndo.isSuccess || captureUndo.isSuccess);

  return {
    provenStops: allProvenStops.filter(({stop}) => stopIds.includes(stop.id)),
    isConfirming: confirmation.isOpen,
    isPaid: Boolean(selectedProof?.collection),
    captureSize: capture.length,
    isUndoing: proofUndo.isPending || captureUndo.isPending,
    startUndo(proof) {
      setSelectedProof(proof);
      confirmation.open();
    },
    cancelUndo: confirmation.close,
    undoProof: proofUndo.mutate,
    undoCapture: captureUndo.mutate,
  };
}
