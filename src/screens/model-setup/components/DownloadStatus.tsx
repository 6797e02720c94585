import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { BusyIndicator } from '../../../components/BusyIndicator';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { StatusDot } from '../../../components/StatusDot';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServices } from '../../../hooks/useServices';
import { formatBytes } from '../../../i18n/format';
import { getText } from '../../../i18n/text';
import {
  getDownloadProgress,
  listPendingAssets,
  type ModelAsset,
} from '../../../models/model-assets';
import type { DownloadState } from '../../../models/download-service';

function describeProblem(
  { network, failure }: DownloadState,
  pendingAssets: readonly ModelAsset[],
): string | null {
  if (pendingAssets.length > 0 && network.type !== 'wifi') {
    return getText('models.error.wifi');
  }
  const isCorrupt = pendingAssets[0]?.state === 'corrupt';
  return (
    failure?.message ?? (isCorrupt ? getText('models.error.checksum') : null)
  );
}

export function DownloadStatus(): React.JSX.Element {
  const { models, downloads } = useServices();
  const { assets } = useStore(models.state);
  const downloadState = useStore(downloads.state);
  const { downloadedBytes, totalBytes } = getDownloadProgress(assets);
  const pendingAssets = listPendingAssets(assets);
  const activeAsset = downloadState.isDownloading
    ? pendingAssets[0]
    : undefined;
  const problem = describeProblem(downloadState, pendingAssets);
  const networkType = downloadState.network.type;
  useAnnouncement(problem);

  return (
    <>
      <Card className="gap-2">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="label">
            {getText('models.progress', {
              done: formatBytes(downloadedBytes),
              total: formatBytes(totalBytes),
            })}
          </AppText>
          <StatusDot
            color={networkType === 'wifi' ? 'green' : 'orange'}
            label={getText(`models.network.${networkType}`)}
          />
        </View>
        <ProgressBar
          label={getText('background.download')}
          fraction={downloadedBytes / totalBytes}
        />
        {activeAsset && (
          <BusyIndicator
            label={getText(
              activeAsset.state === 'verifying'
                ? 'models.verifying'
                : `models.downloading.${activeAsset.kind}`,
            )}
          />
        )}
      </Card>
      {problem !== null && <Notice tone="warning" message={problem} />}
    </>
  );
}
