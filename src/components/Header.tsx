import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { getText } from '../i18n/text';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps extends PropsWithChildren {
  title: ReactNode;
  /** Replaces the back button. */
  leading?: ReactNode;
}

/** `children` are the trailing actions. */
export function Header({
  title,
  leading,
  children,
}: HeaderProps): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center border-b border-control px-2 py-1">
      {leading ?? (
        <IconButton
          icon="back"
          label={getText('action.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View className="flex-1 px-1">
        {typeof title === 'string' ? (
          <AppText role="heading" variant="title" numberOfLines={2}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}
