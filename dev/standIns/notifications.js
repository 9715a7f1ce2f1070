const subscribeToNothing = () => () => undefined;

/** The preview behaves like a phone that has denied the permission, so alerts use the banner. */
export const notifications = {
  getPermission: async () => 'denied',
  requestPermission: async () => 'denied',
  subscribeToPushes: subscribeToNothing,
  subscribeToTaps: subscribeToNothing,
};
