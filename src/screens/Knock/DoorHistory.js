import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/ui/Banner';
import { getInterest } from '../../constants/interests';
import { STAGE_LABELS } from '../../constants/stages';
import { useHaptics } from '../../hooks/useHaptics';
import { formatInlineDayAndTime } from '../../lib/formatDate';
import { joinDetails } from '../../lib/formatText';
import { getLeadTitle } from '../../lib/lead';
import { selectMember } from '../../redux/sessionSlice';

// There is always one banner, so that a late response does not move the buttons below it.
const BANNERS_BY_CHECK_STATUS = {
  idle: { icon: 'time-outline', message: 'Earlier visits will show here' },
  pending: { icon: 'time-outline', message: 'Checking earlier visits…' },
  failed: { icon: 'cloud-offline-outline', message: 'Couldn’t check team history' },
  succeeded: { icon: 'sparkles-outline', message: 'First visit to this door' },
};

export function DoorHistory({ history }) {
  const { checkStatus, lastKnock, lead, leadOwnerName, isDoNotKnock, doNotKnockNote } = history;
  if (!lastKnock && !lead && !leadOwnerName && !isDoNotKnock) {
    return <Banner tone="neutral" {...BANNERS_BY_CHECK_STATUS[checkStatus]} />;
  }
  return (
    <>
      {isDoNotKnock && <DoNotKnockWarning note={doNotKnockNote} />}
      {lastKnock && <LastVisitBanner knock={lastKnock} />}
      <ExistingLeadBanner lead={lead} ownerName={leadOwnerName} />
    </>
  );
}

function DoNotKnockWarning({ note }) {
  const { playError } = useHaptics();
  useEffect(() => {
    playError();
  }, [playError]);

  return (
    <Banner
      tone="danger"
      icon="hand-left"
      title="Do not knock."
      message={note || 'This door is on your team’s list.'}
    />
  );
}

function LastVisitBanner({ knock }) {
  const isOwnKnock = useSelector((state) => selectMember(state).id === knock.repId);
  return (
    <Banner
      icon="time-outline"
      title={getInterest(knock.interest).label}
      message={joinDetails([formatInlineDayAndTime(knock.createdAt), !isOwnKnock && knock.repName])}
    />
  );
}

function ExistingLeadBanner({ lead, ownerName }) {
  const navigation = useNavigation();
  if (lead) {
    return (
      <Banner
        tone="primary"
        icon="person-outline"
        title={getLeadTitle(lead)}
        message={`is a lead in ${STAGE_LABELS[lead.stage]}`}
        onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id })}
      />
    );
  }
  return ownerName ? (
    <Banner tone="primary" icon="people-outline" title={ownerName} message="has a lead here" />
  ) : null;
}
