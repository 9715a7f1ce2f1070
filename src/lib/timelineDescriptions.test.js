import { components } from '../../server/openapi.json';
import { describeTimelineEntry, formatAttribution } from './timelineDescriptions';

const NOW = '2027-01-08T12:00';

const CASES = [
  ['created', { source: 'manual', imported: true }, 'Imported', undefined],
  ['knock', { interest: 'maybe', note: 'Pool' }, 'Knock · Maybe', 'Pool'],
  ['note', { body: 'Gate code 12' }, 'Note', 'Gate code 12'],
  [
    'stage_change',
    { from: 'knocked', to: 'lost', lostReason: 'Renting' },
    'Knocked → Lost',
    'Renting',
  ],
  [
    'edit',
    { changes: { email: null, dealValue: 0 } },
    'Details edited',
    'Email removed\nDeal value: $0',
  ],
  [
    'merge',
    { matchedOn: 'phone', details: { name: 'Ann' } },
    'Duplicate merged · same phone',
    'Name: Ann',
  ],
  ['consent', { smsConsent: false, phone: null }, 'Not OK to text', undefined],
  ['reassignment', { fromName: 'Dana', toName: 'Luis' }, 'Reassigned from Dana to Luis', undefined],
  [
    'appointment',
    { action: 'booked', start: '2027-01-08T17:30' },
    'Booked for today, 5:30 PM',
    undefined,
  ],
  ['task', { action: 'completed', title: 'Call back' }, 'Task done', 'Call back'],
  [
    'message',
    { channel: 'sms', direction: 'out', status: 'failed', body: 'Hi' },
    'Text not delivered',
    'Hi',
  ],
  [
    'message',
    { channel: 'email', direction: 'in', status: 'delivered', body: 'Yes' },
    'Email received',
    'Yes',
  ],
  [
    'enrollment',
    { event: 'stopped', sequenceName: 'Intro', stopReason: 'replied' },
    'Sequence stopped',
    'Intro · They replied',
  ],
  [
    'step_skipped',
    { channel: 'sms', sequenceName: 'Intro', reason: 'opted_out' },
    'Text skipped',
    'Intro · They opted out',
  ],
  ['opt_out', { channel: 'sms', optedOut: true }, 'Opted out of texts', undefined],
  ['call', { outcome: 'abandoned', voicemailTranscript: 'Call me' }, 'Call · Missed', 'Call me'],
];

it.each(CASES)('describes %s with %j', (type, payload, expectedTitle, expectedBody) => {
  const { title, body } = describeTimelineEntry({ type, ...payload }, NOW);

  expect([title, body]).toEqual([expectedTitle, expectedBody]);
});

it('has a case for every entry type of the API', () => {
  expect(new Set(CASES.map(([type]) => type))).toEqual(
    new Set(components.schemas.TimelineEntryType.enum),
  );
});

it('describes an entry type from a newer server', () => {
  expect(describeTimelineEntry({ type: 'site_survey' }, NOW).title).toBe('Lead updated');
});

it.each([
  ['member-id', 'Dana', 'You · yesterday, 6:20 PM'],
  ['other-id', 'Luis', 'Luis · yesterday, 6:20 PM'],
  ['agent', null, 'Call agent · yesterday, 6:20 PM'],
  [null, null, 'Yesterday, 6:20 PM'],
])('attributes an entry with byId %p', (byId, byName, expected) => {
  expect(formatAttribution({ byId, byName, at: '2027-01-07T18:20' }, 'member-id', NOW)).toBe(
    expected,
  );
});
