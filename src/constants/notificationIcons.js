const ICONS_BY_KIND = {
  new_lead: { icon: 'person-add', tone: 'amber' },
  reassignment: { icon: 'swap-horizontal', tone: 'purple' },
  appointment: { icon: 'calendar', tone: 'blue' },
  reply: { icon: 'chatbubble', tone: 'success' },
  teammate_activity: { icon: 'people', tone: 'teal' },
};

// A newer server may send a kind that this version of the app does not know.
const DEFAULT_ICON = { icon: 'notifications', tone: 'primary' };

/** Returns the `icon` and `tone` props of an IconCircle. */
export function getNotificationIconProps(kind) {
  return ICONS_BY_KIND[kind] ?? DEFAULT_ICON;
}
