import { pushPermissionChanged, selectRegisteredPushToken } from './pushSlice';
import { sessionUpdated } from './sessionSlice';

/** Reads the permission without prompting, and registers the device if it is granted. */
export function refreshPushRegistration() {
  return async (dispatch, _getState, { services }) =>
    dispatch(applyPushPermission(await services.notifications.getPermission()));
}

export function requestPushPermission() {
  return async (dispatch, _getState, { services }) =>
    dispatch(applyPushPermission(await services.notifications.requestPermission()));
}

function applyPushPermission(permission) {
  return async (dispatch, getState, { services, apiClient }) => {
    dispatch(pushPermissionChanged(permission));
    if (permission !== 'granted') return;

    const registration = await services.notifications.getPushRegistration().catch(logTokenFailure);
    if (!registration || registration.pushToken === selectRegisteredPushToken(getState())) return;

    const { data: account } = await apiClient.sendRequest({
      method: 'PATCH',
      url: '/me',
      body: registration,
    });
    // After a failure, the next foreground or reconnection registers again.
    if (account) dispatch(sessionUpdated(account));
  };
}

function logTokenFailure(error) {
  console.warn(`No device push token, so alerts use only the in-app banner: ${error.message}`);
}
