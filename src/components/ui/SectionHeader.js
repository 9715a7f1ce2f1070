import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { commonStyles } from '../../styles/common';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

export function SectionHeader({ title, actionLabel, onAction }) {
  return (
    <View style={[commonStyles.rowBetween, styles.header]}>
      <AppText role="heading" variant="label" style={commonStyles.shrink}>
        {title}
      </AppText>
      {Boolean(actionLabel) && <TextButton label={actionLabel} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The action's touch target extends into the gaps above and below the label.
  header: { minHeight: MIN_TOUCH_SIZE, marginVertical: -SPACING.md, pointerEvents: 'box-none' },
});
