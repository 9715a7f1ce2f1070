import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { ListRow } from '../../components/ui/ListRow';
import { CALL_OUTCOMES } from '../../constants/callOutcomes';
import { formatDayAndTime, formatDuration } from '../../lib/formatDate';
import { joinDetails } from '../../lib/formatText';
import { formatPhone } from '../../lib/phone';

/** @typedef {import('../../api/schema').components['schemas']['CallResponse']} Call */

/** @param {{call: Call, hasDuration?: boolean, onPress?: () => void}} props */
export function CallerRow({ call, hasDuration = false, onPress }) {
  const number = call.fromNumber ? formatPhone(call.fromNumber) : 'Private number';
  // Non-breaking spaces keep the duration on one line.
  const duration = hasDuration && formatDuration(call.durationSec).replaceAll(' ', '\u00a0');

  return (
    <ListRow
      leading={call.callerName ? <Avatar name={call.callerName} size={38} /> : undefined}
      icon={call.callerName ? undefined : 'call'}
      tone="neutral"
      title={call.callerName || number}
      subtitle={joinDetails([formatDayAndTime(call.startedAt), duration])}
      trailing={call.outcome && <Badge {...CALL_OUTCOMES[call.outcome]} />}
      onPress={onPress}
    />
  );
}
