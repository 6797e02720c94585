/** Onboarding: the privacy statement and the one-time model download. */
import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LeafMark } from '../../components/LeafMark';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast-store';
import { useServices } from '../../hooks/useServices';
import { getText } from '../../i18n/text';
import {
  areModelsInstalled,
  listPendingAssets,
} from '../../models/model-assets';
import type { ScreenProps } from '../../navigation/routes';
import { DownloadButton } from './components/DownloadButton';
import { DownloadStatus } from './components/DownloadStatus';
import { PairPicker } from './components/PairPicker';

export function ModelSetupScreen({
  navigation,
}: ScreenProps<'ModelSetup'>): React.JSX.Element {
  const { models } = useServices();
  const isInstalled = useStore(models.state, state =>
    areModelsInstalled(state.assets),
  );

  useEffect(
    () =>
      models.installations.addListener(() => {
        if (listPendingAssets(models.getAssets()).length === 0) {
          showToast({ message: getText('models.verified') });
          navigation.goBack();
        }
      }),
    [models, navigation],
  );

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center gap-3 p-4">
        <View className="items-center gap-2 pb-1">
          <LeafMark size={72} />
          <AppText role="heading" variant="title" className="text-center">
            {getText(isInstalled ? 'models.title' : 'models.welcome')}
          </AppText>
        </View>
        <Notice
          tone="info"
          icon="privacy"
          message={getText('privacy.statement')}
        />
        <PairPicker />
        <DownloadStatus />
        <View>
          <DownloadButton />
          <Button
            variant="link"
            label={getText(isInstalled ? 'action.back' : 'models.later')}
            onPress={() => navigation.goBack()}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}
