import dayjs from 'dayjs';
import { INTEREST, isAnswered } from '../constants/interests';
import { isCancelled } from './appointments';

const NEW_LEAD_NOTIFICATION_KINDS = ['new_lead', 'reassignment'];

function getStartOfDay(time) {
  return dayjs(time).startOf('day').valueOf();
}

/** Returns the leading `knocks` (newest first) made since the start of `day`. */
export function listKnocksOfDay(knocks, day) {
  const startOfDay = getStartOfDay(day);
  const endIndex = knocks.findIndex((knock) => Date.parse(knock.createdAt) < startOfDay);
  return endIndex === -1 ? knocks : knocks.slice(0, endIndex);
}

export function summarizeDay({ knocks, appointments, now }) {
  const startOfDay = getStartOfDay(now);
  const knocksToday = listKnocksOfDay(knocks, now);
  return {
    knockCount: knocksToday.length,
    answeredCount: knocksToday.filter(isAnswered).length,
    interestedCount: knocksToday.filter((knock) => knock.interest === INTEREST.INTERESTED).length,
    bookedCount: appointments.filter(
      (appointment) => !isCancelled(appointment) && Date.parse(appointment.createdAt) >= startOfDay,
    ).length,
  };
}

/**
 * Lists the leads created or received since `previousVisitAt`, newest first. Those that came with
 * an alert precede the rep's own, which would otherwise displace them within a few doors.
 */
export function listNewLeads({ leads, notifications, previousVisitAt }) {
  const alertedLeadIds = new Set(
    notifications
      .filter(({ kind }) => NEW_LEAD_NOTIFICATION_KINDS.includes(kind))
      .filter(({ createdAt }) => createdAt > previousVisitAt)
      .map(({ leadId }) => leadId),
  );
  const alertedLeads = leads.filter(({ id }) => alertedLeadIds.has(id));
  const createdLeads = leads.filter(
    ({ id, createdAt, importedAt }) =>
      createdAt > previousVisitAt && !importedAt && !alertedLeadIds.has(id),
  );
  return alertedLeads.sort(compareNewestFirst).concat(createdLeads.sort(compareNewestFirst));
}

// Timestamps are ISO 8601 in UTC, so comparing them as strings avoids parsing thousands of dates.
function compareNewestFirst(first, second) {
  return Number(first.createdAt < second.createdAt) - Number(first.createdAt > second.createdAt);
}

/** Splits `knocks` (newest first) into one array per calendar day. */
export function groupKnocksByDay(knocks) {
  const days = [];
  let remainingKnocks = knocks;
  while (remainingKnocks.length > 0) {
    const dayKnocks = listKnocksOfDay(remainingKnocks, remainingKnocks[0].createdAt);
    days.push(dayKnocks);
    remainingKnocks = remainingKnocks.slice(dayKnocks.length);
  }
  return days;
}
