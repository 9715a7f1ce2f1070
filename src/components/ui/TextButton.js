import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { commonStyles } from '../../styles/common';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function TextButton({ label, color = 'primary', style, ...touchableProps }) {
  return (
    <Touchable
      accessibilityLabel={label}
      style={[commonStyles.center, styles.button, style]}
      {...touchableProps}
    >
      <AppText variant="control" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
});
