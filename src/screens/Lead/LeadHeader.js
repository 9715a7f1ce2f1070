import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { MemberPickerSheet } from '../../components/MemberPickerSheet';
import { QueuedBadge } from '../../components/QueuedBadge';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { IconButton } from '../../components/ui/IconButton';
import { StackHeader } from '../../components/ui/StackHeader';
import { STAGE } from '../../constants/stages';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useExternalApps } from '../../hooks/useExternalApps';
import { getLeadTitle } from '../../lib/lead';
import { selectMembers } from '../../redux/selectors';
import { selectIsManager } from '../../redux/sessionSlice';
import { useLeadActions } from './useLeadActions';

function selectCanReassign(state, ownerId) {
  return (
    selectIsManager(state) &&
    selectMembers(state).some(({ id, active }) => active && id !== ownerId)
  );
}

export function LeadHeader({ lead, onChangeStage, onMarkLost }) {
  const navigation = useNavigation();
  const { openEmail } = useExternalApps();
  const { confirmDeletion, reassignLead } = useLeadActions(lead);
  const canReassign = useSelector((state) => selectCanReassign(state, lead.ownerId));
  const menu = useDisclosure();
  const ownerPicker = useDisclosure();

  const actions = [
    { label: 'Move to…', icon: 'swap-horizontal', tone: 'amber', onPress: onChangeStage },
    lead.email &&
      !lead.optedOutEmail && {
        label: 'Send email',
        icon: 'mail',
        tone: 'blue',
        onPress: () => openEmail(lead.email),
      },
    canReassign && { label: 'Reassign', icon: 'people', tone: 'teal', onPress: ownerPicker.open },
    lead.stage !== STAGE.LOST && {
      label: 'Mark lost',
      icon: 'flag',
      tone: 'danger',
      onPress: onMarkLost,
    },
    { label: 'Delete lead', icon: 'trash', isDestructive: true, onPress: confirmDeletion },
  ];

  return (
    <>
      <StackHeader>
        {lead.isPending && <QueuedBadge />}
        <IconButton
          icon="create-outline"
          label="Edit lead"
          onPress={() => navigation.navigate('LeadForm', { leadId: lead.id })}
        />
        <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => menu.open()} />
      </StackHeader>
      <ActionSheet
        visible={menu.visible}
        title={getLeadTitle(lead)}
        actions={actions}
        onClose={menu.close}
      />
      <MemberPickerSheet
        visible={ownerPicker.visible}
        title="Reassign to"
        subtitle="Appointments and tasks move with the deal."
        excludedMemberId={lead.ownerId}
        onSelect={reassignLead}
        onClose={ownerPicker.close}
      />
    </>
  );
}
