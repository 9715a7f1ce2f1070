import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { LeadRow } from '../../components/LeadRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { listNewLeads } from '../../lib/dailyActivity';
import { formatInlineDayAndTime } from '../../lib/formatDate';
import { formatNumber } from '../../lib/formatNumber';
import { joinDetails } from '../../lib/formatText';
import { selectLeadInterest } from '../../redux/interestSelectors';
import { selectAreRecordsLoaded, selectLeads, selectNotifications } from '../../redux/selectors';
import { usePreviousVisit } from './usePreviousVisit';

const MAX_VISIBLE_LEAD_COUNT = 5;
const SOURCE_DESCRIPTIONS = { knock: 'Knocked', inbound_call: 'Called in', manual: 'Added' };

export function NewLeads({ now }) {
  const navigation = useNavigation();
  const previousVisitAt = usePreviousVisit(now);
  const leads = useSelector(selectLeads);
  const notifications = useSelector(selectNotifications);
  const newLeads = useMemo(
    () => listNewLeads({ leads, notifications, previousVisitAt }),
    [leads, notifications, previousVisitAt],
  );
  const hiddenLeadCount = newLeads.length - MAX_VISIBLE_LEAD_COUNT;

  return (
    <>
      <SectionHeader
        title="New since your last visit"
        actionLabel={hiddenLeadCount > 0 ? `${formatNumber(hiddenLeadCount)} more` : undefined}
        onAction={() => navigation.navigate('Pipeline')}
      />
      <NewLeadList leads={newLeads.slice(0, MAX_VISIBLE_LEAD_COUNT)} />
    </>
  );
}

function NewLeadList({ leads }) {
  const areRecordsLoaded = useSelector(selectAreRecordsLoaded);

  if (leads.length === 0 && !areRecordsLoaded) {
    return <SkeletonList rowCount={1} />;
  }
  return (
    <ListGroup>
      {leads.length === 0 && (
        <ListRow
          icon="sparkles-outline"
          tone="neutral"
          title="No new leads"
          subtitle="Doors that open and calls that come in show here."
        />
      )}
      {leads.map((lead) => (
        <NewLeadRow key={lead.id} lead={lead} />
      ))}
    </ListGroup>
  );
}

const NewLeadRow = memo(function NewLeadRow({ lead }) {
  const navigation = useNavigation();
  const interest = useSelector((state) => selectLeadInterest(state, lead.id));

  return (
    <LeadRow
      lead={lead}
      subtitle={joinDetails([
        interest?.label ?? SOURCE_DESCRIPTIONS[lead.source],
        formatInlineDayAndTime(lead.createdAt),
      ])}
      subtitleLineCount={2}
      onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id })}
    />
  );
});
