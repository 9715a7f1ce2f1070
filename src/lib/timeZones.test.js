import { formatTimeZone, getWallClockTime, searchTimeZones } from './timeZones';

const TIME_ZONES = ['Pacific/Auckland', 'America/Los_Angeles', 'America/New_York'].map((name) => ({
  name,
}));

describe('formatTimeZone', () => {
  it.each([
    ['America/New_York', 'Eastern time'],
    ['America/Argentina/Buenos_Aires', 'Buenos Aires time'],
  ])('formats %s as %s', (name, expected) => {
    expect(formatTimeZone(name)).toBe(expected);
  });
});

describe('searchTimeZones', () => {
  it.each([
    ['', ['America/New_York', 'America/Los_Angeles']],
    ['eastern', ['America/New_York']],
    [' Los Ang', ['America/Los_Angeles']],
    ['pacific', ['America/Los_Angeles', 'Pacific/Auckland']],
    ['atlantis', []],
  ])('matches "%s" to %j', (query, expected) => {
    expect(searchTimeZones(TIME_ZONES, query).map(({ name }) => name)).toEqual(expected);
  });
});

describe('getWallClockTime', () => {
  it('applies the offset of the zone', () => {
    const now = Date.parse('2027-01-12T17:00:00Z');

    expect(getWallClockTime({ utcOffsetMinutes: -300 }, now)).toBe('2027-01-12T12:00:00.000');
  });
});
