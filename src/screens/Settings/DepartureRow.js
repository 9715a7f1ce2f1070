import { useSelector } from 'react-redux';
import { MemberPickerSheet } from '../../components/MemberPickerSheet';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { ListRow } from '../../components/ui/ListRow';
import { useDisclosure } from '../../hooks/useDisclosure';
import { hasManager, listActiveMembers } from '../../lib/members';
import { selectAreRecordsLoaded, selectMembers } from '../../redux/selectors';
import { selectMember } from '../../redux/sessionSlice';
import { useDeparture } from './useDeparture';

/** A row that ends the membership. The last manager first decides what happens to the team. */
export function DepartureRow({ icon, title, deletesAccount = false, triggerMutation }) {
  const member = useSelector(selectMember);
  const isRosterLoaded = useSelector(selectAreRecordsLoaded);
  const teammates = listActiveMembers(useSelector(selectMembers), member.id);
  const confirmDeparture = useDeparture(triggerMutation, deletesAccount);
  const lastManagerSheet = useDisclosure();
  const successorPicker = useDisclosure();

  function startDeparture() {
    if (teammates.length > 0 && !hasManager(teammates)) {
      lastManagerSheet.open();
    } else {
      confirmDeparture({ deletesTeam: teammates.length === 0 });
    }
  }

  const lastManagerActions = [
    {
      label: 'Choose a new manager',
      description: 'The team carries on without you',
      icon: 'shield-checkmark',
      onPress: successorPicker.open,
    },
    {
      label: 'Delete the team',
      description: 'Everyone loses access and all leads are deleted',
      icon: 'trash',
      isDestructive: true,
      onPress: () => confirmDeparture({ deletesTeam: true }),
    },
  ];

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        isDestructive
        hasChevron={false}
        disabled={!isRosterLoaded}
        onPress={startDeparture}
      />
      <ActionSheet
        visible={lastManagerSheet.visible}
        title="You’re the only manager"
        subtitle="What should happen to the team?"
        actions={lastManagerActions}
        onClose={lastManagerSheet.close}
      />
      <MemberPickerSheet
        visible={successorPicker.visible}
        title="Who takes over as manager?"
        excludedMemberId={member.id}
        onSelect={(successor) => confirmDeparture({ successor })}
        onClose={successorPicker.close}
      />
    </>
  );
}
