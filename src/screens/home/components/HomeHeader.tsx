import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { LeafMark } from '../../../components/LeafMark';
import { useServices } from '../../../hooks/useServices';
import { getText } from '../../../i18n/text';
import { AppStatus } from './AppStatus';
import { showMainMenu } from './MainMenu';

export function HomeHeader(): React.JSX.Element {
  const navigation = useNavigation();
  const { device, imports } = useServices();

  async function handleMenu(): Promise<void> {
    const destination = await showMainMenu();
    if (destination) {
      navigation.navigate(destination);
    }
  }

  async function handleImport(): Promise<void> {
    const files = await device.filePicker.pickAudioFiles();
    const [note] = await imports.importFiles(files);
    if (note && files.length === 1 && navigation.isFocused()) {
      navigation.navigate('Note', { noteId: note.id });
    }
  }

  return (
    <Header
      leading={
        <IconButton
          icon="menu"
          label={getText('home.menu')}
          onPress={handleMenu}
        />
      }
      title={
        <View className="flex-row items-center gap-2">
          <LeafMark size={32} />
          <View className="flex-1">
            <AppText role="heading" variant="title" numberOfLines={1}>
              {getText('app.name')}
            </AppText>
            <AppStatus />
          </View>
        </View>
      }
    >
      <IconButton
        icon="ask"
        label={getText('ask.title')}
        onPress={() => navigation.navigate('Ask')}
      />
      <IconButton
        icon="importAudio"
        label={getText('home.import')}
        onPress={handleImport}
      />
    </Header>
  );
}
