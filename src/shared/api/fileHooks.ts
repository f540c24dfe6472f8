import {useAppNavigation} from '../navigation/screens';
import {useServices} from '../services/AppServices';
import type {RequestInput} from './createTransport';
import {downloadFile, type FileEndpoint} from './downloadFile';
import {useAction} from './mutationHooks';

interface FileRequest<E extends FileEndpoint> {
  input: RequestInput<E>;
  fileName: string;
}

interface DocumentRequest<E extends FileEndpoint> extends FileRequest<E> {
  title: string;
  subtitle: string;
  /** Makes Back skip the current screen. */
  replacesScreen?: boolean;
}

/** Downloads a file from `endpoint` and opens the share sheet. */
export function useFileSharing<E extends FileEndpoint>(
  endpoint: E,
): {shareFile: (request: FileRequest<E>) => void; isSharing: boolean} {
  const services = useServices();
  const {mutate, isPending} = useAction(
    async ({input, fileName}: FileRequest<E>) => {
      const file = await downloadFile(services, endpoint, input, fileName);
      await services.device.sharing.shareFile(file);
    },
  );
  return {shareFile: mutate, isSharing: isPending};
}

/** Downloads a PDF from `endpoint` and shows it, unless the user has left the screen meanwhile. */
export function useDocumentViewer<E extends FileEndpoint>(
  endpoint: E,
): {openDocument: (request: DocumentRequest<E>) => void; isOpening: boolean} {
  const services = useServices();
  const navigation = useAppNavigation();
  const {mutate, isPending} = useAction(async (request: DocumentRequest<E>) => {
    const {input, fileName, title, subtitle, replacesScreen} = request;
    const file = await downloadFile(services, endpoint, input, fileName);
    if (navigation.isFocused()) {
      navigation[replacesScreen ? 'replace' : 'push']('Document', {
        title,
        subtitle,
        file,
      });
    }
  });
  return {openDocument: mutate, isOpening: isPending};
}
