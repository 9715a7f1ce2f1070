import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../hooks/useFontScale';
import { AppText } from './ui/AppText';

export const APPOINTMENT_TIME_WIDTH = 48;

/** The start time as a column, wide enough at any text size for the rows beside it to align. */
export function AppointmentTime({ start }) {
  const fontScale = useFontScale();
  return (
    <View style={[styles.column, { minWidth: APPOINTMENT_TIME_WIDTH * fontScale }]}>
      <AppText variant="button">{dayjs(start).format('h:mm')}</AppText>
      <AppText variant="secondary">{dayjs(start).format('A')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
});
