import dayjs from 'dayjs';
import { useController } from 'react-hook-form';
import { DateTimeRow } from '../../components/DateTimeRow';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { ListGroup } from '../../components/ui/ListGroup';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { combineDateAndTime, getDateKey, getTimeOfDay } from '../../lib/calendarDates';

const DATE_SHORTCUTS = [
  { label: 'Today', dayOffset: 0 },
  { label: 'Tomorrow', dayOffset: 1 },
  { label: 'In 3 days', dayOffset: 3 },
  { label: 'In a week', dayOffset: 7 },
];

export function DueTimeField({ control }) {
  const now = useCurrentTime();
  const { field } = useController({ control, name: 'dueAt' });
  const dateOptions = DATE_SHORTCUTS.map(({ label, dayOffset }) => ({
    label,
    value: getDateKey(dayjs(now).add(dayOffset, 'day')),
  }));

  return (
    <>
      <SectionHeader title="Due" />
      <ChipGroup
        isScrollable
        options={dateOptions}
        value={getDateKey(field.value)}
        onChange={(date) => field.onChange(combineDateAndTime(date, getTimeOfDay(field.value)))}
      />
      <ListGroup>
        <DateTimeRow label="Date" mode="date" value={field.value} onChange={field.onChange} />
        <DateTimeRow label="Time" mode="time" value={field.value} onChange={field.onChange} />
      </ListGroup>
    </>
  );
}
