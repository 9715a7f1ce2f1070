import dayjs from 'dayjs';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { AppointmentSheet } from '../../components/AppointmentSheet';
import { SyncStatusBanner } from '../../components/SyncStatusBanner';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { LoadingState } from '../../components/ui/LoadingState';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { TabHeader } from '../../components/ui/TabHeader';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRefresh } from '../../hooks/useRefresh';
import { getDateKey } from '../../lib/calendarDates';
import { selectAppointments, selectAreRecordsLoaded } from '../../redux/selectors';
import { Agenda } from './Agenda';
import { WeekStrip } from './WeekStrip';
import { useWorkingHours } from './useWorkingHours';

const VIEW_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
];

export function CalendarScreen({ navigation }) {
  const now = useCurrentTime();
  const refresh = useRefresh();
  const sheet = useDisclosure();
  const appointments = useSelector(selectAppointments);
  const areRecordsLoaded = useSelector(selectAreRecordsLoaded);
  const { description } = useWorkingHours();
  const [view, setView] = useState('day');
  // Null means today, so that an open calendar follows the date past midnight.
  const [chosenDate, setChosenDate] = useState(null);

  const today = getDateKey(now);
  const selectedDate = chosenDate ?? today;
  const bookAppointment = () => navigation.navigate('AppointmentForm', { date: chosenDate });

  return (
    <ScrollScreen
      refresh={refresh}
      header={
        <TabHeader title="Calendar" subtitle={dayjs(selectedDate).format('MMMM YYYY')}>
          <IconButton
            icon="time-outline"
            label="Working hours"
            onPress={() => navigation.navigate('WorkingHours')}
          />
          <IconButton icon="add" label="New appointment" onPress={bookAppointment} />
        </TabHeader>
      }
    >
      <SyncStatusBanner />
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
      <WeekStrip
        appointments={appointments}
        selectedDate={selectedDate}
        today={today}
        isSelectionShown={view === 'day'}
        onChangeDate={(date) => setChosenDate(date === today ? null : date)}
        onOpenDay={() => setView('day')}
      />
      {areRecordsLoaded ? (
        <Agenda
          appointments={appointments}
          view={view}
          selectedDate={selectedDate}
          now={now}
          onBook={bookAppointment}
          onOpenAppointment={sheet.open}
        />
      ) : (
        <LoadingState />
      )}
      <AppText variant="secondary" align="center">
        {description}
      </AppText>
      <AppointmentSheet sheet={sheet} />
    </ScrollScreen>
  );
}
