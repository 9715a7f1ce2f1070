import { formatTime } from './formatDate';
import { joinDetails } from './formatText';

const STATUS_LABELS = { queued: 'Sending…', sent: 'Sent', delivered: 'Delivered' };
const FAILURE_LABELS = {
  temporary: 'Couldn’t send',
  rejected: 'Not delivered',
  cancelled: 'Not sent',
};

function describeDelivery({ status, failureReason }) {
  return status === 'failed' ? FAILURE_LABELS[failureReason] : STATUS_LABELS[status];
}

/** @param {import('../api/messagesApi').Message} message */
export function describeMessage(message) {
  const isOutgoing = message.direction === 'out';
  return joinDetails([
    message.channel === 'email' && 'Email',
    isOutgoing && message.origin !== 'member' && 'Automatic',
    formatTime(message.at),
    isOutgoing && describeDelivery(message),
  ]);
}
