import { CALL_OUTCOMES } from '../constants/callOutcomes';
import { getInterest } from '../constants/interests';
import { CHANNELS, STOP_REASON_LABELS } from '../constants/sequences';
import { STAGE, STAGE_LABELS } from '../constants/stages';
import { formatInlineDayAndTime } from './formatDate';
import { capitalizeText, joinDetails } from './formatText';
import { FIELD_FORMATS } from './mutationSummary';
import { formatPhone } from './phone';

const SOURCE_TITLES = {
  knock: 'Added at the door',
  inbound_call: 'Added from a call',
  manual: 'Added by hand',
};
const MERGE_TITLES = {
  id: 'Details from a return visit',
  address: 'Duplicate merged · same address',
  phone: 'Duplicate merged · same phone',
};
const MESSAGE_STATUS_LABELS = {
  queued: 'sending',
  sent: 'sent',
  delivered: 'delivered',
  failed: 'not delivered',
};

const APPOINTMENT_TITLES = {
  booked: 'Booked for',
  rescheduled: 'Rescheduled to',
  scheduled: 'Back on for',
  done: 'Appointment done:',
  cancelled: 'Appointment cancelled:',
  no_show: 'No-show:',
  deleted: 'Appointment removed:',
};

const SKIP_REASON_LABELS = {
  opted_out: 'They opted out',
  no_consent: 'Not OK to text',
  no_address: 'Nowhere to send it',
  rejected: 'It couldn’t be delivered',
};

function formatLeadFields(values) {
  return FIELD_FORMATS.filter(([name]) => name in values)
    .map(([name, label, formatValue]) => {
      const isCleared = values[name] === null || values[name] === '';
      return isCleared ? `${label} removed` : `${label}: ${formatValue(values[name])}`;
    })
    .join('\n');
}

function describeKnock({ interest, note }) {
  const { label, tone } = getInterest(interest);
  return { icon: 'home', tone, title: joinDetails(['Knock', label]), body: note };
}

function describeStageChange({ from, to, lostReason }) {
  const title = from
    ? `${STAGE_LABELS[from]} → ${STAGE_LABELS[to]}`
    : `Moved to ${STAGE_LABELS[to]}`;
  if (to === STAGE.LOST) return { icon: 'flag', tone: 'danger', title, body: lostReason };
  return { icon: 'swap-horizontal', tone: 'amber', title };
}

function describeMessage({ channel, direction, status, subject, body }) {
  const { label, icon, tone } = CHANNELS[channel];
  return {
    icon,
    tone: status === 'failed' ? 'danger' : tone,
    title: `${label} ${direction === 'in' ? 'received' : MESSAGE_STATUS_LABELS[status]}`,
    body: [subject, body].filter(Boolean).join('\n'),
  };
}

function describeCall({ outcome, voicemailTranscript }) {
  const { label, tone } = CALL_OUTCOMES[outcome];
  return { icon: 'call', tone, title: joinDetails(['Call', label]), body: voicemailTranscript };
}

const DESCRIBERS = {
  knock: describeKnock,
  stage_change: describeStageChange,
  message: describeMessage,
  call: describeCall,
  created: ({ source, imported }) => ({
    icon: 'person-add',
    tone: 'neutral',
    title: imported ? 'Imported' : SOURCE_TITLES[source],
  }),
  note: ({ body }) => ({ icon: 'document-text', tone: 'teal', title: 'Note', body }),
  edit: ({ changes }) => ({
    icon: 'create',
    tone: 'neutral',
    title: 'Details edited',
    body: formatLeadFields(changes),
  }),
  merge: ({ matchedOn, details }) => ({
    icon: 'git-merge',
    tone: 'purple',
    title: MERGE_TITLES[matchedOn],
    body: formatLeadFields(details),
  }),
  consent: ({ smsConsent, phone }) => ({
    icon: 'shield-checkmark',
    tone: smsConsent ? 'success' : 'warning',
    title: joinDetails([smsConsent ? 'OK to text' : 'Not OK to text', formatPhone(phone)]),
  }),
  reassignment: ({ fromName, toName }) => ({
    icon: 'people',
    tone: 'teal',
    title: `Reassigned from ${fromName} to ${toName}`,
  }),
  appointment: ({ action, start }, now) => ({
    icon: 'calendar',
    tone: 'blue',
    title: `${APPOINTMENT_TITLES[action]} ${formatInlineDayAndTime(start, now)}`,
  }),
  task: ({ action, title }) => ({
    icon: 'checkbox',
    tone: 'teal',
    title: action === 'completed' ? 'Task done' : 'Task added',
    body: title,
  }),
  enrollment: ({ event, sequenceName, stopReason }) => ({
    icon: 'paper-plane',
    tone: 'purple',
    title: `Sequence ${event}`,
    body: joinDetails([sequenceName, STOP_REASON_LABELS[stopReason]]),
  }),
  step_skipped: ({ channel, sequenceName, reason }) => ({
    icon: 'play-skip-forward',
    tone: 'warning',
    title: `${CHANNELS[channel].label} skipped`,
    body: joinDetails([sequenceName, SKIP_REASON_LABELS[reason]]),
  }),
  opt_out: ({ channel, optedOut }) => ({
    icon: optedOut ? 'ban' : 'checkmark-circle',
    tone: optedOut ? 'danger' : 'success',
    title: `${optedOut ? 'Opted out of' : 'Opted back in to'} ${channel === 'sms' ? 'texts' : 'emails'}`,
  }),
};

// An installed app can be older than the server.
const UNKNOWN_ENTRY_DESCRIPTION = { icon: 'ellipse', tone: 'neutral', title: 'Lead updated' };

/** @returns {{icon: string, tone: string, title: string, body?: string}} */
export function describeTimelineEntry(entry, now) {
  return DESCRIBERS[entry.type]?.(entry, now) ?? UNKNOWN_ENTRY_DESCRIPTION;
}

/** Says who made the entry and when: "You · yesterday, 6:20 PM". */
export function formatAttribution({ byId, byName, at }, memberId, now) {
  const actorName = { [memberId]: 'You', agent: 'Call agent' }[byId] ?? byName;
  return capitalizeText(joinDetails([actorName, formatInlineDayAndTime(at, now)]));
}
