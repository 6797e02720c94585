import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { showDialog } from '../../../components/dialogs/dialog-store';
import { SidePanel } from '../../../components/dialogs/SidePanel';
import { LeafMark } from '../../../components/LeafMark';
import { MenuRow } from '../../../components/MenuRow';
import { getText } from '../../../i18n/text';

const MENU_ENTRIES = [
  { destination: 'Ask', icon: 'ask', labelKey: 'ask.title' },
  { destination: 'Queue', icon: 'queue', labelKey: 'queue.title' },
  {
    destination: 'Dictionary',
    icon: 'dictionary',
    labelKey: 'dictionary.title',
  },
  { destination: 'Prompts', icon: 'generate', labelKey: 'prompts.title' },
  { destination: 'Settings', icon: 'settings', labelKey: 'settings.title' },
  { destination: 'About', icon: 'info', labelKey: 'about.title' },
] as const;

type MenuDestination = (typeof MENU_ENTRIES)[number]['destination'];

export function showMainMenu(): Promise<MenuDestination | null> {
  return showDialog(closeDialog => (
    <SidePanel>
      <ScrollView contentContainerClassName="px-5 pb-5">
        <View className="mb-3 items-center gap-1 border-b border-control pb-5">
          <LeafMark size={72} />
          <AppText role="heading" variant="title">
            {getText('app.name')}
          </AppText>
          <AppText variant="detail" color="muted" className="text-center">
            {getText('app.tagline')}
          </AppText>
        </View>
        {MENU_ENTRIES.map(({ destination, icon, labelKey }) => (
          <MenuRow
            key={destination}
            icon={icon}
            label={getText(labelKey)}
            onPress={() => closeDialog(destination)}
          />
        ))}
      </ScrollView>
    </SidePanel>
  ));
}
