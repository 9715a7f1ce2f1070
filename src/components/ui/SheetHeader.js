import { View } from 'react-native';
import { commonStyles } from '../../styles/common';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

export function SheetHeader({ title, subtitle, icon, tone }) {
  return (
    <View style={commonStyles.row}>
      {icon && <IconCircle icon={icon} tone={tone} />}
      <View style={commonStyles.fill}>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
    </View>
  );
}
