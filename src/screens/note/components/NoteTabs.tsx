import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { getText } from '../../../i18n/text';
import type { OutputKind } from '../../../outputs/types';

/** Leaves part of the previous tab visible, as a cue that the row scrolls. */
const SCROLL_MARGIN = 72;

export interface NoteTab {
  id: 'transcript' | OutputKind;
  label: string;
  description: string;
}

interface NoteTabsProps {
  tabs: readonly NoteTab[];
  selectedId: NoteTab['id'];
  onSelect(id: NoteTab['id']): void;
}

export function NoteTabs({
  tabs,
  selectedId,
  onSelect,
}: NoteTabsProps): React.JSX.Element {
  const navigation = useNavigation();
  const scrollView = useRef<ScrollView>(null);
  const offsetsById = useRef(new Map<string, number>()).current;

  function scrollToTab(id: string, animated: boolean): void {
    scrollView.current?.scrollTo({
      x: Math.max(0, (offsetsById.get(id) ?? 0) - SCROLL_MARGIN),
      animated,
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="items-center pl-4 pr-1 pt-1"
    >
      <View role="tablist" className="flex-row gap-2">
        {tabs.map(({ id, label }) => (
          <Touchable
            key={id}
            role="tab"
            aria-selected={id === selectedId}
            className="justify-center"
            onLayout={event => {
              offsetsById.set(id, event.nativeEvent.layout.x);
              if (id === selectedId) {
                scrollToTab(id, false);
              }
            }}
            onPress={() => {
              onSelect(id);
              scrollToTab(id, true);
            }}
          >
            <View
              className={`rounded-full px-4 py-2 ${id === selectedId ? 'bg-blueFill' : 'bg-control'}`}
            >
              <AppText
                variant="label"
                color={id === selectedId ? 'onFill' : 'main'}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
      <IconButton
        icon="add"
        label={getText('prompts.title')}
        onPress={() => navigation.navigate('Prompts')}
      />
    </ScrollView>
  );
}
