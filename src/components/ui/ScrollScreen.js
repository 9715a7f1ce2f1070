import { ScrollView } from 'react-native';
import { FLOATING_BUTTON_INSET, SPACING } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { commonStyles } from '../../styles/common';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';
import { ThemedRefreshControl } from './ThemedRefreshControl';

/** A scrolling screen without text inputs. `refresh`, from useRefresh, enables pull to refresh. */
export function ScrollScreen({ refresh, footer, children, ...frameProps }) {
  const bottomInset = useBottomInset();
  const paddingBottom =
    SPACING.lg +
    (footer ? 0 : bottomInset) +
    (frameProps.floatingAction ? FLOATING_BUTTON_INSET : 0);

  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        contentContainerStyle={[commonStyles.screenContent, { paddingBottom }]}
        keyboardShouldPersistTaps="handled"
        refreshControl={refresh && <ThemedRefreshControl {...refresh} />}
      >
        {children}
      </ScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </ScreenFrame>
  );
}
