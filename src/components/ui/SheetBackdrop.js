import { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { Pressable } from 'react-native';
import { commonStyles } from '../../styles/common';
import { createThemedStyles } from '../../styles/createThemedStyles';

/** The library's own press handling always closes the sheet, so `onPress` replaces it. */
export function SheetBackdrop({ onPress, style, ...backdropProps }) {
  const styles = useStyles();

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={null}
      accessibilityLabel={null}
      accessibilityRole={null}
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

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
}));
