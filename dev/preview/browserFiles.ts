import type {FakeFile} from '../device/fakePhone';

/** Opens the browser's file dialog. Resolves with null when the user cancels. */
export async function chooseBrowserFile(): Promise<FakeFile | null> {
  const input = Object.assign(document.createElement('input'), {type: 'file'});
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  return file
    ? {
        name: file.name,
        mediaType: file.type,
        bytes: new Uint8Array(await file.arrayBuffer()),
      }
    : null;
}

export function createObjectUrl({
  mediaType,
  bytes,
}: Omit<FakeFile, 'name'>): string {
  return URL.createObjectURL(
    new Blob([new Uint8Array(bytes)], {type: mediaType}),
  );
}
