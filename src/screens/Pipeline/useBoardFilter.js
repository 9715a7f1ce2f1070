import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectMemberById } from '../../redux/selectors';
import { selectIsManager, selectMember } from '../../redux/sessionSlice';

/**
 * Reads whose deals the board shows from the route's params. `teamFilter` is null for the member's
 * own deals, which are on the phone, and otherwise holds the API's query parameters.
 */
export function useBoardFilter({ scope, ownerId } = {}) {
  const navigation = useNavigation();
  const isManager = useSelector(selectIsManager);
  const memberId = useSelector((state) => selectMember(state)?.id);
  const requestedOwnerId = ownerId ?? (scope === 'team' ? null : memberId);
  const selectedOwnerId = isManager ? requestedOwnerId : memberId;
  const ownerName = useSelector((state) => selectMemberById(state, selectedOwnerId)?.displayName);

  const teamFilter = useMemo(
    () =>
      selectedOwnerId === memberId
        ? null
        : { scope: 'team', memberId: selectedOwnerId ?? undefined },
    [memberId, selectedOwnerId],
  );

  return useMemo(
    () => ({
      teamFilter,
      selectedOwnerId,
      canFilter: isManager,
      label: teamFilter ? (ownerName ?? 'Whole team') : 'My deals',
      selectOwner: (owner) => navigation.setParams({ scope: 'team', ownerId: owner?.id }),
    }),
    [isManager, navigation, ownerName, selectedOwnerId, teamFilter],
  );
}
