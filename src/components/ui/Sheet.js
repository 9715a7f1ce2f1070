import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect, useRef } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { DISCARD_CONFIRMATION, useConfirm } from '../../hooks/useConfirm';
import { useToastDismissal } from '../../hooks/useToast';
import { commonStyles } from '../../styles/common';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { SheetHeader } from './SheetHeader';

export const InsideSheetContext = createContext(false);

/**
 * A bottom sheet that fits its content. Each opening mounts a new modal, so its children start
 * with fresh state; the library animates the modal out when it unmounts.
 */
export function Sheet({ visible, ...sheetProps }) {
  return visible ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({ onClose, hasUnsavedChanges = false, footer, children, ...headerProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const confirm = useConfirm();
  // The modal renders in a portal outside the screen, so the screen's context is provided again.
  const navigation = useContext(NavigationContext);
  const modalRef = useRef(null);

  // The modal outlives this component while it animates out. It must then ignore touches, and its
  // onDismiss must not close a sheet that was opened since.
  const isClosing = () => modalRef.current === null;

  async function requestClose() {
    if (isClosing()) return;
    if (!hasUnsavedChanges || (await confirm(DISCARD_CONFIRMATION))) onClose();
  }

  // The library remounts the backdrop whenever its render function changes.
  const requestCloseRef = useRef(requestClose);
  useEffect(() => {
    requestCloseRef.current = requestClose;
  });
  const renderBackdrop = useCallback(
    (backdropProps) => (
      <SheetBackdrop {...backdropProps} onPress={() => requestCloseRef.current()} />
    ),
    [],
  );

  function handleDismiss() {
    if (!isClosing()) onClose();
  }

  useBackButton(requestClose);
  useToastDismissal();

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current.present();
    return () => Keyboard.dismiss();
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + SPACING.lg}
      enablePanDownToClose={!hasUnsavedChanges}
      keyboardBlurBehavior="restore"
      containerComponent={ModalContainer}
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <NavigationContext value={navigation}>
          <InsideSheetContext value={true}>
            <View
              role="dialog"
              onStartShouldSetResponderCapture={isClosing}
              onAccessibilityEscape={requestClose}
              style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
            >
              <SheetHeader {...headerProps} />
              {children}
              {footer && <View style={commonStyles.row}>{footer}</View>}
            </View>
          </InsideSheetContext>
        </NavigationContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Keeps VoiceOver inside the sheet. */
function ModalContainer({ children }) {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

function SheetBackdrop({ onPress, style, ...backdropProps }) {
  const styles = useStyles();

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      accessibilityRole="none"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      pressBehavior="none"
      style={[style, styles.backdrop]}
    >
      <Pressable
        role="button"
        accessibilityLabel="Dismiss sheet"
        onPress={onPress}
        style={commonStyles.fill}
      />
    </BottomSheetBackdrop>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  container: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: { width: 44, height: 5, backgroundColor: tones.neutral.border },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
}));
