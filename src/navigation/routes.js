import { authRoutes, inviteRoute } from '../screens/Auth/routes';
import { calendarRoutes } from '../screens/Calendar/routes';
import { callsRoutes } from '../screens/Calls/routes';
import { conversationRoutes } from '../screens/Conversation/routes';
import { dashboardRoutes } from '../screens/Dashboard/routes';
import { doNotKnockRoutes } from '../screens/DoNotKnock/routes';
import { importExportRoutes } from '../screens/ImportExport/routes';
import { knockRoutes } from '../screens/Knock/routes';
import { leadRoutes } from '../screens/Lead/routes';
import { moreRoutes } from '../screens/More/routes';
import { notificationsRoutes } from '../screens/Notifications/routes';
import { pipelineRoutes } from '../screens/Pipeline/routes';
import { sequencesRoutes } from '../screens/Sequences/routes';
import { settingsRoutes } from '../screens/Settings/routes';
import { syncRoutes } from '../screens/Sync/routes';
import { tasksRoutes } from '../screens/Tasks/routes';
import { teamRoutes } from '../screens/Team/routes';
import { todayRoutes } from '../screens/Today/routes';

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {import('react').ComponentType} component
 * @property {boolean} [isManagerOnly] Left out of a rep's navigator.
 * @property {boolean} [isModal] Enters from the bottom of the screen.
 */

/** The route names that are tabs, in tab bar order. */
const TAB_ICONS = {
  Today: 'sunny',
  Pipeline: 'albums',
  Calendar: 'calendar',
  Dashboard: 'stats-chart',
  More: 'grid',
};

/** @type {Route[]} */
const SIGNED_IN_ROUTES = [
  ...todayRoutes,
  ...pipelineRoutes,
  ...calendarRoutes,
  ...dashboardRoutes,
  ...moreRoutes,
  ...callsRoutes,
  ...conversationRoutes,
  ...doNotKnockRoutes,
  ...importExportRoutes,
  ...knockRoutes,
  ...leadRoutes,
  ...notificationsRoutes,
  ...sequencesRoutes,
  ...settingsRoutes,
  ...syncRoutes,
  ...tasksRoutes,
  ...teamRoutes,
  inviteRoute,
];

export const SIGNED_OUT_ROUTES = authRoutes;
export const STACK_ROUTES = SIGNED_IN_ROUTES.filter((route) => !(route.name in TAB_ICONS));
export const TAB_ROUTES = Object.entries(TAB_ICONS).map(([name, icon]) => ({
  ...SIGNED_IN_ROUTES.find((route) => route.name === name),
  icon,
}));
