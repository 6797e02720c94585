import { useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SECOND_MS } from '../common/units';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { getText } from '../i18n/text';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { expireToast, pressToastAction, toastStore } from './toast-store';

const BRIEF_TIMEOUT_MS = 4 * SECOND_MS;
const EXTENDED_TIMEOUT_MS = 8 * SECOND_MS;

export function ToastHost(): React.JSX.Element | null {
  const { toast, bottomOffset } = useStore(toastStore);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message ?? null);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        expireToast,
        toast.action || toast.isError ? EXTENDED_TIMEOUT_MS : BRIEF_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }
  return (
    <View
      className="absolute w-full max-w-[480px] self-center px-4"
      style={{ bottom: insets.bottom + bottomOffset }}
    >
      <KeyboardStickyView>
        <View
          role="status"
          className="flex-row items-center gap-2 rounded-xl border border-muted bg-control pl-4"
        >
          {toast.isError && <Icon name="alert" color="red" size={20} />}
          <AppText variant="detail" className="flex-1 py-3">
            {toast.message}
          </AppText>
          {toast.action && (
            <Button
              variant="link"
              label={toast.action.label}
              onPress={pressToastAction}
            />
          )}
          <IconButton
            icon="close"
            color="muted"
            label={getText('action.dismiss')}
            onPress={expireToast}
          />
        </View>
      </KeyboardStickyView>
    </View>
  );
}
