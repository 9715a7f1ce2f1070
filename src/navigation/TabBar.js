import { View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { TAB_BAR_HEIGHT } from '../constants/theme';
import { commonStyles } from '../styles/common';
import { createThemedStyles } from '../styles/createThemedStyles';

// Five labels share the screen's width, so larger text would make them overlap.
const MAX_LABEL_FONT_SCALE = 1.1;

export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const { icon } = descriptors[route.key].options;
        return (
          <Touchable
            key={route.key}
            role="tab"
            accessibilityLabel={route.name}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={[commonStyles.center, styles.tab]}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, gap: 2, height: TAB_BAR_HEIGHT },
}));
