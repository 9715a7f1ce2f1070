const MAX_RESULT_COUNT = 8;

const US_ZONE_LABELS = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
};

export function getTimeZoneCity(name) {
  return name.split('/').at(-1).replaceAll('_', ' ');
}

/** Formats "America/New_York" as "Eastern time" and "America/Toronto" as "Toronto time". */
export function formatTimeZone(name) {
  return `${US_ZONE_LABELS[name] ?? getTimeZoneCity(name)} time`;
}

/** Returns the first matches, US zones first. A blank `query` returns only the US zones. */
export function searchTimeZones(timeZones, query) {
  const usZones = Object.keys(US_ZONE_LABELS).flatMap((name) =>
    timeZones.filter((timeZone) => timeZone.name === name),
  );
  const searchText = query.trim().toLowerCase();
  if (searchText === '') return usZones;

  return [...new Set([...usZones, ...timeZones])]
    .filter(({ name }) =>
      `${formatTimeZone(name)} ${getTimeZoneCity(name)} ${name}`.toLowerCase().includes(searchText),
    )
    .slice(0, MAX_RESULT_COUNT);
}

/** Returns the wall-clock time of `timeZone` at `now`, as an ISO string without an offset. */
export function getWallClockTime({ utcOffsetMinutes }, now) {
  return new Date(now + utcOffsetMinutes * 60_000).toISOString().replace('Z', '');
}
