import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getText } from '../../i18n/text';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { requestDialogClose } from './dialog-store';
import { DIALOG_STYLES } from './DialogHost';

interface DialogCardProps extends PropsWithChildren {
  title: string;
  message?: string;
  closeLabel?: string;
  /** The button that follows the close link. */
  action?: ReactNode;
}

const SCREEN_MARGIN = 16;

export function DialogCard({
  title,
  message,
  closeLabel = getText('action.cancel'),
  action,
  children,
}: DialogCardProps): React.JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="items-center justify-center"
      style={[
        DIALOG_STYLES.overlay,
        {
          paddingTop: insets.top + SCREEN_MARGIN,
          paddingBottom: insets.bottom + SCREEN_MARGIN,
        },
      ]}
    >
      <View className="w-[88%] max-w-[400px] shrink rounded-2xl bg-card">
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 px-5 pt-5"
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="detail" color="muted">
              {message}
            </AppText>
          )}
          {children}
        </ScrollView>
        <View className="flex-row flex-wrap justify-end gap-3 px-5 py-4">
          <Button
            variant="link"
            label={closeLabel}
            onPress={requestDialogClose}
          />
          {action}
        </View>
      </View>
    </View>
  );
}
