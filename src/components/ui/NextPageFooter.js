import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { TextButton } from './TextButton';

/** The end of a paged list. Its button also retries a page that failed to load. */
export function NextPageFooter({ hasNextPage, isFetchingNextPage, fetchNextPage }) {
  const { colors } = useTheme();

  if (isFetchingNextPage) {
    return (
      <ActivityIndicator
        accessibilityLabel="Loading more"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return hasNextPage ? <TextButton label="Show more" onPress={() => fetchNextPage()} /> : null;
}

const styles = StyleSheet.create({
  spinner: { padding: SPACING.md },
});
