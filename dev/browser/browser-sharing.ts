/** File inputs and downloads in place of the system's picker and share sheet. */
import type {
  ExternalFile,
  FilePicker,
  ShareSheet,
} from '../../src/device/sharing';
import { getFileUrl } from './remote-parts';

export function wrapBrowserFile(file: File): ExternalFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    async copyToPath(destinationPath) {
      const response = await fetch(getFileUrl(destinationPath), {
        method: 'PUT',
        body: file,
      });
      if (!response.ok) {
        throw new Error(
          `The file upload failed with status=${response.status}`,
        );
      }
    },
    releaseFile: async () => {},
  };
}

function pickFiles(accept: string, multiple: boolean): Promise<ExternalFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple,
    hidden: true,
  });
  document.body.append(input);
  return new Promise<ExternalFile[]>(resolve => {
    input.onchange = () =>
      resolve([...(input.files ?? [])].map(wrapBrowserFile));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

function downloadBlob(blob: Blob, fileName: string): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
}

/** Reads the file first, because the app deletes it once this resolves. */
async function downloadPath(path: string): Promise<void> {
  const response = await fetch(getFileUrl(path));
  downloadBlob(await response.blob(), path.slice(path.lastIndexOf('/') + 1));
}

export const browserFilePicker: FilePicker = {
  pickAudioFiles: () => pickFiles('audio/*,.m4a,.aac', true),
  pickZipFile: async () => (await pickFiles('.zip', false))[0] ?? null,
  async saveFile(path) {
    await downloadPath(path);
    return true;
  },
};

export const browserShareSheet: ShareSheet = {
  shareText: async (title, text) =>
    downloadBlob(new Blob([text]), `${title}.txt`),
  shareFile: downloadPath,
};
