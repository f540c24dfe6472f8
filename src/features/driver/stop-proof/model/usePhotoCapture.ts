import {useAction} from '@/shared/api/mutationHooks';
import {useServices} from '@/shared/services/AppServices';
import type {DraftEditor} from './useProofDraft';

export interface PhotoCaptureState {
  takePhoto: () => void;
  isCapturing: boolean;
  isCameraDenied: boolean;
}

export function usePhotoCapture({
  getDraft,
  updateDraft,
}: DraftEditor): PhotoCaptureState {
  const {device, offline} = useServices();

  const capture = useAction(async () => {
    // Android may end the app while the camera is open. The stored draft reopens this form.
    await offline.draftStorage.saveDraft(getDraft());
    const permission = await device.permissions.requestCamera();
    const uri =
      permission === 'granted' && (await device.photoCapture.takePhoto());
    if (uri) {
      updateDraft({
        photo: await device.files.readFile(uri),
        photoTakenAt: new Date().toISOString(),
      });
      await device.files.deleteFile(uri);
    }
    return permission;
  });

  return {
    takePhoto: capture.mutate,
    isCapturing: capture.isPending,
    isCameraDenied: capture.data === 'denied',
  };
}
