import { useCallback, useEffect, useState } from 'react';
import { removeOrphanAudio, startServices } from '../app/lifecycle';
import type { Services } from '../app/services';
import { describeError } from '../common/app-error';
import { SECOND_MS } from '../common/units';
import { showError } from '../components/toast-store';
import type { Device } from '../device/device';

interface Startup {
  services: Services | null;
  errorMessage: string | null;
  retryStartup(): void;
}

// Android remounts the app when it recreates the activity, while the process
// and a running recording live on. Services therefore outlive the component.
const startupsByDevice = new WeakMap<Device, Promise<Services>>();

/** Lets Home and a first recording have the disk to themselves. */
const CLEANUP_DELAY_MS = 30 * SECOND_MS;

async function startApp(device: Device): Promise<Services> {
  const services = await startServices(device, showError);
  setTimeout(
    () => removeOrphanAudio(services).catch(showError),
    CLEANUP_DELAY_MS,
  );
  return services;
}

export function useStartup(device: Device): Startup {
  const [services, setServices] = useState<Services | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const runStartup = useCallback(() => {
    const startup = startupsByDevice.get(device) ?? startApp(device);
    startupsByDevice.set(device, startup);
    setErrorMessage(null);
    startup.then(setServices, error => {
      startupsByDevice.delete(device);
      setErrorMessage(describeError(error));
    });
  }, [device]);

  useEffect(runStartup, [runStartup]);
  return { services, errorMessage, retryStartup: runStartup };
}
