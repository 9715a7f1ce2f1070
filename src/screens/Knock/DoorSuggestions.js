import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Chip } from '../../components/ui/Chip';
import { SPACING } from '../../constants/theme';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { getStreetLine } from '../../lib/address';
import { commonStyles } from '../../styles/common';
import { createThemedStyles } from '../../styles/createThemedStyles';

export function DoorSuggestions({ title, doors, onSelect }) {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  if (doors.length === 0) return null;

  return (
    <View style={[commonStyles.wrap, styles.suggestions]}>
      {!isNarrowScreen && (
        <AppText variant="secondary" style={styles.grow}>
          {title}
        </AppText>
      )}
      {doors.map(({ address, label }) => (
        <Chip
          key={address}
          label={label}
          accessibilityLabel={`Use ${getStreetLine(address)}`}
          onPress={() => onSelect(address)}
          style={isNarrowScreen && styles.grow}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  suggestions: {
    alignItems: 'center',
    marginTop: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  grow: { flexGrow: 1 },
}));
