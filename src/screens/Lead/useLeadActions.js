import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useReassignLeadMutation } from '../../api/leadsApi';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useToast } from '../../hooks/useToast';
import { getLeadTitle } from '../../lib/lead';
import { deleteLead } from '../../redux/writes';

export function useLeadActions(lead) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const runAction = useAction();
  const showToast = useToast();
  const [sendReassignment] = useReassignLeadMutation();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete ${getLeadTitle(lead)}?`,
      message: 'Their appointments, tasks and messages are deleted too. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(() => dispatch(deleteLead(lead.id)), 'Lead deleted'))) {
      navigation.goBack();
    }
  }

  function reassignLead(member) {
    showToast({ message: 'Reassigning…', tone: 'neutral' });
    return runAction(
      () => sendReassignment({ leadId: lead.id, toMemberId: member.id }).unwrap(),
      `Reassigned to ${member.displayName}`,
    );
  }

  return { confirmDeletion, reassignLead };
}
