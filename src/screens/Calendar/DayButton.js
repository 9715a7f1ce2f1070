import dayjs from 'dayjs';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Touchable } from '../../components/ui/Touchable';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { formatLongDate } from '../../lib/formatDate';
import { formatCount } from '../../lib/formatNumber';
import { createThemedStyles } from '../../styles/createThemedStyles';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 5;

export function DayButton({ date, appointmentCount, isSelected, isToday, onPress }) {
  const styles = useStyles();
  const { gradients } = useTheme();
  const unselectedColor = isToday ? 'primary' : undefined;

  return (
    <Touchable
      accessibilityLabel={`${formatLongDate(date)}, ${formatCount(appointmentCount, 'appointment')}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, isToday && styles.today]}
    >
      {isSelected && (
        <LinearGradient
          colors={gradients.summary}
          style={[StyleSheet.absoluteFill, styles.selection]}
        />
      )}
      <AppText variant="caption" color={isSelected ? 'onSummarySecondary' : unselectedColor}>
        {dayjs(date).format('ddd')}
      </AppText>
      <AppText variant="heading" color={isSelected ? 'onSummary' : unselectedColor}>
        {dayjs(date).date()}
      </AppText>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(appointmentCount, MAX_DOT_COUNT) }, (_, index) => (
          <View key={index} style={styles.dot} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flex: 1,
    paddingVertical: SPACING.sm,
  },
  dot: { backgroundColor: colors.accent, borderRadius: RADIUS.pill, width: DOT_SIZE },
  dots: { flexDirection: 'row', gap: 2, height: DOT_SIZE, marginTop: 2 },
  selection: { borderColor: tones.primary.border, borderRadius: RADIUS.control, borderWidth: 1 },
  today: { backgroundColor: tones.primary.fill },
}));
