import { StyleSheet } from 'react-native';
import { FLOATING_BUTTON_HEIGHT, SPACING } from '../../constants/theme';
import { Button } from './Button';

/** The pill that a screen's `floatingAction` prop positions. */
export function FloatingButton(buttonProps) {
  return (
    <Button
      variant="accent"
      borderRadius={FLOATING_BUTTON_HEIGHT / 2}
      style={styles.button}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: FLOATING_BUTTON_HEIGHT, paddingHorizontal: SPACING.xxl },
});
