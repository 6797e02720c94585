/** Tells the user about service events, whichever screen is open. */
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { expireToast, showToast } from '../components/toast-store';
import { getText } from '../i18n/text';
import { getOutcomeTextKey } from '../recording/recording-alerts';
import { useServices } from './useServices';

export function useAppNotices(): void {
  const { device, recorder, transcriptionQueue } = useServices();

  useEffect(() => {
    const subscriptions = [
      recorder.state.subscribe(({ phase }, previousState) => {
        if (
          phase !== previousState.phase &&
          (phase === 'recording' || phase === 'paused')
        ) {
          AccessibilityInfo.announceForAccessibility(
            getText(`recorder.status.${phase}`),
          );
        }
      }),
      recorder.outcomes.addListener(outcome => {
        const textKey = getOutcomeTextKey(outcome);
        if (textKey) {
          showToast({ message: getText(textKey), isError: true });
        } else if (outcome.isSaved) {
          AccessibilityInfo.announceForAccessibility(getText('recorder.saved'));
        }
      }),
      transcriptionQueue.transcribedNotes.addListener(() =>
        AccessibilityInfo.announceForAccessibility(
          getText('transcription.finished'),
        ),
      ),
      // A deletion that awaits Undo must not be lost with a suspended app.
      device.systemMonitor.addForegroundListener(isForeground => {
        if (!isForeground) {
          expireToast();
        }
      }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [device, recorder, transcriptionQueue]);
}
