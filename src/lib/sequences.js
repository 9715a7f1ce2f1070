import { CHANNELS, SEQUENCE_KINDS, STOP_REASON_LABELS } from '../constants/sequences';
import { formatInlineDayAndTime } from './formatDate';
import { formatCount } from './formatNumber';
import { joinDetails, preventWrapping } from './formatText';

/** @typedef {import('../api/schema').components['schemas']['LeadResponse']} Lead */
/** @typedef {import('../api/sequencesApi').Enrollment} Enrollment */
/** @typedef {import('../api/sequencesApi').Sequence} Sequence */

const HOURS_PER_DAY = 24;

export function formatDelay(delayHours) {
  if (delayHours === 0) {
    return 'Right away';
  }
  return delayHours % HOURS_PER_DAY === 0
    ? formatCount(delayHours / HOURS_PER_DAY, 'day')
    : formatCount(delayHours, 'hour');
}

export function describeDelay(delayHours) {
  return delayHours === 0 ? formatDelay(0) : `Wait ${formatDelay(delayHours)}`;
}

/** @param {Sequence} sequence */
export function describeSequence({ kind, steps }) {
  const stepCount = preventWrapping(formatCount(steps.length, 'step'));
  return joinDetails([SEQUENCE_KINDS[kind].label, stepCount]);
}

/** @param {Enrollment} enrollment An active enrollment. */
export function describeNextStep(enrollment, now) {
  const position = `Step ${enrollment.nextStepOrder} of ${enrollment.stepCount}`;
  if (enrollment.paused) {
    return joinDetails([position, 'paused']);
  }
  const isDue = Date.parse(enrollment.nextRunAt) <= now;
  const time = isDue ? 'going out shortly' : formatInlineDayAndTime(enrollment.nextRunAt, now);
  const channel = CHANNELS[enrollment.nextStepChannel].label.toLowerCase();
  return joinDetails([position, `${channel} ${time}`]);
}

/** @param {Enrollment} enrollment A completed or stopped enrollment. */
export function describeEndedEnrollment({ sequenceName, stopReason }) {
  return joinDetails([sequenceName, stopReason ? STOP_REASON_LABELS[stopReason] : 'Finished']);
}

/**
 * Returns why the lead cannot be texted, in the user's words, or null if they can.
 * @param {Lead} lead
 */
export function describeTextRestriction(lead) {
  if (!lead.phone) {
    return 'Add a phone number to text this lead.';
  }
  if (lead.optedOutSms) {
    return 'They opted out of texts. Only they can undo it, by texting START.';
  }
  return lead.smsConsent ? null : '“OK to text” is off. Turn it on once they agree to texts.';
}

function canReceiveChannel(lead, channel) {
  return channel === 'sms'
    ? describeTextRestriction(lead) === null
    : Boolean(lead.email) && !lead.optedOutEmail;
}

/** Counts the steps that the scheduler would skip for this lead as it is now. */
export function countSkippedSteps(sequence, lead) {
  return sequence.steps.filter((step) => !canReceiveChannel(lead, step.channel)).length;
}

export function describeAudience({ leadCount, reachableCount }, quietDays) {
  const period = formatCount(quietDays, 'day');
  if (leadCount === 0) {
    return `No leads have been quiet for ${period} yet. They join on their own once they are. Imported leads count only after your first contact.`;
  }
  const unreachableCount = leadCount - reachableCount;
  const skippedNote =
    unreachableCount > 0
      ? ` It skips ${formatCount(unreachableCount, 'other')} you can’t text or email.`
      : '';
  return `It goes to leads with no contact for ${period}, and more join as they go quiet.${skippedNote}`;
}
