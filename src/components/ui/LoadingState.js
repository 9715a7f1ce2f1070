import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/common';
import { AppText } from './AppText';
import { Card } from './Card';
import { SkeletonList } from './SkeletonList';

const SLOW_THRESHOLD_MS = 2000;

/** Shows a skeleton (`children`, or a list), and a spinner over it when loading is slow. */
export function LoadingState({ children }) {
  const { colors } = useTheme();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View accessible aria-busy accessibilityLabel="Loading" style={commonStyles.stack}>
      {children ?? <SkeletonList />}
      {isSlow && (
        <Card isCompact style={[commonStyles.row, styles.spinner]}>
          <ActivityIndicator color={colors.primary} />
          <AppText variant="secondary">Still loading…</AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { position: 'absolute', top: SPACING.md, alignSelf: 'center' },
});
