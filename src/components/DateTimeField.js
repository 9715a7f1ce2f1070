import dayjs from 'dayjs';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { combineDateAndTime, getDateKey, getTimeOfDay } from '../lib/calendarDates';
import { formatDay } from '../lib/formatDate';
import { DateTimeRow } from './DateTimeRow';
import { ChipGroup } from './ui/ChipGroup';
import { ListGroup } from './ui/ListGroup';
import { SectionHeader } from './ui/SectionHeader';

const SHORTCUT_DAY_COUNT = 8;

/** Edits the Date `value`. The days of the coming week take one tap; any other needs the picker. */
export function DateTimeField({ label, value, onChange }) {
  const now = useCurrentTime();
  const dateOptions = Array.from({ length: SHORTCUT_DAY_COUNT }, (_, dayOffset) => {
    const date = dayjs(now).add(dayOffset, 'day');
    return { value: getDateKey(date), label: formatDay(date, now) };
  });

  return (
    <>
      <SectionHeader title={label} />
      <ChipGroup
        isScrollable
        options={dateOptions}
        value={getDateKey(value)}
        onChange={(date) => onChange(combineDateAndTime(date, getTimeOfDay(value)))}
      />
      <ListGroup>
        <DateTimeRow label="Date" mode="date" value={value} onChange={onChange} />
        <DateTimeRow label="Time" mode="time" value={value} onChange={onChange} />
      </ListGroup>
    </>
  );
}
