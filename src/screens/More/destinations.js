import { formatCount, formatNumber } from '../../lib/formatNumber';
import { joinDetails } from '../../lib/formatText';
import { formatPhone } from '../../lib/phone';
import { isOverdue } from '../../lib/tasks';

/** Keyed by route name. `subtitle` applies while there is no live figure to show. */
const DESTINATIONS = {
  Sequences: {
    title: 'Sequences',
    subtitle: 'Texts and emails',
    icon: 'paper-plane',
    tone: 'purple',
  },
  Team: { title: 'Team', subtitle: 'Reps and rates', icon: 'people', tone: 'blue' },
  CallAgentSetup: {
    title: 'Call agent',
    subtitle: 'Answers your line',
    icon: 'headset',
    tone: 'success',
  },
  CallLog: { title: 'Call log', subtitle: 'Calls and transcripts', icon: 'call', tone: 'amber' },
  Tasks: { title: 'Tasks', subtitle: 'Nothing to do', icon: 'checkbox', tone: 'teal' },
  KnockLog: { title: 'Knock log', subtitle: 'Doors to revisit', icon: 'home', tone: 'blue' },
  DoNotKnock: {
    title: 'Do not knock',
    subtitle: 'Doors to skip',
    icon: 'hand-left',
    tone: 'danger',
  },
  ImportExport: {
    title: 'Import and export',
    subtitle: 'CSV and Excel',
    icon: 'swap-vertical',
    tone: 'lime',
  },
  Settings: {
    title: 'Settings',
    subtitle: 'Notifications, appearance, account',
    icon: 'settings',
    tone: 'neutral',
  },
};

export const MANAGER_MENU = {
  destinations: DESTINATIONS,
  tileRouteNames: ['Sequences', 'Team', 'CallAgentSetup', 'CallLog'],
  rowRouteNames: ['Tasks', 'KnockLog', 'DoNotKnock', 'ImportExport', 'Settings'],
};

export const REP_MENU = {
  destinations: {
    ...DESTINATIONS,
    ImportExport: {
      ...DESTINATIONS.ImportExport,
      title: 'Export',
      subtitle: 'Your records as CSV',
    },
  },
  tileRouteNames: ['Tasks', 'KnockLog', 'Sequences', 'DoNotKnock'],
  rowRouteNames: ['ImportExport', 'Settings'],
};

export function describeTasks(tasks, now) {
  const openTasks = tasks.filter((task) => !task.completedAt);
  const overdueCount = openTasks.filter((task) => isOverdue(task, now)).length;
  return describeCount(overdueCount, 'overdue') ?? describeCount(openTasks.length, 'open');
}

export function describeDoNotKnockList(addresses) {
  return addresses.length > 0 ? formatCount(addresses.length, 'address', 'addresses') : null;
}

/** Returns the subtitles that come from GET /team/overview, by route name. */
export function describeOverview(overview) {
  const { callAgentEnabled, callAgentLineNumber } = overview;
  return {
    Sequences: joinDetails([
      describeCount(overview.activeSequenceCount, 'active') ?? 'None active',
      describeCount(overview.activeEnrollmentCount, 'enrolled'),
    ]),
    Team: joinDetails([
      overview.memberCount === 1 ? 'Just you' : formatCount(overview.memberCount, 'member'),
      describeCount(overview.pendingInviteCount, 'invited'),
    ]),
    CallAgentSetup: joinDetails([
      callAgentEnabled ? 'On' : 'Off',
      callAgentLineNumber && formatPhone(callAgentLineNumber),
    ]),
    CallLog: `${formatCount(overview.todayCallCount, 'call')} today`,
  };
}

function describeCount(count, label) {
  return count > 0 ? `${formatNumber(count)} ${label}` : null;
}
