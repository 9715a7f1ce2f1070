import { buildLead, buildMember, buildTask } from '../../test/factories';
import { describeTask, groupOpenTasks, listCurrentTasks, suggestDueTime } from './tasks';

const now = Date.parse('2027-01-08T16:12');

describe('groupOpenTasks', () => {
  it.each([
    ['2027-01-08T16:11', 'Overdue'],
    ['2027-01-08T23:59', 'Today'],
    ['2027-01-09T00:00', 'Upcoming'],
  ])('puts a task due at %s in %s', (dueAt, title) => {
    const task = buildTask({ dueAt });

    expect(groupOpenTasks([task], now)).toContainEqual({ title, items: [task] });
  });
});

describe('listCurrentTasks', () => {
  it('lists open tasks before those completed today, and omits those completed earlier', () => {
    const [earlierTask, todayTask, openTask] = ['2027-01-07T23:59', '2027-01-08T00:00', null].map(
      (completedAt) => buildTask({ completedAt }),
    );

    expect(listCurrentTasks([earlierTask, todayTask, openTask], now)).toEqual([
      openTask,
      todayTask,
    ]);
  });
});

describe('suggestDueTime', () => {
  it.each([
    ['2027-01-08T16:12', '2027-01-08T20:00'],
    ['2027-01-08T20:00', '2027-01-09T09:00'],
  ])('at %s suggests %s', (time, expectedDueAt) => {
    expect(suggestDueTime(buildMember(), Date.parse(time))).toEqual(new Date(expectedDueAt));
  });
});

describe('describeTask', () => {
  it.each([
    [{ title: 'Send proposal' }, 'Priya Nair · Tomorrow, 9:00\u00a0AM'],
    [
      { title: 'Call Priya Nair', note: 'Left a voicemail' },
      'Left a voicemail · Tomorrow, 9:00\u00a0AM',
    ],
    [{ completedAt: '2027-01-07T10:00', isPending: true }, 'Priya Nair · Done yesterday · Queued'],
  ])('describes %j', (overrides, expectedText) => {
    const task = buildTask({ dueAt: '2027-01-09T09:00', ...overrides });

    expect(describeTask(task, buildLead({ name: 'Priya Nair' }), now)).toBe(expectedText);
  });
});
