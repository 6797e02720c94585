import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';

/** A themed input whose content is withheld from autofill services. */
export function PrivateTextInput({
  className = '',
  ...inputProps
}: TextInputProps): React.JSX.Element {
  return (
    <TextInput
      autoComplete="off"
      importantForAutofill="no"
      placeholderTextColor={usePalette().muted}
      // A size without a line height: iOS misplaces single-line text with one.
      className={`min-h-12 min-w-0 py-3 text-[1rem] text-main ${className}`}
      {...inputProps}
    />
  );
}
