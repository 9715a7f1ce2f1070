import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { useToastDismissal } from '../../hooks/useToast';
import { commonStyles } from '../../styles/common';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}) {
  const styles = useStyles();
  useBackButton(onCancel);
  useToastDismissal();
  useAnnouncement(title);

  return (
    <Animated.View
      entering={FadeIn.duration(120)}
      style={[StyleSheet.absoluteFill, commonStyles.center, styles.scrim]}
    >
      <Card role="alertdialog" onAccessibilityEscape={onCancel} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
          <AppText role="heading" variant="heading" numberOfLines={4}>
            {title}
          </AppText>
          {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
        </ScrollView>
        <View style={[commonStyles.wrap, styles.buttons]}>
          <Button variant="outline" label={cancelLabel} onPress={onCancel} style={styles.button} />
          <Button
            variant={isDestructive ? 'danger' : 'accent'}
            label={confirmLabel}
            onPress={onConfirm}
            style={styles.button}
          />
        </View>
      </Card>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  scrim: { padding: SPACING.xl, backgroundColor: colors.scrim },
  dialog: {
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
    boxShadow: shadows.raised,
  },
  text: { gap: SPACING.sm },
  buttons: { marginTop: SPACING.md },
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
}));
