/** The version, the privacy statement and the licences. */
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { showMessage } from '../../components/dialogs/choice-dialogs';
import { Header } from '../../components/Header';
import { LeafMark } from '../../components/LeafMark';
import { MenuRow } from '../../components/MenuRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { VirtualList } from '../../components/VirtualList';
import { useServices } from '../../hooks/useServices';
import { getText } from '../../i18n/text';
import LICENSES from './licenses.generated.json';

type LicenseNotice = (typeof LICENSES)[number];

function renderLicense({
  item: { name, license, text },
}: {
  item: LicenseNotice;
}): React.JSX.Element {
  return (
    <View className="rounded-xl bg-card px-4">
      <MenuRow
        label={name}
        detail={license}
        onPress={() => showMessage(name, text)}
      />
    </View>
  );
}

export function AboutScreen(): React.JSX.Element {
  const { systemInfo } = useServices();
  const header = (
    <View className="gap-3 pb-3">
      <View className="items-center gap-1 py-3">
        <LeafMark size={72} />
        <AppText variant="title">{getText('app.name')}</AppText>
        <AppText variant="detail" color="muted">
          {getText('about.version', { version: systemInfo.appVersion })}
        </AppText>
      </View>
      <Notice
        tone="info"
        icon="privacy"
        message={getText('privacy.statement')}
      />
      <AppText
        role="heading"
        variant="section"
        color="muted"
        className="px-1 pt-3"
      >
        {getText('about.licenses')}
      </AppText>
    </View>
  );
  return (
    <Screen>
      <Header title={getText('about.title')} />
      <VirtualList
        data={LICENSES}
        keyExtractor={notice => notice.name}
        estimatedItemSize={68}
        rowGap={8}
        ListHeaderComponent={header}
        renderItem={renderLicense}
      />
    </Screen>
  );
}
