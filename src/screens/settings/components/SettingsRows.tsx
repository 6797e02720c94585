/** The three kinds of row in a settings group. */
import type { PropsWithChildren } from 'react';
import { Switch, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import {
  runUserAction,
  type UserAction,
} from '../../../components/toast-store';
import { Touchable } from '../../../components/Touchable';
import { usePalette } from '../../../theme/ThemeProvider';

const ROW_CLASSES = 'gap-3 border-t border-control p-4';
const SWITCH_HIT_SLOP = 14;

interface RowLabelProps {
  label: string;
  hint?: string;
}

function RowLabel({ label, hint }: RowLabelProps): React.JSX.Element {
  return (
    <View className="shrink grow">
      <AppText>{label}</AppText>
      {hint !== undefined && (
        <AppText variant="detail" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export function InfoRow({
  children,
  ...labelProps
}: PropsWithChildren<RowLabelProps>): React.JSX.Element {
  return (
    <View className={ROW_CLASSES}>
      <RowLabel {...labelProps} />
      {children}
    </View>
  );
}

interface LinkRowProps extends RowLabelProps {
  onPress: UserAction;
}

export function LinkRow({
  onPress,
  ...labelProps
}: LinkRowProps): React.JSX.Element {
  return (
    <Touchable
      onPress={onPress}
      className={`flex-row items-center ${ROW_CLASSES}`}
    >
      <RowLabel {...labelProps} />
      <Icon name="forward" color="muted" size={20} />
    </Touchable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange(value: boolean): Promise<void>;
}

export function SwitchRow({
  value,
  onChange,
  ...labelProps
}: SwitchRowProps): React.JSX.Element {
  const palette = usePalette();
  return (
    <View className={`flex-row items-center ${ROW_CLASSES}`}>
      <RowLabel {...labelProps} />
      <Switch
        accessibilityLabel={labelProps.label}
        hitSlop={SWITCH_HIT_SLOP}
        value={value}
        onValueChange={nextValue => runUserAction(() => onChange(nextValue))}
        trackColor={{ true: palette.blueFill, false: palette.muted }}
        thumbColor={palette.onFill}
      />
    </View>
  );
}
