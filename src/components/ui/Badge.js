import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/common';
import { AppText } from './AppText';
import { Icon } from './Icon';

export const Badge = memo(function Badge({ label, tone = 'neutral', icon, style }) {
  const { tones } = useTheme();

  return (
    <View style={[commonStyles.row, styles.badge, { backgroundColor: tones[tone].fill }, style]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="captionStrong" color={tone} numberOfLines={1} style={commonStyles.shrink}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
