import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {createVisit, type Visit} from '@/entities/assigned-route/model/visits';
import type {DriverParams} from '@/shared/navigation/driverParams';
import type {ProofDraft} from '@/shared/offline/createDraftStorage';
import {useToast} from '@/shared/services/storeHooks';
import type {Position} from './createPositionWatch';
import {
  findMissingInputs,
  measureDistance,
  type Distance,
  type ProofInput,
} from './draftRules';
import {useBuilding, type Building} from './useBuilding';
import {useDeliveryBoxes, type DeliveryBoxes} from './useDeliveryBoxes';
import {usePhotoCapture, type PhotoCaptureState} from './usePhotoCapture';
import {usePositionWatch} from './usePositionWatch';
import {useProofDraft, type DraftEditor} from './useProofDraft';
import {useProofSave, type ProofSave} from './useProofSave';

export interface StopProof extends DraftEditor, ProofSave {
  /** The stops that the form was opened for, then those added from their building. */
  visit: Visit;
  building: Building;
  boxes: DeliveryBoxes;
  camera: PhotoCaptureState;
  position: Position;
  distance: Distance;
  /** Returns nothing until the first attempt to save. */
  getInputError: (input: ProofInput) => string | undefined;
  confirmWarning: () => void;
  measureAgain: () => void;
}

export function useStopProof(
  params: DriverParams['StopProof'],
  openedVisit: Visit,
): StopProof {
  const {t} = useTranslation();
  const showToast = useToast();
  const editor = useProofDraft(params);
  const building = useBuilding(openedVisit, editor);
  const boxes = useDeliveryBoxes(editor);
  const stops = [...openedVisit.stops, ...building.addedStops];
  const camera = usePhotoCapture(editor);
  const watch = usePositionWatch();
  const position = useStore(watch.store);
  const {draft} = editor;
  const [submittedKind, setSubmittedKind] = useState<ProofDraft['kind']>();
  const missingInputs =
    submittedKind === draft.kind ? findMissingInputs(draft, stops) : [];

  function validateDraft(): ProofDraft | null {
    const currentDraft = editor.getDraft();
    setSubmittedKind(currentDraft.kind);
    const inputNames = findMissingInputs(currentDraft, stops).map(input =>
      t(`stopProof.input.${input}.name`),
    );
    if (inputNames.length === 0) {
      return currentDraft;
    }
    // The marked input can be scrolled out of view.
    showToast(
      t('stopProof.incomplete', {inputs: inputNames.join(', ')}),
      'danger',
    );
    return null;
  }

  const save = useProofSave(stops, watch, validateDraft);

  return {
    ...editor,
    ...save,
    visit: createVisit(stops),
    building,
    boxes,
    camera,
    position,
    distance: measureDistance(position.fix, stops),
    getInputError: input =>
      missingInputs.includes(input)
        ? t(`stopProof.input.${input}.missing`)
        : undefined,
    confirmWarning: () => save.saveProof(save.warning?.saveMode),
    measureAgain() {
      watch.startWatch();
      save.saveProof();
    },
  };
}
