import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { TextButton } from '../../components/ui/TextButton';
import { SPACING } from '../../constants/theme';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { filterAppointmentsByDate, isCancelled } from '../../lib/appointments';
import { formatDateRange, getDateKey, getWeekDates } from '../../lib/calendarDates';
import { commonStyles } from '../../styles/common';
import { DayButton } from './DayButton';

const SWIPE_DISTANCE = 24;
// Vertical movement beyond this distance is left to the screen's scroll view.
const SCROLL_DISTANCE = 12;

export function WeekStrip({
  appointments,
  selectedDate,
  today,
  isSelectionShown,
  onChangeDate,
  onOpenDay,
}) {
  const isNarrowScreen = useIsNarrowScreen();
  const dates = getWeekDates(selectedDate);
  const activeAppointments = appointments.filter((appointment) => !isCancelled(appointment));
  const shiftWeek = (offset) => onChangeDate(getDateKey(dayjs(selectedDate).add(offset, 'week')));
  const swipeGesture = Gesture.Pan()
    .withTestId('week-swipe')
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .runOnJS(true)
    .onEnd((event, isCompleted) => {
      if (isCompleted) shiftWeek(event.translationX < 0 ? 1 : -1);
    });

  function openDay(date) {
    onChangeDate(date);
    onOpenDay();
  }

  return (
    <Card style={[styles.card, isNarrowScreen && styles.fullWidthCard]}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={commonStyles.fill}>
          {formatDateRange(dates[0], dates[6])}
        </AppText>
        {selectedDate !== today && <TextButton label="Today" onPress={() => onChangeDate(today)} />}
        <IconButton
          icon="chevron-back"
          label="Previous week"
          variant="plain"
          onPress={() => shiftWeek(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label="Next week"
          variant="plain"
          onPress={() => shiftWeek(1)}
        />
      </View>
      <GestureDetector gesture={swipeGesture}>
        <View style={styles.days}>
          {dates.map((date) => (
            <DayButton
              key={date}
              date={date}
              appointmentCount={filterAppointmentsByDate(activeAppointments, date).length}
              isSelected={isSelectionShown && date === selectedDate}
              isToday={date === today}
              onPress={() => openDay(date)}
            />
          ))}
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
  // Seven touch targets of 44 points need the whole width of a small phone.
  fullWidthCard: { borderRadius: 0, marginHorizontal: -SPACING.lg, paddingHorizontal: SPACING.xs },
  days: { flexDirection: 'row' },
  header: { alignItems: 'center', flexDirection: 'row', paddingLeft: SPACING.sm },
});
