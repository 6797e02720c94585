/** The dialogs around saving and restoring a backup. */
import { parsePassphrase } from '../../../backup/passphrase';
import type { BackupSummary, RestoreSummary } from '../../../backup/types';
import { AppError, describeError, FieldError } from '../../../common/app-error';
import { showMessage } from '../../../components/dialogs/choice-dialogs';
import { showForm } from '../../../components/dialogs/FormDialog';
import { useServices } from '../../../hooks/useServices';
import { formatBytes } from '../../../i18n/format';
import { getText } from '../../../i18n/text';

/** The zip format derives its key quickly, so short passphrases are guessable. */
const MIN_PASSPHRASE_LENGTH = 10;
const SECRET_INPUT_PROPS = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

function promptForNewPassphrase(): Promise<{ passphrase: string } | null> {
  return showForm({
    title: getText('settings.backup.create'),
    message: getText('settings.backup.create.message'),
    submitLabel: getText('settings.backup.create.confirm'),
    fields: {
      passphrase: {
        label: getText('settings.backup.passphrase'),
        ...SECRET_INPUT_PROPS,
      },
      confirmation: {
        label: getText('settings.backup.confirmation'),
        ...SECRET_INPUT_PROPS,
      },
    },
    initialValues: { passphrase: '', confirmation: '' },
    onSubmit: ({ passphrase, confirmation }) => {
      if (parsePassphrase(passphrase).length < MIN_PASSPHRASE_LENGTH) {
        throw new AppError('settings.backup.error.tooShort', {
          limit: MIN_PASSPHRASE_LENGTH,
        });
      }
      if (confirmation !== passphrase) {
        throw new FieldError('confirmation', 'settings.backup.error.mismatch');
      }
    },
  });
}

function describeBackup({
  noteCount,
  sizeBytes,
  missingAudioCount,
}: BackupSummary): string {
  const summary = getText('settings.backup.saved.message', {
    noteCount,
    size: formatBytes(sizeBytes),
  });
  return missingAudioCount === 0
    ? summary
    : `${summary}\n${getText('settings.backup.missingAudio', { missingAudioCount })}`;
}

function describeRestore(counts: RestoreSummary): string {
  const summary = getText('settings.backup.restored.message', { ...counts });
  return counts.omittedTermCount === 0
    ? summary
    : `${summary}\n${getText('settings.backup.omittedTerms', { ...counts })}`;
}

export function useBackupFlows(): Record<
  'saveBackup' | 'restoreBackup',
  () => Promise<void>
> {
  const { backup } = useServices();

  async function saveBackup(): Promise<void> {
    const values = await promptForNewPassphrase();
    const summary = values && (await backup.saveBackup(values.passphrase));
    if (summary) {
      await showMessage(
        getText('settings.backup.saved'),
        describeBackup(summary),
      );
    }
  }

  /** Asks again for as long as the passphrase is wrong. */
  async function restoreSelectedFile(
    errorMessage?: string,
  ): Promise<RestoreSummary | null> {
    const values = await showForm({
      title: getText('settings.backup.restore'),
      message: backup.state.getState().selectedFileName ?? undefined,
      submitLabel: getText('settings.backup.restore.confirm'),
      fields: {
        passphrase: {
          label: getText('settings.backup.passphrase'),
          errorMessage,
          ...SECRET_INPUT_PROPS,
        },
      },
      initialValues: { passphrase: '' },
      onSubmit: ({ passphrase }) => parsePassphrase(passphrase),
    });
    try {
      return values && (await backup.restoreSelectedFile(values.passphrase));
    } catch (error) {
      if (
        error instanceof AppError &&
        error.textKey === 'backup.error.wrongPassphrase'
      ) {
        return restoreSelectedFile(describeError(error));
      }
      throw error;
    }
  }

  async function restoreBackup(): Promise<void> {
    if (await backup.selectBackupFile()) {
      const summary = await restoreSelectedFile().finally(() =>
        backup.discardSelectedFile(),
      );
      if (summary) {
        await showMessage(
          getText('settings.backup.restored'),
          describeRestore(summary),
        );
      }
    }
  }

  return { saveBackup, restoreBackup };
}
