import dayjs from 'dayjs';

const MAX_KNOCK_COUNT = 400;
const MAX_LIST_LENGTH = 50;

function takeFirst(records, field, count) {
  return sortByField(records, field).slice(0, count);
}

function takeLast(records, field, count) {
  return sortByField(records, field).slice(-count);
}

function sortByField(records, field) {
  return records.sort((first, second) => (first[field] < second[field] ? -1 : 1));
}

/**
 * Copies the records that Today shows into one shard of bounded size, so that a cold start takes
 * the same time for any number of leads.
 */
export function buildStartupShard(collections) {
  const from = dayjs().subtract(1, 'day').toISOString();
  const listRecords = (collection, isIncluded) =>
    Object.values(collections[collection]).filter(isIncluded);
  const isRecent = (record) => record.createdAt >= from;

  const upcomingAppointments = listRecords('appointments', ({ start }) => start >= from);
  const openTasks = listRecords('tasks', ({ completedAt }) => !completedAt || completedAt >= from);
  const unreadNotifications = listRecords('notifications', ({ readAt }) => !readAt);

  const appointments = takeFirst(upcomingAppointments, 'start', MAX_LIST_LENGTH);
  const tasks = takeFirst(openTasks, 'dueAt', MAX_LIST_LENGTH);
  const linkedLeads = [...appointments, ...tasks].map(({ leadId }) => collections.leads[leadId]);
  const recentLeads = takeLast(listRecords('leads', isRecent), 'createdAt', MAX_LIST_LENGTH);

  return {
    appointments,
    tasks,
    leads: [...new Set([...linkedLeads, ...recentLeads])].filter(Boolean),
    knocks: takeLast(listRecords('knocks', isRecent), 'createdAt', MAX_KNOCK_COUNT),
    notifications: takeLast(unreadNotifications, 'createdAt', MAX_LIST_LENGTH),
  };
}
