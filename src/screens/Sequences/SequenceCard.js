import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { SEQUENCE_KINDS } from '../../constants/sequences';
import { formatNumber } from '../../lib/formatNumber';
import { describeSequence } from '../../lib/sequences';
import { commonStyles } from '../../styles/common';
import { CardHeading } from './CardHeading';

/** @param {{ sequence: import('../../api/sequencesApi').Sequence, onPress?: () => void }} props */
export function SequenceCard({ sequence, onPress }) {
  const { icon, tone } = SEQUENCE_KINDS[sequence.kind];
  const status = sequence.active ? 'Active' : 'Paused';
  const description = describeSequence(sequence);

  return (
    <Card
      style={commonStyles.stack}
      onPress={onPress}
      accessibilityLabel={`${sequence.name}, ${description}, ${status}, ${sequence.enrolledCount} enrolled, ${sequence.repliedCount} replied`}
    >
      <CardHeading icon={icon} tone={tone} title={sequence.name} subtitle={description}>
        <Badge label={status} tone={sequence.active ? 'success' : 'neutral'} />
      </CardHeading>
      <Divider />
      <View style={commonStyles.row}>
        <EnrollmentCount label="Enrolled" count={sequence.enrolledCount} />
        <EnrollmentCount label="In progress" count={sequence.activeCount} />
        <EnrollmentCount label="Replied" count={sequence.repliedCount} />
      </View>
    </Card>
  );
}

function EnrollmentCount({ label, count }) {
  return (
    <View style={commonStyles.fill}>
      <AppText variant="heading">{formatNumber(count)}</AppText>
      <AppText variant="secondary">{label}</AppText>
    </View>
  );
}
