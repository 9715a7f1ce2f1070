import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Logo } from '../../components/ui/Logo';
import { RADIUS, SPACING } from '../../constants/theme';
import { commonStyles } from '../../styles/common';
import { createThemedStyles } from '../../styles/createThemedStyles';

// In a shorter window, the stacked layout would push the Sign in button off the screen.
const MIN_STACKED_WINDOW_HEIGHT = 740;

export function BrandHeader() {
  const styles = useStyles();
  const { height } = useWindowDimensions();

  if (height < MIN_STACKED_WINDOW_HEIGHT) {
    return (
      <View style={[commonStyles.row, commonStyles.center, styles.compactHeader]}>
        <Logo size={56} />
        <Wordmark variant="title" />
      </View>
    );
  }

  return (
    <View style={[commonStyles.center, styles.stackedHeader]}>
      <View style={styles.halo}>
        <View style={styles.halo}>
          <Logo size={96} />
        </View>
      </View>
      <Wordmark variant="figure" align="center" />
    </View>
  );
}

function Wordmark({ variant, align }) {
  return (
    <View>
      <AppText variant={variant} color="onSummary" align={align}>
        Sunporch
      </AppText>
      <AppText color="onSummarySecondary" align={align}>
        From first knock to installed
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  compactHeader: { padding: SPACING.lg },
  stackedHeader: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.xxxl },
  halo: { padding: SPACING.xl, borderRadius: RADIUS.pill, backgroundColor: colors.summaryHalo },
}));
