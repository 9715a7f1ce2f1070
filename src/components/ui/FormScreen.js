import { useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { SPACING } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { commonStyles } from '../../styles/common';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';

// Leaves the focused input's border and its error message visible above the footer.
const FOCUSED_INPUT_MARGIN = 48;

/** A scrolling form that keeps the focused input and the footer above the keyboard. */
export function FormScreen({ footer, scrollRef, children, ...frameProps }) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(bottomInset);
  const paddingBottom = SPACING.lg + (footer ? 0 : bottomInset);

  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - bottomInset + FOCUSED_INPUT_MARGIN}
        contentContainerStyle={[commonStyles.screenContent, { paddingBottom }]}
        keyboardShouldPersistTaps="handled"
        style={commonStyles.fill}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}
