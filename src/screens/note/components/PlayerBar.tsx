import { View } from 'react-native';
import { useStore } from 'zustand';
import { SECOND_MS } from '../../../common/units';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useAddMark } from '../../../hooks/useAddMark';
import { useServices } from '../../../hooks/useServices';
import { formatRate } from '../../../i18n/format';
import { getText } from '../../../i18n/text';
import type { Note } from '../../../notes/types';
import { Scrubber, SKIP_MS } from './Scrubber';

const PLAYBACK_RATES = [1, 1.25, 1.5, 2, 0.75];

interface PlayerBarProps {
  note: Note;
}

export function PlayerBar({ note }: PlayerBarProps): React.JSX.Element {
  const { playback } = useServices();
  const addMark = useAddMark();
  const state = useStore(playback.state);
  const isPlaying = state.noteId === note.id && state.isPlaying;
  const positionMs = state.noteId === note.id ? state.positionMs : 0;
  const rateLabel = formatRate(state.rate);
  const nextRate = PLAYBACK_RATES[PLAYBACK_RATES.indexOf(state.rate) + 1] ?? 1;

  function handleSeek(targetMs: number): Promise<void> {
    return playback.seekNote(
      note.id,
      Math.max(0, Math.min(note.durationSec * SECOND_MS, targetMs)),
    );
  }

  return (
    <View className="mx-2 mb-2 rounded-2xl bg-card px-3 pb-2 pt-1">
      <Scrubber note={note} positionMs={positionMs} onSeek={handleSeek} />
      <View className="flex-row items-center justify-between">
        <Touchable
          aria-label={getText('player.rate', { rate: rateLabel })}
          onPress={() => playback.changeRate(nextRate)}
          className="items-center justify-center"
        >
          <AppText variant="label" color="blue" maxFontSizeMultiplier={1.5}>
            {rateLabel}
          </AppText>
        </Touchable>
        <IconButton
          icon="skipBack"
          label={getText('player.skipBack')}
          onPress={() => handleSeek(positionMs - SKIP_MS)}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          fill="blue"
          label={getText(isPlaying ? 'player.pause' : 'player.play')}
          onPress={() =>
            isPlaying ? playback.pausePlayback() : playback.playNote(note.id)
          }
        />
        <IconButton
          icon="skipForward"
          label={getText('player.skipForward')}
          onPress={() => handleSeek(positionMs + SKIP_MS)}
        />
        <IconButton
          icon="bookmark"
          label={getText('mark.add')}
          onPress={() => addMark(note.id, positionMs)}
        />
      </View>
    </View>
  );
}
