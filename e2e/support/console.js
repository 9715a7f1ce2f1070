import dayjs from 'dayjs';
import { createApiClient } from './api';

/** Runs the team's scheduler and delivery as of 10:00 in its zone, at least `dayCount` days ahead. */
export function runScheduler(account, dayCount = 0) {
  const date = dayjs().add(dayCount + 2, 'day');
  return createApiClient().post('/dev/api/scheduler', {
    at: `${date.format('YYYY-MM-DD')}T10:00`,
    teamId: account.team.id,
  });
}

/** @param {'mail' | 'texts' | 'pushes'} kind */
export async function listSentRecords(kind, recipient) {
  const { items } = await createApiClient().get(`/dev/api/${kind}`, { params: { to: recipient } });
  return items;
}

export function listSentTexts(phone) {
  return listSentRecords('texts', phone);
}

/** Posts a signed text from `phone` to the gateway's default line. */
export function postInboundText(phone, body) {
  return createApiClient().post('/dev/api/webhooks/sms', {
    type: 'sms.received',
    data: { from: phone, to: null, body },
  });
}

export async function readUnsubscribeLink(email) {
  const [{ text }] = await listSentRecords('mail', email);
  return text.match(/Unsubscribe: (\S+)/)[1];
}
