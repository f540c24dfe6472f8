import {useState} from 'react';
import {useDevice} from '@/shared/services/AppServices';

export interface ScanCameraState {
  status: 'closed' | 'open' | 'unavailable';
  openCamera: () => void;
  closeCamera: () => void;
  markUnavailable: () => void;
}

export function useScanCamera(): ScanCameraState {
  const {permissions} = useDevice();
  const [status, setStatus] = useState<ScanCameraState['status']>('closed');

  async function openCamera(): Promise<void> {
    const permission = await permissions.requestCamera();
    setStatus(permission === 'granted' ? 'open' : 'unavailable');
  }

  return {
    status,
    openCamera: () => void openCamera(),
    closeCamera: () => setStatus('closed'),
    markUnavailable: () => setStatus('unavailable'),
  };
}
