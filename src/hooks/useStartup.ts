import { useCallback, useEffect, useState } from 'react';
import { startServices } from '../app/lifecycle';
import type { Services } from '../app/services';
import { describeError } from '../common/app-error';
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

export function useStartup(device: Device): Startup {
  const [services, setServices] = useState<Services | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const runStartup = useCallback(() => {
    const startup =
      startupsByDevice.get(device) ?? startServices(device, showError);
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
