import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { DISCARD_CONFIRMATION, useConfirm } from '../../hooks/useConfirm';
import { useToastDismissal } from '../../hooks/useToast';
import { commonStyles } from '../../styles/common';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { useSheetRegistration } from './ModalProvider';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetHeader } from './SheetHeader';

export const InsideSheetContext = createContext(false);

/**
 * A bottom sheet that fits its content. Each opening mounts a new modal, so its children start
 * with fresh state. It is hidden while another screen covers its own, as after a tap on a push.
 */
export function Sheet({ visible, ...sheetProps }) {
  const isFocused = useIsFocused();
  return visible && isFocused ? <PresentedSheet {...sheetProps} /> : null;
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
  useSheetRegistration();
  useAnnouncement(headerProps.title);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current.present();
    return () => Keyboard.dismiss();
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={null}
      accessibilityLabel={null}
      accessibilityRole={null}
      stackBehavior="push"
      topInset={insets.top + SPACING.lg}
      enablePanDownToClose={!hasUnsavedChanges}
      keyboardBlurBehavior="restore"
      containerComponent={ModalContainer}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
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

// Screen readers announce the library's own background and handle as adjustable controls.
function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  container: { pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    margin: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: tones.neutral.border,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
}));
