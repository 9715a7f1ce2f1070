import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { Backdrop } from './Backdrop';

/** The backdrop, top safe area, header and floating action shared by every screen layout. */
export function ScreenFrame({ header, floatingAction, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  return (
    <View style={styles.frame}>
      <Backdrop />
      <View style={{ paddingTop: insets.top }}>{header}</View>
      {children}
      {floatingAction && (
        <View style={[styles.floatingAction, { bottom: bottomInset + SPACING.lg }]}>
          {floatingAction}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  floatingAction: { position: 'absolute', right: SPACING.lg },
}));
