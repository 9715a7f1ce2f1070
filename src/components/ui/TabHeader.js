import { View } from 'react-native';
import { commonStyles } from '../../styles/common';
import { AppText } from './AppText';

/** The large header of a tab. `children` are its actions. */
export function TabHeader({ title, subtitle, children }) {
  return (
    <View style={[commonStyles.row, commonStyles.screenHeader]}>
      <View style={commonStyles.fill}>
        <AppText variant="secondary" numberOfLines={1}>
          {subtitle}
        </AppText>
        <AppText role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}
