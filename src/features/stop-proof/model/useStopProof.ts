import {
  checkProofDistance,
  findMissingProofFields,
  type DistanceCheck,
  type ProofField,
  type Stop,
} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '@/shared/api/mutationHooks';
import {translateErrorCode} from '@/shared/i18n/translateError';
import {useDisclosure, type Disclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useServices} from '@/shared/services/AppServices';
import {useSession} from '@/shared/services/SessionContext';
import {useToast} from '@/shared/services/storeHooks';
import {usePositionWatch, type PositionState} from './usePositionWatch';

interface ProofDraft {
  receiverName: string;
  photoUri: string | null;
  signaturePng: Uint8Array | null;
}

interface StopProof {
  draft: ProofDraft;
  updateDraft: (changes: Partial<ProofDraft>) => void;
  position: PositionState;
  distance: DistanceCheck;
  /** Empty until the first attempt to save. */
  missingFields: ProofField[];
  distanceWarning: Disclosure;
  submitProof: () => void;
  saveDespiteDistance: () => void;
  isSaving: boolean;
}

export function useStopProof({id: stopId, proofRules}: Stop): StopProof {
  const {t} = useTranslation();
  const {device, offline} = useServices();
  const {user} = useSession();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const position = usePositionWatch();
  const distanceWarning = useDisclosure();
  const [draft, setDraft] = useState<ProofDraft>({
    receiverName: '',
    photoUri: null,
    signaturePng: null,
  });
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const {photoUri, signaturePng} = draft;
  const {lat = null, lng = null, accuracyM = null} = position.fix ?? {};
  const evidence = {
    kind: 'delivered',
    receiverName: draft.receiverName.trim(),
    lat,
    lng,
    reason: null,
  } as const;
  const missingFields = findMissingProofFields(
    {...evidence, photoUrl: photoUri, signatureUrl: signaturePng},
    proofRules,
  );
  const distance = checkProofDistance(position.fix, proofRules);

  const saveAction = useAction(async () => {
    const fields = {
      ...evidence,
      id: device.generateId(),
      stopId,
      at: new Date().toISOString(),
      accuracyM,
      note: null,
      overridden: distance.exceedsLimit,
    };
    await offline.proofQueue.addProof({
      authorId: user.id,
      fields,
      photoUri,
      signaturePng,
    });
    showToast(t('stopProof.saved'));
    navigation.goBack();
  });

  function submitProof(): void {
    setHasSubmitted(true);
    if (position.status !== 'ready') {
      showToast(t(`gps.${position.status}.title`), 'danger');
    }
    if (missingFields.length > 0) {
      return;
    }
    if (!distance.exceedsLimit) {
      saveAction.mutate();
    } else if (proofRules.distanceMode === 'warn') {
      distanceWarning.open();
    } else {
      showToast(
        translateErrorCode(t, {
          code: 'distance_exceeded',
          details: {...distance, ...proofRules},
        }),
        'danger',
      );
    }
  }

  return {
    draft,
    updateDraft: changes =>
      setDraft(previousDraft => ({...previousDraft, ...changes})),
    position,
    distance,
    missingFields: hasSubmitted ? missingFields : [],
    distanceWarning,
    submitProof,
    saveDespiteDistance: saveAction.mutate,
    isSaving: saveAction.isPending,
  };
}
