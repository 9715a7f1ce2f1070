import { View } from 'react-native';
import { commonStyles } from '../../styles/common';
import { Skeleton } from './Skeleton';

export function SkeletonList({ rowCount = 4, rowHeight = 68 }) {
  return (
    <View style={commonStyles.stack}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={rowHeight} />
      ))}
    </View>
  );
}
