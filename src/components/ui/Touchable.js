import { Pressable } from 'react-native';
import { commonStyles } from '../../styles/common';

/** A Pressable with the button role and feedback for the pressed and disabled states. */
export function Touchable({ style, disabled, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && commonStyles.pressed,
        disabled && commonStyles.disabled,
      ]}
      {...pressableProps}
    />
  );
}
