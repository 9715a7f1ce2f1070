import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SPACING } from '../../constants/theme';
import { commonStyles } from '../../styles/common';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { Logo } from './Logo';
import { SummaryCard } from './SummaryCard';

const MIN_TALL_SCREEN_HEIGHT = 700;

/** Describes the missing content, with an action that adds it. Without `icon` it shows the logo. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  actionLabel,
  onAction,
  actionVariant = 'accent',
  isCompact = false,
}) {
  const { height } = useWindowDimensions();
  const isIllustrationSmall = isCompact || height < MIN_TALL_SCREEN_HEIGHT;

  return (
    <View style={[commonStyles.center, styles.container, !isCompact && styles.expanded]}>
      {icon ? (
        <IconCircle icon={icon} tone={tone} size={isIllustrationSmall ? 56 : 88} />
      ) : (
        <LogoCircle size={isIllustrationSmall ? 72 : 120} />
      )}
      <View style={styles.text}>
        <AppText role="heading" variant={isCompact ? 'button' : 'heading'} align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText variant={isCompact ? 'secondary' : 'body'} color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {Boolean(actionLabel) && (
        <Button
          variant={actionVariant}
          label={actionLabel}
          isCompact={isCompact}
          onPress={onAction}
          style={!isCompact && styles.wideButton}
        />
      )}
    </View>
  );
}

function LogoCircle({ size }) {
  return (
    <SummaryCard
      aria-hidden
      style={[
        commonStyles.center,
        styles.logo,
        { width: size, height: size, borderRadius: size / 2 },
      ]}
    >
      <Logo size={size * 0.62} />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, padding: SPACING.lg },
  expanded: { flexGrow: 1, gap: SPACING.lg, paddingVertical: SPACING.xxl },
  logo: { paddingHorizontal: 0, paddingVertical: 0 },
  text: { gap: SPACING.xs, width: '100%', maxWidth: 300 },
  wideButton: { minWidth: 200 },
});
