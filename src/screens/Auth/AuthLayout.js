import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SummaryCard } from '../../components/ui/SummaryCard';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../styles/createThemedStyles';

// Keeps the control below the focused input, such as the submit button, above the keyboard.
const KEYBOARD_OFFSET = 2 * CONTROL_HEIGHT + SPACING.xxl;
// Exceeds the tallest header at the largest text size; the panel covers the remainder.
const GRADIENT_HEIGHT = 460;

/** A `header` on the summary gradient, above a rounded panel that holds the form. */
export function AuthLayout({ header, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <SummaryCard style={styles.gradient} />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {header}
        <View style={[styles.panel, { paddingBottom: insets.bottom + SPACING.lg }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  gradient: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: GRADIENT_HEIGHT,
    borderRadius: 0,
  },
  content: { flexGrow: 1 },
  panel: {
    flexGrow: 1,
    gap: SPACING.lg,
    padding: SPACING.xxl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
}));
