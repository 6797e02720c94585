import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import type { ModelKind } from '../../../device/model-catalog';
import { useServices } from '../../../hooks/useServices';
import { formatBytes } from '../../../i18n/format';
import { getText } from '../../../i18n/text';
import {
  findInstalledAsset,
  findModelFile,
  findSelectedPair,
  MODEL_KINDS,
} from '../../../models/model-assets';
import { InfoRow, LinkRow } from '../components/SettingsRows';

export function ModelSettings(): React.JSX.Element {
  const navigation = useNavigation();
  const { device, models, downloads } = useServices();
  const { assets } = useStore(models.state);

  function describeInstalledModel(kind: ModelKind): string {
    const asset = findInstalledAsset(assets, kind);
    if (!asset) {
      return getText('settings.models.absent');
    }
    const name =
      findModelFile(device.modelCatalog, asset)?.displayName ?? asset.fileName;
    return `${name} · ${formatBytes(asset.sizeBytes)}`;
  }

  async function handleRedownload(): Promise<void> {
    const pair =
      findSelectedPair(device.modelCatalog, assets) ?? device.modelCatalog[0];
    await downloads.selectPair(pair, { forceDownload: true });
    navigation.navigate('ModelSetup');
  }

  return (
    <>
      {MODEL_KINDS.map(kind => (
        <InfoRow
          key={kind}
          label={getText(`settings.models.${kind}`)}
          hint={describeInstalledModel(kind)}
        />
      ))}
      <LinkRow
        label={getText('settings.models.change')}
        hint={getText('settings.models.change.hint')}
        onPress={() => navigation.navigate('ModelSetup')}
      />
      <LinkRow
        label={getText('settings.models.redownload')}
        hint={getText('settings.models.redownload.hint')}
        onPress={handleRedownload}
      />
    </>
  );
}
