import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  fraction: number;
}

export function ProgressBar({
  label,
  fraction,
}: ProgressBarProps): React.JSX.Element {
  const percent = Math.floor(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-control"
    >
      <View
        className="h-2 rounded-full bg-blue"
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
