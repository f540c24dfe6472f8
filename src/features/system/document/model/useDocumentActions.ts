import {useAction} from '@/shared/api/mutationHooks';
import type {LocalFile} from '@/shared/device/files';
import {useDevice} from '@/shared/services/AppServices';

export function useDocumentActions(file: LocalFile): {
  printDocument: () => void;
  isPrinting: boolean;
  shareDocument: () => void;
  isSharing: boolean;
} {
  const {printer, sharing} = useDevice();
  const printAction = useAction(() => printer.printPdf(file));
  const shareAction = useAction(() => sharing.shareFile(file));
  return {
    printDocument: printAction.mutate,
    isPrinting: printAction.isPending,
    shareDocument: shareAction.mutate,
    isSharing: shareAction.isPending,
  };
}
