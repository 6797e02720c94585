/** What the user must be told about a recording, on screen or locked. */
import type { RecordingAction } from '../device/microphone';
import type { TextKey } from '../i18n/text';
import { isNearTimeLimit } from './recording-limits';
import type { RecordingOutcome, RecordingState } from './types';

export interface RecordingAlert {
  textKey: TextKey;
  action?: RecordingAction;
}

const ALERTS = {
  interrupted: { textKey: 'recorder.alert.interrupted', action: 'resume' },
  silent: { textKey: 'recorder.alert.silent' },
  quick: { textKey: 'recorder.alert.quickLimit', action: 'continueAsMeeting' },
  meeting: { textKey: 'recorder.alert.meetingLimit' },
} satisfies Record<string, RecordingAlert>;

/** Returns the same object for as long as the same alert applies. */
export function selectRecordingAlert(
  state: RecordingState,
): RecordingAlert | null {
  if (state.isInterrupted) {
    return ALERTS.interrupted;
  }
  if (isNearTimeLimit(state.mode, state.durationMs)) {
    return ALERTS[state.mode];
  }
  return state.isInputSilent ? ALERTS.silent : null;
}

/** Returns null when the recording ended as the user expected. */
export function getOutcomeTextKey({
  reason,
  isSaved,
}: RecordingOutcome): TextKey | null {
  if (reason !== 'user' && reason !== 'discard') {
    return `recorder.outcome.${reason}`;
  }
  return reason === 'user' && !isSaved ? 'recorder.outcome.tooShort' : null;
}
