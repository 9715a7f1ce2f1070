const PIPELINE_ROUTE = { name: 'Tabs', params: { screen: 'Pipeline' }, pop: true };
const CALENDAR_ROUTE = { name: 'Tabs', params: { screen: 'Calendar' }, pop: true };
const NOTIFICATIONS_ROUTE = { name: 'Notifications', params: undefined, pop: true };

/** Destinations of notifications that refer to no single lead, such as a bulk reassignment. */
const ROUTES_BY_KIND = {
  new_lead: PIPELINE_ROUTE,
  reassignment: PIPELINE_ROUTE,
  appointment: CALENDAR_ROUTE,
};

/** Returns the destination of a push, an in-app banner or a row of the notification list. */
export function getNotificationRoute({ kind, leadId }) {
  if (leadId) return { name: 'LeadDetail', params: { leadId }, pop: false };
  return ROUTES_BY_KIND[kind] ?? NOTIFICATIONS_ROUTE;
}
