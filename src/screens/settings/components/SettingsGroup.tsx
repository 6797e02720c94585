import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';

interface SettingsGroupProps extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  onToggle(): void;
}

export function SettingsGroup({
  title,
  isOpen,
  onToggle,
  children,
}: SettingsGroupProps): React.JSX.Element {
  return (
    <View>
      <Touchable
        aria-expanded={isOpen}
        onPress={onToggle}
        className="flex-row items-center px-1"
      >
        <AppText variant="section" color="muted" className="flex-1">
          {title}
        </AppText>
        <Icon name={isOpen ? 'collapse' : 'expand'} color="muted" size={20} />
      </Touchable>
      {isOpen && (
        <View className="overflow-hidden rounded-xl bg-card">
          {/* The offset hides the rule above the first row. */}
          <View className="-mt-px">{children}</View>
        </View>
      )}
    </View>
  );
}
