import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { commonStyles } from '../../styles/common';
import { ConfirmProvider } from './ConfirmProvider';

const SheetCountSetterContext = createContext(null);

/** Renders sheets above `children`, and dialogs above sheets. */
export function ModalProvider({ children }) {
  const [sheetCount, setSheetCount] = useState(0);

  return (
    <ConfirmProvider>
      <SheetCountSetterContext value={setSheetCount}>
        <BottomSheetModalProvider>
          <View
            collapsable={false}
            importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
            style={commonStyles.fill}
          >
            {children}
          </View>
        </BottomSheetModalProvider>
      </SheetCountSetterContext>
    </ConfirmProvider>
  );
}

/** Hides the screens from TalkBack, which has no modal views, while the caller is mounted. */
export function useSheetRegistration() {
  const setSheetCount = useContext(SheetCountSetterContext);

  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}
