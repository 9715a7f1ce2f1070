import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { MemberPickerSheet } from '../../components/MemberPickerSheet';
import { IconButton } from '../../components/ui/IconButton';
import { TabHeader } from '../../components/ui/TabHeader';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatNumber } from '../../lib/formatNumber';
import { joinDetails } from '../../lib/formatText';
import { selectIsOnline } from '../../redux/connectionSlice';
import { selectSyncStatus } from '../../redux/syncStatusSelectors';

function selectSyncWarning(state) {
  if (!selectIsOnline(state)) return 'offline';
  return selectSyncStatus(state) === 'delayed' ? 'not synced' : null;
}

/** `filter` is the result of useBoardFilter. */
export const PipelineHeader = memo(function PipelineHeader({
  filter,
  openDealCount,
  isSearching,
  onToggleSearch,
}) {
  const navigation = useNavigation();
  const syncWarning = useSelector(selectSyncWarning);
  const isNarrowScreen = useIsNarrowScreen();
  const filterSheet = useDisclosure();
  // On a small phone, a teammate's name or "Whole team" leaves no width for the count.
  const isCountShown = openDealCount > 0 && !(isNarrowScreen && filter.teamFilter);
  const countLabel = isCountShown && `${formatNumber(openDealCount)} open`;

  return (
    <>
      <TabHeader title="Pipeline" subtitle={joinDetails([filter.label, syncWarning ?? countLabel])}>
        <IconButton
          icon={isSearching ? 'close' : 'search'}
          label={isSearching ? 'Close search' : 'Search deals'}
          onPress={onToggleSearch}
        />
        {filter.canFilter && (
          <IconButton
            icon="options-outline"
            label="Filter deals"
            variant={filter.teamFilter ? 'tinted' : 'surface'}
            onPress={() => filterSheet.open()}
          />
        )}
        <IconButton
          icon="person-add-outline"
          label="Add lead"
          onPress={() => navigation.navigate('LeadForm')}
        />
      </TabHeader>
      <MemberPickerSheet
        visible={filterSheet.visible}
        title="Show deals for"
        allMembersLabel="Whole team"
        selectedMemberId={filter.selectedOwnerId}
        onSelect={filter.selectOwner}
        onClose={filterSheet.close}
      />
    </>
  );
});
