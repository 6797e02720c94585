import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { useServices } from '../../../hooks/useServices';
import { getText } from '../../../i18n/text';
import { InfoRow, LinkRow } from '../components/SettingsRows';
import { useBackupFlows } from '../hooks/useBackupFlows';

export function BackupSettings(): React.JSX.Element {
  const { backup } = useServices();
  const { phase, progress } = useStore(backup.state);
  const { saveBackup, restoreBackup } = useBackupFlows();

  if (phase !== 'idle') {
    const label = getText(`settings.backup.phase.${phase}`);
    return (
      <InfoRow label={label}>
        <ProgressBar label={label} fraction={progress} />
        <Button
          variant="link"
          label={getText('action.cancel')}
          onPress={() => backup.cancelOperation()}
        />
      </InfoRow>
    );
  }
  return (
    <>
      <LinkRow
        label={getText('settings.backup.create')}
        hint={getText('settings.backup.create.hint')}
        onPress={saveBackup}
      />
      <LinkRow
        label={getText('settings.backup.restore')}
        hint={getText('settings.backup.restore.hint')}
        onPress={restoreBackup}
      />
    </>
  );
}
