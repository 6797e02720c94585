/** ShareInbox over the system module, which queues files until they are taken. */
import type { SystemModule } from '@sayleaf/system';
import type { ShareInbox } from '../../device/sharing';
import type { ExternalFileFactory } from './PhoneExternalFile';

export function createPhoneShareInbox(
  system: SystemModule,
  createExternalFile: ExternalFileFactory,
): ShareInbox {
  return {
    addFilesListener(listener) {
      async function deliverFiles(): Promise<void> {
        const files = await system.takeSharedFiles();
        if (files.length > 0) {
          listener(files.map(createExternalFile));
        }
      }

      const subscription = system.onFilesShared(deliverFiles);
      deliverFiles();
      return () => subscription.remove();
    },
  };
}
