/** A virtualized list with the app's spacing and keyboard behaviour. */
import {
  LegendList,
  type LegendListProps,
  type LegendListRef,
} from '@legendapp/list/react-native';
import type { Ref } from 'react';
import { Platform, StyleSheet, type ScrollViewProps } from 'react-native';

type VirtualListProps<Item> = LegendListProps<Item> & {
  ref?: Ref<LegendListRef>;
  rowGap?: number;
  paddingTop?: number;
  /** Raise it to clear a floating button. */
  paddingBottom?: number;
};

const KEYBOARD_PROPS = Platform.select<
  Pick<ScrollViewProps, 'keyboardShouldPersistTaps' | 'keyboardDismissMode'>
>({
  ios: {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'interactive',
  },
  android: {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
  },
});

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingLeft: 16, paddingRight: 16 },
});

export function VirtualList<Item>({
  rowGap = 12,
  paddingTop = 12,
  paddingBottom = 24,
  ...listProps
}: VirtualListProps<Item>): React.JSX.Element {
  return (
    <LegendList
      style={styles.list}
      contentContainerStyle={{
        ...styles.content,
        rowGap,
        paddingTop,
        paddingBottom,
      }}
      {...KEYBOARD_PROPS}
      recycleItems
      {...listProps}
    />
  );
}
