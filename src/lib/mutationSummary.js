import { getInterest } from '../constants/interests';
import { STAGE_LABELS } from '../constants/stages';
import { STATUS_BADGES } from './appointments';
import { formatDayAndTime } from './formatDate';
import { formatCurrency, formatKilowatts } from './formatNumber';
import { formatPhone } from './phone';

const SUMMARY_BY_TYPE = {
  createKnock: { action: 'Knock', icon: 'home', tone: 'blue' },
  deleteKnock: { action: 'Undo knock', icon: 'arrow-undo', tone: 'neutral' },
  createLead: { action: 'New lead', icon: 'person-add', tone: 'amber' },
  updateLead: { action: 'Edit lead', icon: 'create', tone: 'amber' },
  updateLeadStage: { action: 'Move deal', icon: 'swap-horizontal', tone: 'amber' },
  deleteLead: { action: 'Delete lead', icon: 'trash', tone: 'neutral' },
  createLeadNote: { action: 'Note', icon: 'document-text', tone: 'lime' },
  createAppointment: { action: 'Book appointment', icon: 'calendar', tone: 'purple' },
  updateAppointment: { action: 'Update appointment', icon: 'calendar', tone: 'purple' },
  createTask: { action: 'New task', icon: 'checkbox', tone: 'teal' },
  updateTask: { action: 'Update task', icon: 'checkbox', tone: 'teal' },
  deleteTask: { action: 'Delete task', icon: 'trash', tone: 'neutral' },
  createDoNotKnockAddress: { action: 'Add to Do not knock', icon: 'hand-left', tone: 'danger' },
  deleteDoNotKnockAddress: { action: 'Remove from Do not knock', icon: 'trash', tone: 'neutral' },
  markNotificationsRead: { action: 'Mark alerts read', icon: 'notifications', tone: 'neutral' },
};

// In display order. Request fields that are not listed, such as ids, are not shown.
export const FIELD_FORMATS = [
  ['name', 'Name', String],
  ['address', 'Address', String],
  ['interest', 'Interest', (interest) => getInterest(interest).label],
  ['phone', 'Phone', formatPhone],
  ['email', 'Email', String],
  ['smsConsent', 'OK to text', (hasConsent) => (hasConsent ? 'Yes' : 'No')],
  ['stage', 'Stage', (stage) => STAGE_LABELS[stage]],
  ['lostReason', 'Reason', String],
  ['systemKw', 'System', formatKilowatts],
  ['dealValue', 'Deal value', formatCurrency],
  ['title', 'Task', String],
  ['dueAt', 'Due', formatDayAndTime],
  ['completedAt', 'Done', formatDayAndTime],
  ['start', 'Starts', formatDayAndTime],
  ['end', 'Ends', formatDayAndTime],
  ['status', 'Status', (status) => STATUS_BADGES[status]?.label ?? 'Scheduled'],
  ['note', 'Note', String],
  ['body', 'Note', String],
];

/** Describes a queued write in the user's words, with the values that they entered. */
export function summarizeMutation({ type, request: { body = {} } }) {
  const fields = FIELD_FORMATS.filter(([name]) => (body[name] ?? '') !== '').map(
    ([name, label, formatValue]) => ({ label, text: formatValue(body[name]) }),
  );
  const outcome = getInterest(body.interest)?.label ?? STAGE_LABELS[body.stage];
  return { ...SUMMARY_BY_TYPE[type], outcome, fields };
}
