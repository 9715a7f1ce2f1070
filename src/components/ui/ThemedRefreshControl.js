import { RefreshControl } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

/** Forwards every prop, because Android's ScrollView passes itself as the control's child. */
export function ThemedRefreshControl(refreshControlProps) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...refreshControlProps}
    />
  );
}
