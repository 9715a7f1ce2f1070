import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { LogKnockButton } from '../../components/LogKnockButton';
import { StageChangeSheets } from '../../components/StageChangeSheets';
import { Screen } from '../../components/ui/Screen';
import { STAGE } from '../../constants/stages';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useStageChange } from '../../hooks/useStageChange';
import { countOpenDeals } from '../../lib/pipeline';
import { BoardView } from './BoardView';
import { LeadCardContext } from './LeadCard';
import { LeadSearch } from './LeadSearch';
import { PipelineHeader } from './PipelineHeader';
import { useBoardFilter } from './useBoardFilter';
import { useColumns } from './useColumns';

/** Holds the visible column and the search mode. `requestedStage` opens the board at a column. */
function useViewState(requestedStage) {
  const navigation = useNavigation();
  const [activeStage, setActiveStage] = useState(STAGE.KNOCKED);
  const [isSearching, setIsSearching] = useState(false);
  const toggleSearch = useCallback(() => setIsSearching((wasSearching) => !wasSearching), []);

  if (requestedStage && (requestedStage !== activeStage || isSearching)) {
    setActiveStage(requestedStage);
    setIsSearching(false);
  }

  useEffect(() => {
    if (requestedStage) navigation.setParams({ stage: undefined });
  }, [navigation, requestedStage]);

  return {
    activeStage,
    setActiveStage,
    isSearching,
    toggleSearch,
  };
}

export function PipelineScreen({ route }) {
  const { activeStage, setActiveStage, isSearching, toggleSearch } = useViewState(
    route.params?.stage,
  );
  const filter = useBoardFilter(route.params);
  const columnsQuery = useColumns(filter.teamFilter);
  const stageChange = useStageChange();
  const [activeDrag, setActiveDrag] = useState(null);
  const columns = columnsQuery.currentData;
  const isEmpty = columns?.every((column) => column.leadCount === 0);

  const startOfToday = dayjs(useCurrentTime()).startOf('day').valueOf();
  const isOwnerShown = filter.selectedOwnerId === null;
  const openStagePicker = stageChange.stageSheet.open;
  const cardContext = useMemo(
    () => ({ startOfToday, isOwnerShown, openStagePicker }),
    [isOwnerShown, openStagePicker, startOfToday],
  );

  return (
    <Screen
      header={
        <PipelineHeader
          filter={filter}
          openDealCount={countOpenDeals(columns ?? [])}
          isSearching={isSearching}
          onToggleSearch={toggleSearch}
        />
      }
      floatingAction={!isEmpty && !isSearching && !activeDrag && <LogKnockButton />}
    >
      <LeadCardContext value={cardContext}>
        {isSearching ? (
          <LeadSearch teamFilter={filter.teamFilter} onClose={toggleSearch} />
        ) : (
          <BoardView
            columnsQuery={columnsQuery}
            teamFilter={filter.teamFilter}
            isEmpty={isEmpty}
            activeStage={activeStage}
            onActiveStageChange={setActiveStage}
            activeDrag={activeDrag}
            onActiveDragChange={setActiveDrag}
            onMoveLead={stageChange.moveLead}
          />
        )}
      </LeadCardContext>
      <StageChangeSheets stageChange={stageChange} />
    </Screen>
  );
}
