import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { commonStyles } from '../../styles/common';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header of a pushed screen. `children` are its actions. */
export function StackHeader({ title, subtitle, isModal = false, children }) {
  const navigation = useNavigation();
  // The back button's slot is as wide as the actions, which centres the title on the screen.
  const [actionsWidth, setActionsWidth] = useState(MIN_TOUCH_SIZE);

  return (
    <View style={[commonStyles.row, commonStyles.screenHeader]}>
      <View style={[styles.backSlot, { flexBasis: actionsWidth }]}>
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          label={isModal ? 'Close' : 'Back'}
          onPress={() => navigation.goBack()}
        />
      </View>
      <View style={styles.titles}>
        {Boolean(title) && (
          <AppText role="heading" variant="heading" align="center" numberOfLines={1}>
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText variant="secondary" align="center" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View
        onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
        style={[commonStyles.row, styles.actions]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backSlot: { flexShrink: 100, minWidth: MIN_TOUCH_SIZE },
  titles: { flexGrow: 1, flexShrink: 1 },
  actions: { justifyContent: 'flex-end', gap: SPACING.sm, minWidth: MIN_TOUCH_SIZE },
});
