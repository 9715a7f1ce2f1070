import { ScrollView } from 'react-native';
import { FLOATING_BUTTON_INSET, SPACING } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { commonStyles } from '../../styles/common';
import { Screen } from './Screen';
import { ThemedRefreshControl } from './ThemedRefreshControl';

/** A scrolling screen. `refresh` is the result of useRefresh and enables pull to refresh. */
export function ScrollScreen({ refresh, children, ...screenProps }) {
  const bottomInset = useBottomInset();
  const paddingBottom =
    SPACING.lg +
    (screenProps.footer ? 0 : bottomInset) +
    (screenProps.floatingAction ? FLOATING_BUTTON_INSET : 0);

  return (
    <Screen {...screenProps}>
      <ScrollView
        contentContainerStyle={[commonStyles.screenContent, { paddingBottom }]}
        keyboardShouldPersistTaps="handled"
        refreshControl={refresh && <ThemedRefreshControl {...refresh} />}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
