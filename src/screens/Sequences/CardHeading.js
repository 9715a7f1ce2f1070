import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { IconCircle } from '../../components/ui/IconCircle';
import { commonStyles } from '../../styles/common';

export function CardHeading({ icon, tone, title, subtitle, children }) {
  return (
    <View style={commonStyles.row}>
      <IconCircle icon={icon} tone={tone} />
      <View style={commonStyles.fill}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      <View style={[commonStyles.center, styles.trailing]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  trailing: { alignSelf: 'stretch' },
});
