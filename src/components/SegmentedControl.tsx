import { View } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): unknown;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): React.JSX.Element {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-2"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`grow items-center justify-center rounded-lg px-3 py-2 ${isSelected ? 'bg-blueFill' : 'bg-control'}`}
          >
            <AppText variant="label" color={isSelected ? 'onFill' : 'main'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
