import { useEffect } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { getText } from '../../i18n/text';
import { ThemeProvider, useThemeScheme } from '../../theme/ThemeProvider';
import { dialogStore, updateDialog } from './dialog-store';

export const DIALOG_STYLES = StyleSheet.create({
  // Taps outside the dialog pass through to the scrim.
  overlay: { flex: 1, pointerEvents: 'box-none' },
});

export function DialogHost(): React.JSX.Element | null {
  const { dialog } = useStore(dialogStore);
  const scheme = useThemeScheme();

  useEffect(() => {
    // Only iOS calls Modal's onDismiss.
    if (dialog && !dialog.isVisible && Platform.OS !== 'ios') {
      dialog.onDismissed();
    }
  }, [dialog]);

  if (!dialog) {
    return null;
  }
  return (
    <Modal
      key={dialog.id}
      onShow={() => updateDialog({ hasAppeared: true })}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={getText('app.name')}
      supportedOrientations={['portrait', 'landscape']}
      visible={dialog.isVisible}
      onRequestClose={dialog.onRequestClose}
      onDismiss={Platform.OS === 'ios' ? dialog.onDismissed : undefined}
    >
      {/* A Modal has its own root view, outside the app's CSS variables. */}
      <ThemeProvider scheme={scheme}>
        <View className="flex-1" onAccessibilityEscape={dialog.onRequestClose}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            className="absolute inset-0 bg-black/50"
            onPress={dialog.onRequestClose}
          />
          <KeyboardAvoidingView
            behavior="padding"
            style={DIALOG_STYLES.overlay}
          >
            {dialog.content}
          </KeyboardAvoidingView>
        </View>
      </ThemeProvider>
    </Modal>
  );
}
