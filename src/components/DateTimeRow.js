import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import { formatWeekdayAndDate } from '../lib/calendarDates';
import { formatTime } from '../lib/formatDate';
import { AppText } from './ui/AppText';
import { ListRow } from './ui/ListRow';

const MINUTE_INTERVAL = 5;

const MODES = {
  date: { icon: 'calendar', inlineDisplay: 'inline', formatValue: formatWeekdayAndDate },
  time: { icon: 'time', inlineDisplay: 'spinner', formatValue: formatTime },
};

/**
 * A row of a ListGroup that edits the date or the time of `value` with the system picker.
 * @param {{label: string, mode: 'date' | 'time', value: Date, onChange: (value: Date) => void}} props
 */
export function DateTimeRow({ label, mode, value, onChange }) {
  const { dateTimePicker } = useServices();
  const { colors, isDark } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const { icon, inlineDisplay, formatValue } = MODES[mode];
  const pickerProps = { mode, value, onValueChange: (event, pickedValue) => onChange(pickedValue) };

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      dateTimePicker.openDialog(pickerProps);
    } else {
      setIsExpanded(!isExpanded);
    }
  }

  return (
    <View>
      <ListRow
        title={label}
        icon={icon}
        onPress={openPicker}
        trailing={
          <AppText variant="button" color="primary">
            {formatValue(value)}
          </AppText>
        }
      />
      {isExpanded && (
        <View style={styles.picker}>
          <dateTimePicker.InlinePicker
            {...pickerProps}
            accessibilityLabel={`${label} picker`}
            accentColor={colors.primary}
            display={inlineDisplay}
            minuteInterval={MINUTE_INTERVAL}
            themeVariant={isDark ? 'dark' : 'light'}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The iOS calendar has a fixed width, so it also takes the card's padding on a narrow phone.
  picker: { alignItems: 'center', marginHorizontal: -SPACING.lg, paddingBottom: SPACING.md },
});
