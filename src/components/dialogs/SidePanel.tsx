import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getText } from '../../i18n/text';
import { IconButton } from '../IconButton';
import { requestDialogClose } from './dialog-store';

export function SidePanel({ children }: PropsWithChildren): React.JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="w-72 max-w-[85%] flex-1 bg-card"
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}
    >
      <View className="items-end p-1">
        <IconButton
          icon="close"
          color="muted"
          label={getText('action.close')}
          onPress={requestDialogClose}
        />
      </View>
      {children}
    </View>
  );
}
