import { View } from 'react-native';
import { Skeleton } from '../../components/ui/Skeleton';
import { RADIUS } from '../../constants/theme';
import { commonStyles } from '../../styles/common';

export function DashboardSkeleton() {
  const tileRow = (
    <View style={commonStyles.row}>
      <Skeleton height={68} radius={RADIUS.card} style={commonStyles.fill} />
      <Skeleton height={68} radius={RADIUS.card} style={commonStyles.fill} />
    </View>
  );
  return (
    <View style={commonStyles.stack}>
      <Skeleton height={130} radius={RADIUS.card} />
      {tileRow}
      {tileRow}
      <Skeleton height={190} radius={RADIUS.card} />
    </View>
  );
}
