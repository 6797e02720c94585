import { Text, type TextProps } from 'react-native';

const VARIANT_CLASSES = {
  display: 'text-5xl font-light',
  title: 'text-lg font-bold',
  strong: 'text-base font-semibold',
  body: 'text-base',
  label: 'text-sm font-semibold',
  detail: 'text-sm',
  caption: 'text-xs font-medium',
  section: 'text-sm font-semibold uppercase tracking-wide',
};

const COLOR_CLASSES = {
  main: 'text-main',
  muted: 'text-muted',
  blue: 'text-blue',
  green: 'text-green',
  orange: 'text-orange',
  red: 'text-red',
  purple: 'text-purple',
  onFill: 'text-onFill',
};

/** Titles share a row with buttons, so they grow less than body text. */
const MAX_TITLE_SCALE = 1.6;

export type TextColor = keyof typeof COLOR_CLASSES;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
}

export function AppText({
  variant = 'body',
  color = 'main',
  className = '',
  ...textProps
}: AppTextProps): React.JSX.Element {
  return (
    <Text
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_SCALE : undefined}
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      {...textProps}
    />
  );
}
