import {
  useReassignMemberLeadsMutation,
  useRemoveMemberMutation,
  useUpdateMemberMutation,
} from '../../api/teamApi';
import { ROLE } from '../../constants/roles';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useToast } from '../../hooks/useToast';
import { formatCount } from '../../lib/formatNumber';
import { describeRemoval } from '../../lib/members';

const ROLE_DESCRIPTIONS = {
  [ROLE.MANAGER]: 'Managers see every lead and figure, and can change rates and remove members.',
  [ROLE.REP]: 'Reps see only their own leads and figures.',
};

/** Each returned function asks for confirmation and reports its outcome in a toast. */
export function useMemberActions(member) {
  const { id, displayName } = member;
  const confirm = useConfirm();
  const runAction = useAction();
  const showToast = useToast();
  const [updateMember] = useUpdateMemberMutation();
  const [reassignMemberLeads] = useReassignMemberLeadsMutation();
  const [removeMember] = useRemoveMemberMutation();

  async function confirmRoleChange(role) {
    const isConfirmed = await confirm({
      title: `Make ${displayName} a ${role}?`,
      message: ROLE_DESCRIPTIONS[role],
      confirmLabel: 'Change role',
    });
    if (!isConfirmed) return;
    await runAction(() => updateMember({ id, role }).unwrap(), `${displayName} is now a ${role}`);
  }

  async function confirmReassignment(newOwner) {
    const isConfirmed = await confirm({
      title: `Give all deals to ${newOwner.displayName}?`,
      message: `Their tasks and appointments move too. ${displayName} keeps the commission on deals already signed.`,
      confirmLabel: 'Reassign',
    });
    if (!isConfirmed) return;
    await runAction(async () => {
      const { leadCount } = await reassignMemberLeads({ id, toMemberId: newOwner.id }).unwrap();
      showToast({ message: `${formatCount(leadCount, 'deal')} moved to ${newOwner.displayName}` });
    });
  }

  async function confirmRemoval(newOwner) {
    const isConfirmed = await confirm({
      title: `Remove ${displayName}?`,
      message: describeRemoval(member, newOwner, Date.now()),
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(
      () => removeMember({ id, toMemberId: newOwner.id }).unwrap(),
      `${displayName} was removed`,
    );
  }

  return { confirmRoleChange, confirmReassignment, confirmRemoval };
}
