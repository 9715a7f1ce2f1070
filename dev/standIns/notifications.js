const subscribeToNothing = () => () => undefined;

/** Unless a test sets another permission, the preview is a phone that has denied it. */
export const notifications = {
  getPermission: async () => globalThis.previewPushPermission ?? 'denied',
  requestPermission: async () => 'denied',
  subscribeToPushes: subscribeToNothing,
  subscribeToTaps: subscribeToNothing,
};
