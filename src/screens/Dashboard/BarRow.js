import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { SPACING } from '../../constants/theme';
import { commonStyles } from '../../styles/common';

/** A label and a value above a horizontal bar. */
export function BarRow({ label, detail, value, progress, tone }) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText numberOfLines={1} style={commonStyles.fill}>
          {label}
        </AppText>
        {detail ? <AppText variant="secondary">{detail}</AppText> : null}
        <AppText variant="bodyStrong">{value}</AppText>
      </View>
      <View aria-hidden>
        <ProgressBar progress={progress} tone={tone} label={label} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: 6 },
  text: { alignItems: 'baseline', flexDirection: 'row', gap: SPACING.sm },
});
