import { View } from 'react-native';
import { APPOINTMENT_TIME_WIDTH } from '../../components/AppointmentTime';
import { AppText } from '../../components/ui/AppText';
import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../styles/createThemedStyles';

export function NowLine() {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText variant="captionStrong" color="primary" align="center" style={styles.label}>
        Now
      </AppText>
      <View style={styles.marker} />
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: { minWidth: APPOINTMENT_TIME_WIDTH },
  line: { backgroundColor: colors.primary, borderRadius: RADIUS.pill, flex: 1, height: 2 },
  marker: { backgroundColor: colors.primary, borderRadius: RADIUS.pill, height: 8, width: 8 },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
}));
