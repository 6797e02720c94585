/** The large Start and Stop button, which pulses while recording. */
import { useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import type { UserAction } from '../../../components/toast-store';
import { Touchable } from '../../../components/Touchable';
import { getText } from '../../../i18n/text';
import type { RecordingState } from '../../../recording/types';
import { usePalette } from '../../../theme/ThemeProvider';

// A CSS animation runs without the JavaScript thread.
const PULSE_ANIMATION = {
  animationName: {
    from: { transform: [{ scale: 1 }] },
    to: { transform: [{ scale: 1.08 }] },
  },
  animationDuration: 600,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;
const HALO_WIDTH = 10;
const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;

interface RecordingDiscProps {
  phase: RecordingState['phase'];
  onPress: UserAction;
}

export function RecordingDisc({
  phase,
  onPress,
}: RecordingDiscProps): React.JSX.Element {
  const isIdle = phase === 'idle';
  const isPulsing = !useReducedMotion() && phase === 'recording';
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  const palette = usePalette();

  const diameter = isCompact ? 112 : 160;
  const discStyle = {
    position: 'absolute',
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    backgroundColor: isIdle ? palette.blueFill : palette.redFill,
  } as const;

  return (
    <Touchable
      onPress={onPress}
      className={`items-center justify-center rounded-full ${isIdle ? 'bg-highlight' : 'bg-redTint'}`}
      style={{
        width: diameter + HALO_WIDTH * 2,
        height: diameter + HALO_WIDTH * 2,
      }}
    >
      <Animated.View style={[discStyle, isPulsing && PULSE_ANIMATION]} />
      <View className="items-center gap-1">
        <Icon
          name={isIdle ? 'microphone' : 'stop'}
          color="onFill"
          size={isCompact ? 32 : 48}
          isFilled={!isIdle}
        />
        <AppText variant="strong" color="onFill" maxFontSizeMultiplier={1.5}>
          {getText(isIdle ? 'recorder.start' : 'recorder.action.stop')}
        </AppText>
      </View>
    </Touchable>
  );
}
