import { useDispatch, useSelector } from 'react-redux';
import { useExternalApps } from '../hooks/useExternalApps';
import { promptDismissed, selectIsPromptDismissed } from '../redux/preferencesSlice';
import { selectPushPermission } from '../redux/pushSlice';
import { requestPushPermission } from '../redux/pushThunks';
import { selectCapabilities } from '../redux/sessionSlice';
import { Banner } from './ui/Banner';

const PROMPT_NAME = 'pushPermission';
const FALLBACK_MESSAGE = 'You only see alerts while Sunporch is open.';

/**
 * Gives the reason before the system's one-time dialog, or says why pushes cannot arrive.
 * The dismissible variant only asks.
 */
export function PushPermissionBanner({ isDismissible = false }) {
  const dispatch = useDispatch();
  const { openSystemSettings } = useExternalApps();
  const permission = useSelector(selectPushPermission);
  const { pushConnected } = useSelector(selectCapabilities);
  const isDismissed = useSelector((state) => selectIsPromptDismissed(state, PROMPT_NAME));

  const canRequest = pushConnected && permission === 'undetermined';
  if (isDismissible && (isDismissed || !canRequest)) return null;

  if (canRequest) {
    return (
      <Banner
        tone="primary"
        icon="notifications-outline"
        title="Never miss a lead."
        message="Get an alert when a homeowner calls, books or replies."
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
        message={FALLBACK_MESSAGE}
      />
    );
  }
  if (permission !== 'denied') return null;
  return (
    <Banner
      icon="notifications-off-outline"
      title="Notifications are off."
      message={FALLBACK_MESSAGE}
      actionLabel="Open settings"
      onAction={openSystemSettings}
    />
  );
}
