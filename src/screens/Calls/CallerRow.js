import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { ListRow } from '../../components/ui/ListRow';
import { CALL_OUTCOMES } from '../../constants/callOutcomes';
import { formatDayAndTime, formatDuration } from '../../lib/formatDate';
import { joinDetails } from '../../lib/formatText';
import { formatPhone } from '../../lib/phone';

/** @typedef {import('../../api/schema').components['schemas']['CallResponse']} Call */

/** @param {{call: Call, onPress?: () => void}} props */
export function CallerRow({ call, onPress }) {
  const number = call.fromNumber ? formatPhone(call.fromNumber) : 'Private number';

  return (
    <ListRow
      leading={call.callerName ? <Avatar name={call.callerName} size={38} /> : undefined}
      icon={call.callerName ? undefined : 'call'}
      tone="neutral"
      title={call.callerName || number}
      subtitle={joinDetails([formatDayAndTime(call.startedAt), formatDuration(call.durationSec)])}
      trailing={call.outcome && <Badge {...CALL_OUTCOMES[call.outcome]} />}
      onPress={onPress}
    />
  );
}
