import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { ListRow } from '../../components/ui/ListRow';
import { CALL_OUTCOMES } from '../../constants/callOutcomes';
import { formatDay, formatDuration, formatTime } from '../../lib/formatDate';
import { joinDetails, preventWrapping } from '../../lib/formatText';
import { formatPhone } from '../../lib/phone';

/** @typedef {import('../../api/schema').components['schemas']['CallResponse']} Call */

/** @param {{call: Call, hasDuration?: boolean, onPress?: () => void}} props */
export function CallerRow({ call, hasDuration = false, onPress }) {
  const number = call.fromNumber ? formatPhone(call.fromNumber) : 'Private number';
  const startTime = `${formatDay(call.startedAt)}, ${preventWrapping(formatTime(call.startedAt))}`;
  const duration = hasDuration && preventWrapping(formatDuration(call.durationSec));

  return (
    <ListRow
      leading={call.callerName ? <Avatar name={call.callerName} size={38} /> : undefined}
      icon={call.callerName ? undefined : 'call'}
      tone="neutral"
      title={call.callerName || number}
      subtitle={joinDetails([startTime, duration])}
      subtitleLineCount={3}
      trailing={call.outcome && <Badge {...CALL_OUTCOMES[call.outcome]} />}
      onPress={onPress}
    />
  );
}
