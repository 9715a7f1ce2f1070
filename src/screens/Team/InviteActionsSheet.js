import { useResendInviteMutation, useRevokeInviteMutation } from '../../api/teamApi';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';

export function InviteActionsSheet({ invite, onClose }) {
  const confirm = useConfirm();
  const runAction = useAction();
  const [resendInvite] = useResendInviteMutation();
  const [revokeInvite] = useRevokeInviteMutation();

  async function confirmRevocation() {
    const isConfirmed = await confirm({
      title: 'Revoke this invite?',
      message: `The link sent to ${invite.email} will stop working.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => revokeInvite(invite.id).unwrap(), 'Invite revoked');
  }

  const actions = [
    {
      label: 'Resend invite',
      description: 'Emails a new link that replaces the old one',
      icon: 'paper-plane',
      onPress: () => runAction(() => resendInvite(invite.id).unwrap(), 'Invite sent again'),
    },
    {
      label: 'Revoke invite',
      icon: 'close-circle',
      isDestructive: true,
      onPress: confirmRevocation,
    },
  ];

  return <ActionSheet visible title={invite.email} actions={actions} onClose={onClose} />;
}
