/** Model setup and import progress, above the list of notes. */
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { BusyIndicator } from '../../../components/BusyIndicator';
import { Card } from '../../../components/Card';
import { ModelMissingNotice } from '../../../components/ModelMissingNotice';
import { Notice } from '../../../components/Notice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServices } from '../../../hooks/useServices';
import { getText } from '../../../i18n/text';
import {
  areModelsInstalled,
  getDownloadProgress,
} from '../../../models/model-assets';

export function HomeNotices(): React.JSX.Element | null {
  const { models, downloads, imports } = useServices();
  const { assets } = useStore(models.state);
  const isDownloading = useStore(downloads.state, state => state.isDownloading);
  const { pendingCount, failures } = useStore(imports.state);
  const needsModels = !areModelsInstalled(assets);
  const { downloadedBytes, totalBytes } = getDownloadProgress(assets);
  useAnnouncement(failures.at(-1)?.message ?? null);

  if (!needsModels && pendingCount === 0 && failures.length === 0) {
    return null;
  }
  return (
    <ScrollView
      className="max-h-[40%] shrink-0 grow-0"
      contentContainerClassName="gap-3 px-4 pt-3"
    >
      {failures.length > 0 && (
        <Notice
          tone="error"
          message={failures
            .map(({ fileName, message }) => `${fileName}\n${message}`)
            .join('\n\n')}
          action={{
            label: getText('action.dismiss'),
            onPress: () => imports.dismissFailures(),
          }}
        />
      )}
      {pendingCount > 0 && (
        <Card>
          <BusyIndicator
            label={getText('import.progress', { count: pendingCount })}
          />
        </Card>
      )}
      {needsModels && (
        <ModelMissingNotice
          message={
            isDownloading
              ? getText('home.models.downloading', {
                  percent: Math.floor((100 * downloadedBytes) / totalBytes),
                })
              : getText('home.models.missing')
          }
        />
      )}
    </ScrollView>
  );
}
