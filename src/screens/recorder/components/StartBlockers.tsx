/** The reasons why a recording did not start, each with its remedy. */
import { useEffect } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import {
  runUserAction,
  type UserAction,
} from '../../../components/toast-store';
import { useServices } from '../../../hooks/useServices';
import { formatApproximateDuration, formatBytes } from '../../../i18n/format';
import { getText } from '../../../i18n/text';

interface PermissionExplanationProps {
  onGranted(): void;
}

export function PermissionExplanation({
  onGranted,
}: PermissionExplanationProps): React.JSX.Element {
  const { microphone, systemMonitor } = useServices().device;

  useEffect(
    () =>
      systemMonitor.addForegroundListener(isForeground =>
        runUserAction(async () => {
          if (isForeground && (await microphone.hasPermission())) {
            onGranted();
          }
        }),
      ),
    [microphone, systemMonitor, onGranted],
  );

  return (
    <EmptyState
      icon="microphoneOff"
      title={getText('recorder.permission.title')}
      hint={getText('recorder.permission.message')}
    >
      <Button
        label={getText('recorder.permission.open')}
        onPress={() => microphone.openSystemSettings()}
      />
    </EmptyState>
  );
}

interface LowStorageWarningProps {
  freeBytes: number;
  recordableMs: number;
  onRecord: UserAction;
  onFreeSpace: UserAction;
}

export function LowStorageWarning({
  freeBytes,
  recordableMs,
  onRecord,
  onFreeSpace,
}: LowStorageWarningProps): React.JSX.Element {
  const canRecord = recordableMs > 0;
  const hint = getText(
    canRecord ? 'recorder.storage.low' : 'recorder.storage.full',
    {
      size: formatBytes(freeBytes),
      time: formatApproximateDuration(recordableMs),
    },
  );
  return (
    <EmptyState
      icon="storage"
      title={getText('recorder.storage.title')}
      hint={hint}
    >
      {canRecord && (
        <Button label={getText('recorder.storage.record')} onPress={onRecord} />
      )}
      <Button
        variant="link"
        label={getText('storage.title')}
        onPress={onFreeSpace}
      />
    </EmptyState>
  );
}
