import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

/** Gives a non-scrolling block inside Screen the standard gutter and gap. */
export function ScreenContent({ style, children }) {
  return <View style={[styles.content, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
