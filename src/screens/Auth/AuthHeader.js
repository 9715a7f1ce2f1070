import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { Logo } from '../../components/ui/Logo';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { commonStyles } from '../../styles/common';

export function AuthHeader({ title, subtitle }) {
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <View style={[commonStyles.rowBetween, styles.toolbar]}>
        <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        <Logo size={MIN_TOUCH_SIZE} />
      </View>
      <AppText role="heading" variant="title" color="onSummary" numberOfLines={2}>
        {title}
      </AppText>
      <AppText color="onSummarySecondary" numberOfLines={5}>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, padding: SPACING.xxl, paddingTop: SPACING.sm },
  toolbar: { marginBottom: SPACING.md },
});
