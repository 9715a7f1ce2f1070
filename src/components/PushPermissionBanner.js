import { useDispatch, useSelector } from 'react-redux';
import { useExternalApps } from '../hooks/useExternalApps';
import { promptDismissed, selectIsPromptDismissed } from '../redux/preferencesSlice';
import { selectPushPermission } from '../redux/pushSlice';
import { requestPushPermission } from '../redux/pushThunks';
import { selectCapabilities } from '../redux/sessionSlice';
import { selectLastSyncedAt } from '../redux/syncStatusSelectors';
import { Banner } from './ui/Banner';

const PROMPT_NAME = 'pushPermission';

/**
 * Gives the reason before the system's one-time dialog, or says why pushes cannot arrive.
 * The dismissible variant only asks.
 */
export function PushPermissionBanner({ isDismissible = false }) {
  const dispatch = useDispatch();
  const { openSystemSettings } = useExternalApps();
  const permission = useSelector(selectPushPermission);
  const { pushConnected } = useSelector(selectCapabilities);
  // The server's capabilities are unknown until the first pull.
  const hasPulled = useSelector((state) => selectLastSyncedAt(state) !== null);
  const isDismissed = useSelector((state) => selectIsPromptDismissed(state, PROMPT_NAME));

  const canRequest = pushConnected && permission === 'undetermined';
  if (!hasPulled || (isDismissible && (isDismissed || !canRequest))) return null;

  if (canRequest) {
    return (
      <Banner
        tone="primary"
        icon="notifications-outline"
        title="Never miss a lead."
        message="Get alerts for calls and replies."
        actionLabel="Turn on"
        onAction={() => dispatch(requestPushPermission())}
        onDismiss={isDismissible ? () => dispatch(promptDismissed(PROMPT_NAME)) : undefined}
      />
    );
  }
  if (!pushConnected) {
    return (
      <Banner
        tone="neutral"
        icon="notifications-off-outline"
        title="Push isn’t connected for your team."
        message="You only see alerts while Sunporch is open."
      />
    );
  }
  if (permission !== 'denied') return null;
  return (
    <Banner
      icon="notifications-off-outline"
      title="Notifications are off."
      message="Open settings to get alerts while Sunporch is closed."
      onPress={openSystemSettings}
    />
  );
}
