import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useBottomInset } from '../../hooks/useBottomInset';
import { commonStyles } from '../../styles/common';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';

/** A screen whose children do their own scrolling. It shrinks to stay above the keyboard. */
export function Screen({ footer, children, ...frameProps }) {
  const bottomInset = useBottomInset();
  // A covered screen stays mounted, and would lay out its lists on every frame of the keyboard.
  const isFocused = useIsFocused();

  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={isFocused}
        keyboardVerticalOffset={-bottomInset}
        style={commonStyles.fill}
      >
        <View style={commonStyles.fill}>{children}</View>
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}
