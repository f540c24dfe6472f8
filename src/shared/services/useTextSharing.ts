import {useAction} from '../api/mutationHooks';
import {useDevice} from './AppServices';

/** Returns a function that opens the share sheet with `text`. */
export function useTextSharing(): (text: string) => void {
  const {sharing} = useDevice();
  return useAction((text: string) => sharing.shareText(text)).mutate;
}
