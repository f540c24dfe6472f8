import {PDF_MEDIA_TYPE} from '@tramo/domain';
import {useEffect, useState, type ReactElement} from 'react';
import type {PdfViewerProps} from '@/shared/device/files';
import doorstepPhoto from '../assets/doorstep.jpg';
import sampleSignature from '../assets/signature.png';
import {createFakeDevice, type FakeDevice} from '../device/createFakeDevice';
import {chooseBrowserFile, createObjectUrl} from './browserFiles';
import {CanvasSignaturePad} from './CanvasSignaturePad';

const DISK_STORAGE_KEY = 'tramo-fake-disk';

/** Each tab is one phone: its disk survives a reload, except for the cache directory. */
function createTabDisk(): Map<string, string> {
  const disk = new Map(
    JSON.parse(sessionStorage.getItem(DISK_STORAGE_KEY) ?? '[]') as [
      string,
      string,
    ][],
  );
  addEventListener('pagehide', () => {
    sessionStorage.setItem(
      DISK_STORAGE_KEY,
      JSON.stringify(
        [...disk].filter(([key]) => !key.startsWith('file:///cache/')),
      ),
    );
  });
  return disk;
}

async function fetchBytes({uri}: {uri: string}): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

/** Returns the tests' fake device, with a file dialog, a drawable pad and a PDF viewer from the browser. */
export async function createPreviewDevice(): Promise<FakeDevice> {
  const device = createFakeDevice({
    disk: createTabDisk(),
    photoJpeg: await fetchBytes(doorstepPhoto),
    signaturePng: await fetchBytes(sampleSignature),
  });
  device.phone.setState({
    languageCodes: navigator.languages.map(tag => tag.slice(0, 2)),
  });

  function BrowserPdfViewer({uri}: PdfViewerProps): ReactElement {
    const [url, setUrl] = useState<string>();
    useEffect(() => {
      void device.files
        .readFile(uri)
        .then(bytes =>
          setUrl(createObjectUrl({mediaType: PDF_MEDIA_TYPE, bytes})),
        );
    }, [uri]);
    return (
      <iframe
        title={uri}
        src={url && `${url}#toolbar=0&view=FitH`}
        style={{position: 'absolute', width: '100%', height: '100%', border: 0}}
      />
    );
  }

  return {
    ...device,
    SignaturePad: CanvasSignaturePad,
    PdfViewer: BrowserPdfViewer,
    documentPicker: {
      async pickDocument() {
        device.phone.setState({pickedFile: await chooseBrowserFile()});
        return device.documentPicker.pickDocument();
      },
    },
  };
}
