import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { MemberPickerSheet } from '../../components/MemberPickerSheet';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { ROLE } from '../../constants/roles';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatRate } from '../../lib/commissionRate';
import { getFirstName } from '../../lib/formatText';
import { hasManager, listActiveMembers } from '../../lib/members';
import { selectMembers } from '../../redux/selectors';
import { selectMember } from '../../redux/sessionSlice';
import { MemberRateSheet } from './MemberRateSheet';
import { useMemberActions } from './useMemberActions';

/** The menu of one member, and the sheets that it opens. */
export function MemberActions({ member, isMenuVisible, onCloseMenu }) {
  const navigation = useNavigation();
  const isOwnMember = useSelector(selectMember).id === member.id;
  const teammates = listActiveMembers(useSelector(selectMembers), member.id);
  const { confirmRoleChange, confirmReassignment, confirmRemoval } = useMemberActions(member);
  const rateSheet = useDisclosure();
  const ownerPicker = useDisclosure();
  const otherRole = member.role === ROLE.MANAGER ? ROLE.REP : ROLE.MANAGER;

  function openPipeline() {
    navigation.popTo('Tabs', { screen: 'Pipeline', params: { scope: 'team', ownerId: member.id } });
  }

  const actions = [
    { label: 'View deals', icon: 'albums', tone: 'blue', onPress: openPipeline },
    {
      label: 'Commission rate',
      description:
        member.commissionRate === null ? 'Team default' : formatRate(member.commissionRate),
      icon: 'cash',
      tone: 'success',
      onPress: rateSheet.open,
    },
    hasManager(teammates) && {
      label: `Make ${otherRole}`,
      icon: 'shield-checkmark',
      tone: 'amber',
      onPress: () => confirmRoleChange(otherRole),
    },
    teammates.length > 0 && {
      label: 'Reassign all deals',
      icon: 'swap-horizontal',
      tone: 'purple',
      onPress: () => ownerPicker.open({ onSelect: confirmReassignment }),
    },
    !isOwnMember && {
      label: 'Remove from team',
      icon: 'person-remove',
      isDestructive: true,
      onPress: () => ownerPicker.open({ onSelect: confirmRemoval }),
    },
  ];

  return (
    <>
      <ActionSheet
        visible={isMenuVisible}
        title={member.displayName}
        subtitle={member.email}
        actions={actions}
        onClose={onCloseMenu}
      />
      <MemberPickerSheet
        visible={ownerPicker.visible}
        title={`Who takes ${getFirstName(member.displayName)}’s deals?`}
        excludedMemberId={member.id}
        onSelect={ownerPicker.value?.onSelect}
        onClose={ownerPicker.close}
      />
      {rateSheet.visible && <MemberRateSheet member={member} onClose={rateSheet.close} />}
    </>
  );
}
