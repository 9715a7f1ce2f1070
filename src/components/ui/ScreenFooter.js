import { View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { commonStyles } from '../../styles/common';
import { createThemedStyles } from '../../styles/createThemedStyles';

export function ScreenFooter({ onLayout, children }) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + SPACING.md;

  return (
    <View onLayout={onLayout} style={[commonStyles.row, styles.footer, { paddingBottom }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
