import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { UserAction } from './toast-store';
import { Touchable } from './Touchable';

export interface MenuRowProps {
  label: string;
  onPress: UserAction;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Makes the row a radio button. */
  isSelected?: boolean;
}

export function MenuRow({
  label,
  onPress,
  detail,
  icon,
  isDestructive,
  isSelected,
}: MenuRowProps): React.JSX.Element {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      className="flex-row items-center gap-4 py-3"
    >
      {icon && <Icon name={icon} color={isDestructive ? 'red' : 'blue'} />}
      <View className="flex-1">
        <AppText color={isDestructive ? 'red' : 'main'}>{label}</AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="muted">
            {detail}
          </AppText>
        )}
      </View>
      {isSelected !== undefined && (
        <Icon
          name={isSelected ? 'checked' : 'unchecked'}
          color={isSelected ? 'blue' : 'muted'}
        />
      )}
    </Touchable>
  );
}
