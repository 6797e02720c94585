import { View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { PrivateTextInput } from './PrivateTextInput';

export interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string;
}

export function TextField({
  label,
  errorMessage,
  ...inputProps
}: TextFieldProps): React.JSX.Element {
  useAnnouncement(errorMessage ?? null);
  return (
    <View className="gap-1">
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      <PrivateTextInput
        aria-label={label}
        className={`rounded-lg bg-control px-3 ${inputProps.multiline ? 'h-32 align-top' : ''}`}
        {...inputProps}
      />
      {errorMessage !== undefined && (
        <AppText role="alert" variant="detail" color="red">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}
