import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { deleteAllData, measureStorageUsage } from '../../../app/app-data';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/dialogs/choice-dialogs';
import { QueryView } from '../../../components/QueryView';
import { showToast } from '../../../components/toast-store';
import { useServices } from '../../../hooks/useServices';
import { formatBytes } from '../../../i18n/format';
import { getText } from '../../../i18n/text';
import { InfoRow, LinkRow } from '../components/SettingsRows';

export function StorageSettings(): React.JSX.Element {
  const navigation = useNavigation();
  const services = useServices();
  const usageQuery = useQuery({
    queryKey: ['notes', 'storageUsage'],
    queryFn: () => measureStorageUsage(services),
  });

  async function handleDeleteAll(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: getText('settings.deleteAll.title'),
      message: getText('settings.deleteAll.message'),
      confirmLabel: getText('settings.deleteAll'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAllData(services);
      await usageQuery.refetch();
      showToast({ message: getText('settings.deleteAll.done') });
    }
  }

  return (
    <>
      <QueryView query={usageQuery}>
        {({ audio, text, models }) => (
          <InfoRow
            label={getText('settings.storage.used', {
              size: formatBytes(audio + text + models),
            })}
            hint={getText('settings.storage.parts', {
              audio: formatBytes(audio),
              text: formatBytes(text),
              models: formatBytes(models),
            })}
          />
        )}
      </QueryView>
      <LinkRow
        label={getText('storage.title')}
        hint={getText('settings.storage.free.hint')}
        onPress={() => navigation.navigate('Storage')}
      />
      <InfoRow
        label={getText('settings.reset')}
        hint={getText('settings.reset.hint')}
      >
        <Button
          variant="destructive"
          label={getText('settings.deleteAll')}
          onPress={handleDeleteAll}
        />
      </InfoRow>
    </>
  );
}
