import { mergeTimelineEntries } from './timeline';

const SERVER_ENTRY = { id: 'server', type: 'stage_change', at: '2027-01-08T17:00:00Z' };
const QUEUED_ENTRY = { ...SERVER_ENTRY, id: 'queued', isPending: false };

it.each([
  ['has the same id', { id: 'server', isPending: true }, ['server']],
  ['is acknowledged with the same type and time', { at: '2027-01-08T17:00:01Z' }, ['server']],
  ['is still pending', { isPending: true }, ['queued', 'server']],
  ['has another type', { type: 'edit' }, ['queued', 'server']],
  ['is minutes newer', { at: '2027-01-08T17:05:00Z' }, ['queued', 'server']],
])('merges a queued entry that %s', (_description, overrides, expectedIds) => {
  const entries = mergeTimelineEntries([SERVER_ENTRY], [{ ...QUEUED_ENTRY, ...overrides }]);

  expect(entries.map((entry) => entry.id)).toEqual(expectedIds);
});
