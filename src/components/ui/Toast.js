import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  DARK_THEME,
  FLOATING_BUTTON_INSET,
  RADIUS,
  SPACING,
  TAB_BAR_HEIGHT,
} from '../../constants/theme';
import { ThemeContext, useTheme } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/common';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

const TONE_ICONS = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  neutral: 'information-circle',
};
// Above the tab bar and its floating button, and therefore also above a form's footer.
const BOTTOM_OFFSET = TAB_BAR_HEIGHT + FLOATING_BUTTON_INSET + SPACING.sm;

/** Dark in both themes. Only its action takes touches, so it never blocks the next tap. */
export function Toast({ message, tone = 'success', actionLabel, onAction }) {
  const insets = useSafeAreaInsets();
  const { shadows } = useTheme();

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom + TAB_BAR_HEIGHT }}
      pointerEvents="box-none"
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <ThemeContext value={DARK_THEME}>
        <Animated.View
          entering={FadeIn.duration(120)}
          pointerEvents="box-none"
          style={[commonStyles.row, styles.toast, { boxShadow: shadows.raised }]}
        >
          <View style={[commonStyles.row, styles.content]}>
            <Icon name={TONE_ICONS[tone]} color={tone} />
            <AppText role="status" variant="control" numberOfLines={4} style={commonStyles.shrink}>
              {message}
            </AppText>
          </View>
          {Boolean(actionLabel) && (
            <TextButton label={actionLabel} color="accent" onPress={onAction} />
          )}
        </Animated.View>
      </ThemeContext>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center' },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: DARK_THEME.colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: DARK_THEME.colors.surfaceMuted,
  },
  content: { flexShrink: 1, gap: SPACING.sm, paddingVertical: SPACING.md, pointerEvents: 'none' },
});
