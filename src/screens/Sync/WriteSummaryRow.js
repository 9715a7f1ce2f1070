import { ListRow } from '../../components/ui/ListRow';
import { formatInlineDayAndTime } from '../../lib/formatDate';
import { joinDetails } from '../../lib/formatText';
import { summarizeMutation } from '../../lib/mutationSummary';

export function WriteSummaryRow({ mutation }) {
  const { action, outcome, icon, tone } = summarizeMutation(mutation);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={joinDetails([action, outcome])}
      subtitle={joinDetails([mutation.subject, formatInlineDayAndTime(mutation.createdAt)])}
    />
  );
}
