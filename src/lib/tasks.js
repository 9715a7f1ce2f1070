import dayjs from 'dayjs';
import { combineDateAndTime } from './calendarDates';
import { formatDay, formatInlineDay, formatTime } from './formatDate';
import { joinDetails, preventWrapping } from './formatText';
import { getLeadTitle } from './lead';

/** @typedef {import('../api/schema').components['schemas']['TaskResponse']} Task */

/** @param {Task} task */
export function isOverdue(task, now) {
  return !task.completedAt && Date.parse(task.dueAt) < now;
}

/** @param {Task} task */
export function isDueByEndOfDay(task, now) {
  return Date.parse(task.dueAt) <= dayjs(now).endOf('day').valueOf();
}

/** Returns the open tasks, then those completed today, which can still be reopened. */
export function listCurrentTasks(tasks, now) {
  const dayStart = dayjs(now).startOf('day').valueOf();
  return [
    ...tasks.filter((task) => !task.completedAt),
    ...tasks.filter((task) => task.completedAt && Date.parse(task.completedAt) >= dayStart),
  ];
}

/** Returns the completed tasks, most recently completed first. */
export function listCompletedTasks(tasks) {
  return tasks
    .filter((task) => task.completedAt)
    .sort((first, second) => Date.parse(second.completedAt) - Date.parse(first.completedAt));
}

/**
 * Splits the open tasks into the sections Overdue, Today and Upcoming.
 * @param {Task[]} tasks
 */
export function groupOpenTasks(tasks, now) {
  const notYetDueTasks = tasks.filter((task) => !task.completedAt && !isOverdue(task, now));
  return [
    { title: 'Overdue', items: tasks.filter((task) => isOverdue(task, now)) },
    { title: 'Today', items: notYetDueTasks.filter((task) => isDueByEndOfDay(task, now)) },
    { title: 'Upcoming', items: notYetDueTasks.filter((task) => !isDueByEndOfDay(task, now)) },
  ];
}

/** Returns the end of today's working hours, or the start of tomorrow's once that has passed. */
export function suggestDueTime({ workStart, workEnd }, now) {
  const endOfWorkToday = combineDateAndTime(now, workEnd);
  return endOfWorkToday > now
    ? endOfWorkToday
    : combineDateAndTime(dayjs(now).add(1, 'day'), workStart);
}

/** Returns the line under a task's title. It omits the lead's name if the title has it. */
export function describeTask(task, lead, now) {
  const leadTitle = lead && getLeadTitle(lead);
  return joinDetails([
    leadTitle && !task.title.includes(leadTitle) && leadTitle,
    task.note,
    task.completedAt
      ? `Done ${formatInlineDay(task.completedAt, now)}`
      : `${formatDay(task.dueAt, now)}, ${preventWrapping(formatTime(task.dueAt))}`,
    task.isPending && 'Queued',
  ]);
}
