import { View } from 'react-native';
import { AppText } from './AppText';

/** A labelled figure inside a SummaryCard. */
export function SummaryFigure({ label, value, style }) {
  return (
    <View accessible accessibilityLabel={`${label}: ${value}`} style={style}>
      <AppText variant="secondary" color="onSummarySecondary" numberOfLines={1}>
        {label}
      </AppText>
      <AppText variant="heading" color="onSummary" numberOfLines={1}>
        {value}
      </AppText>
    </View>
  );
}
