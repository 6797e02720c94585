import { View } from 'react-native';
import { useStore } from 'zustand';
import { confirmAction } from '../../../components/dialogs/choice-dialogs';
import { MenuRow } from '../../../components/MenuRow';
import type { ModelPair } from '../../../device/model-catalog';
import { useServices } from '../../../hooks/useServices';
import { formatBytes } from '../../../i18n/format';
import { getText } from '../../../i18n/text';
import {
  findSelectedPair,
  listPendingAssets,
} from '../../../models/model-assets';

export function PairPicker(): React.JSX.Element {
  const { device, models, downloads } = useServices();
  const selectedPair = useStore(models.state, state =>
    findSelectedPair(device.modelCatalog, state.assets),
  );

  async function handleSelect(pair: ModelPair): Promise<void> {
    if (pair === selectedPair) {
      return;
    }
    const hasProgress = listPendingAssets(models.getAssets()).some(
      asset => asset.downloadedBytes > 0,
    );
    const isConfirmed =
      !hasProgress ||
      (await confirmAction({
        title: getText('models.switch.title'),
        message: getText('models.switch.message'),
        confirmLabel: getText('models.switch.confirm'),
      }));
    if (isConfirmed) {
      await downloads.selectPair(pair);
    }
  }

  return (
    <View
      role="radiogroup"
      aria-label={getText('models.title')}
      className="rounded-xl bg-card px-4"
    >
      {device.modelCatalog.map(pair => (
        <MenuRow
          key={pair.id}
          label={`${getText(`models.pair.${pair.id}`)} · ${formatBytes(pair.stt.sizeBytes + pair.llm.sizeBytes)}`}
          detail={getText(`models.pair.${pair.id}.hint`, {
            stt: pair.stt.displayName,
            llm: pair.llm.displayName,
          })}
          isSelected={pair === selectedPair}
          onPress={() => handleSelect(pair)}
        />
      ))}
    </View>
  );
}
