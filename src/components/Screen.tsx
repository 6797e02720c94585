/** The frame of every screen: safe areas, keyboard, width and recording bar. */
import { useRoute } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RecordingBar } from './RecordingBar';

const styles = StyleSheet.create({ keyboardArea: { flex: 1 } });

export function Screen({ children }: PropsWithChildren): React.JSX.Element {
  const insets = useSafeAreaInsets();
  const route = useRoute();
  return (
    // The keyboard covers the bottom inset, so that padding is not added twice.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.keyboardArea}
    >
      <View
        className="w-full max-w-[720px] flex-1 self-center"
        style={{
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        {route.name !== 'Recorder' && <RecordingBar />}
        <View className="flex-1">{children}</View>
      </View>
    </KeyboardAvoidingView>
  );
}
