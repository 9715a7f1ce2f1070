import { useMemo } from 'react';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Opens the phone's own apps, and shows a toast when one is not available. */
export function useExternalApps() {
  const { externalApps } = useServices();
  const showToast = useToast();

  return useMemo(() => {
    function createOpener(openApp, appName) {
      return (target) =>
        openApp(target).catch(() =>
          showToast({ message: `Couldn’t open ${appName} on this device.`, tone: 'danger' }),
        );
    }

    return {
      openDialer: createOpener(externalApps.openDialer, 'the phone app'),
      openMessages: createOpener(externalApps.openMessages, 'the messaging app'),
      openEmail: createOpener(externalApps.openEmail, 'the mail app'),
      openDirections: createOpener(externalApps.openDirections, 'the maps app'),
      openSystemSettings: createOpener(externalApps.openSystemSettings, 'Settings'),
    };
  }, [externalApps, showToast]);
}
