import { StyleSheet, View } from 'react-native';
import { STAGE_LABELS, STAGE_TONES } from '../constants/stages';
import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { commonStyles } from '../styles/common';
import { AppText } from './ui/AppText';

/** Fills a cell of StageGrid. */
export function StageTile({ stage, style, children, ...viewProps }) {
  const { tones } = useTheme();
  const tone = STAGE_TONES[stage];

  return (
    <View
      style={[commonStyles.center, styles.tile, { backgroundColor: tones[tone].fill }, style]}
      {...viewProps}
    >
      <AppText variant="control" color={tone} numberOfLines={1} adjustsFontSizeToFit>
        {STAGE_LABELS[stage]}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingHorizontal: SPACING.sm, borderRadius: RADIUS.control },
});
