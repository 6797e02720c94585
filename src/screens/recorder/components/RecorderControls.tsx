import { useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/dialogs/choice-dialogs';
import { Icon, type IconName } from '../../../components/Icon';
import {
  DEFAULT_TOAST_OFFSET,
  toastStore,
  type UserAction,
} from '../../../components/toast-store';
import { Touchable } from '../../../components/Touchable';
import { useAddMark } from '../../../hooks/useAddMark';
import { useServices } from '../../../hooks/useServices';
import { getText } from '../../../i18n/text';
import { RecordingDisc } from './RecordingDisc';

interface SideButtonProps {
  icon: IconName;
  label: string;
  disabled: boolean;
  onPress: UserAction;
}

function SideButton({
  icon,
  label,
  disabled,
  onPress,
}: SideButtonProps): React.JSX.Element {
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      className="flex-1 items-center gap-1"
    >
      <View className="h-14 w-14 items-center justify-center rounded-full bg-control">
        <Icon name={icon} color="main" size={24} />
      </View>
      <AppText
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface RecorderControlsProps {
  onStart: UserAction;
}

export function RecorderControls({
  onStart,
}: RecorderControlsProps): React.JSX.Element {
  const { recorder } = useServices();
  const addMark = useAddMark();
  const phase = useStore(recorder.state, state => state.phase);
  const isInactive = phase !== 'recording' && phase !== 'paused';

  useEffect(
    () => () => toastStore.setState({ bottomOffset: DEFAULT_TOAST_OFFSET }),
    [],
  );

  async function handleMark(): Promise<void> {
    const { noteId, durationMs } = recorder.state.getState();
    if (noteId !== null) {
      await addMark(noteId, durationMs);
    }
  }

  async function handleDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: getText('recorder.discard.title'),
      message: getText('recorder.discard.message'),
      confirmLabel: getText('action.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await recorder.stopRecording('discard');
    }
  }

  return (
    <View
      className="items-center gap-1 py-2"
      // A toast must never cover Stop.
      onLayout={event =>
        toastStore.setState({ bottomOffset: event.nativeEvent.layout.height })
      }
    >
      <View className="w-full max-w-[430px] flex-row items-center px-2">
        <SideButton
          icon="bookmark"
          label={getText('mark.add')}
          disabled={isInactive}
          onPress={handleMark}
        />
        <RecordingDisc
          phase={phase}
          onPress={phase === 'idle' ? onStart : () => recorder.stopRecording()}
        />
        {phase === 'paused' ? (
          <SideButton
            icon="microphone"
            label={getText('recorder.action.resume')}
            disabled={false}
            onPress={() => recorder.resumeRecording()}
          />
        ) : (
          <SideButton
            icon="pause"
            label={getText('recorder.action.pause')}
            disabled={isInactive}
            onPress={() => recorder.pauseRecording()}
          />
        )}
      </View>
      <Button
        variant="link"
        label={getText('action.discard')}
        disabled={isInactive}
        onPress={handleDiscard}
      />
    </View>
  );
}
