import { View, type ViewProps } from 'react-native';

export function Card({
  className = '',
  ...viewProps
}: ViewProps): React.JSX.Element {
  return (
    <View
      className={`rounded-xl bg-card px-4 py-3 ${className}`}
      {...viewProps}
    />
  );
}
