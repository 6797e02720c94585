import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/dialogs/choice-dialogs';
import { useServices } from '../../../hooks/useServices';
import { getText, type TextKey } from '../../../i18n/text';
import {
  listPendingAssets,
  type ModelAsset,
} from '../../../models/model-assets';

function selectLabelKey(nextAsset: ModelAsset, needsRetry: boolean): TextKey {
  if (needsRetry || nextAsset.state === 'corrupt') {
    return 'action.retry';
  }
  return nextAsset.state === 'paused' ? 'models.resume' : 'models.download';
}

export function DownloadButton(): React.JSX.Element | null {
  const { models, downloads } = useServices();
  const [nextAsset] = listPendingAssets(useStore(models.state).assets);
  const { isDownloading, network, failure } = useStore(downloads.state);

  async function handleDownload(): Promise<void> {
    const isAllowed =
      !network.isMetered ||
      (await confirmAction({
        title: getText('models.metered.title'),
        message: getText('models.metered.message'),
        confirmLabel: getText('models.download'),
      }));
    if (isAllowed) {
      await downloads.startDownload({ allowMetered: network.isMetered });
    }
  }

  if (!nextAsset) {
    return null;
  }
  if (isDownloading) {
    return (
      <Button
        variant="secondary"
        label={getText('models.pause')}
        onPress={() => downloads.pauseDownload()}
      />
    );
  }
  return (
    <Button
      icon="download"
      label={getText(selectLabelKey(nextAsset, failure?.needsRetry === true))}
      disabled={network.type !== 'wifi'}
      onPress={handleDownload}
    />
  );
}
