/** FilePicker over @react-native-documents/picker. */
import type * as DocumentPicker from '@react-native-documents/picker';
import type { FilePicker } from '../../device/sharing';
import { encodeFileUri, getFileName } from './file-uri';
import type { ExternalFileFactory } from './PhoneExternalFile';

export type PickerLibrary = typeof DocumentPicker;

export function createPhoneFilePicker(
  picker: PickerLibrary,
  createExternalFile: ExternalFileFactory,
): FilePicker {
  /** The library rejects when the user cancels, which selects no documents. */
  function handleCancellation(error: unknown): never[] {
    if (
      picker.isErrorWithCode(error) &&
      error.code === picker.errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }

  return {
    async pickAudioFiles() {
      const documents = await picker
        .pick({
          mode: 'import',
          type: picker.types.audio,
          allowMultiSelection: true,
        })
        .catch(handleCancellation);
      return documents.map(createExternalFile);
    },
    async pickZipFile() {
      const [archive] = await picker
        .pick({ mode: 'import', type: picker.types.zip })
        .catch(handleCancellation);
      return archive ? createExternalFile(archive) : null;
    },
    async saveFile(path, mimeType) {
      const [result] = await picker
        .saveDocuments({
          sourceUris: [encodeFileUri(path)],
          fileName: getFileName(path),
          mimeType,
          copy: true,
        })
        .catch(handleCancellation);
      // A failed write resolves.
      if (result?.error) {
        throw new Error(`saveDocuments failed: ${result.error}`);
      }
      return result !== undefined;
    },
  };
}
