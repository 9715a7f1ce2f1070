import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { getInterest, isAnswered } from '../../constants/interests';
import { useConfirm } from '../../hooks/useConfirm';
import { getStreetLine } from '../../lib/address';
import { formatInlineDayAndTime } from '../../lib/formatDate';
import { joinDetails } from '../../lib/formatText';
import { getLeadTitle } from '../../lib/lead';
import { selectLeadById } from '../../redux/selectors';
import { useKnockUndo } from './useKnockUndo';

const REMOVAL_CONFIRMATION = {
  title: 'Remove this knock?',
  message: 'It will no longer count toward your totals.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

export function KnockActionsSheet({ knock, onClose }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const undoKnock = useKnockUndo();
  const lead = useSelector((state) => selectLeadById(state, knock.leadId));

  async function removeKnock() {
    if (await confirm(REMOVAL_CONFIRMATION)) {
      await undoKnock(knock.id);
    }
  }

  const actions = [
    lead && {
      label: 'Open lead',
      description: getLeadTitle(lead),
      icon: 'person',
      onPress: () => navigation.navigate('LeadDetail', { leadId: lead.id }),
    },
    {
      label: 'Knock again',
      icon: 'home',
      onPress: () => navigation.navigate('KnockCapture', { address: knock.address }),
    },
    !isAnswered(knock) && {
      label: 'Remove knock',
      icon: 'trash',
      isDestructive: true,
      onPress: removeKnock,
    },
  ];

  return (
    <ActionSheet
      visible
      title={getStreetLine(knock.address)}
      subtitle={joinDetails([
        getInterest(knock.interest).label,
        formatInlineDayAndTime(knock.createdAt),
        knock.note,
      ])}
      actions={actions}
      onClose={onClose}
    />
  );
}
