import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '../../constants/theme';
import { commonStyles } from '../../styles/common';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

/**
 * A row for a ListGroup or a Sheet. `leading` and `trailing` are inside the press target;
 * `leadingAction` and `action` are controls beside it, so that screen readers can reach them.
 * A boolean `isSelected` makes the row a radio button.
 */
export function ListRow({
  title,
  subtitle,
  subtitleLineCount = 2,
  icon,
  tone,
  leading,
  trailing,
  leadingAction,
  action,
  isSelected,
  isDestructive = false,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !action && isSelected === undefined,
  contentStyle,
  ...contentProps
}) {
  const Content = onPress ? Touchable : View;
  const radioProps = isSelected !== undefined && { role: 'radio', 'aria-checked': isSelected };

  return (
    <View style={[commonStyles.row, styles.row]}>
      {leadingAction}
      <Content
        onPress={onPress}
        style={[commonStyles.row, styles.content, contentStyle]}
        {...radioProps}
        {...contentProps}
      >
        {leading}
        {icon && <IconCircle icon={icon} tone={isDestructive ? 'danger' : tone} />}
        <View style={commonStyles.fill}>
          <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'} numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="secondary" numberOfLines={subtitleLineCount}>
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
        {isSelected && <Icon name="checkmark-circle" size={24} color="primary" />}
        {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </Content>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm },
  content: { flex: 1, minHeight: CONTROL_HEIGHT, paddingVertical: SPACING.md },
});
