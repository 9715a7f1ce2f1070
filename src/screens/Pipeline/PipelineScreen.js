import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LogKnockButton } from '../../components/LogKnockButton';
import { StageChangeSheets } from '../../components/StageChangeSheets';
import { Screen } from '../../components/ui/Screen';
import { STAGE } from '../../constants/stages';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useStageChange } from '../../hooks/useStageChange';
import { BoardProvider, useBoard } from './BoardProvider';
import { BoardView } from './BoardView';
import { LeadCardContext } from './LeadCard';
import { LeadSearch } from './LeadSearch';
import { PipelineHeader } from './PipelineHeader';
import { useBoardFilter } from './useBoardFilter';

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
  const stageChange = useStageChange();

  const startOfToday = dayjs(useCurrentTime()).startOf('day').valueOf();
  const isOwnerShown = filter.selectedOwnerId === null;
  const openStagePicker = stageChange.stageSheet.open;
  const cardContext = useMemo(
    () => ({ startOfToday, isOwnerShown, openStagePicker }),
    [isOwnerShown, openStagePicker, startOfToday],
  );

  return (
    <BoardProvider teamFilter={filter.teamFilter}>
      <Screen
        header={
          <BoardHeader filter={filter} isSearching={isSearching} onToggleSearch={toggleSearch} />
        }
        floatingAction={!isSearching && <BoardFloatingAction />}
      >
        <LeadCardContext value={cardContext}>
          {isSearching ? (
            <LeadSearch teamFilter={filter.teamFilter} onClose={toggleSearch} />
          ) : (
            <BoardView
              teamFilter={filter.teamFilter}
              activeStage={activeStage}
              onActiveStageChange={setActiveStage}
              onMoveLead={stageChange.moveLead}
            />
          )}
        </LeadCardContext>
        <StageChangeSheets stageChange={stageChange} />
      </Screen>
    </BoardProvider>
  );
}

/** Passes only the count to the memoized header, which most moves leave unchanged. */
function BoardHeader(headerProps) {
  const { openDealCount } = useBoard();
  return <PipelineHeader openDealCount={openDealCount} {...headerProps} />;
}

/** The button stays mounted during a drag, so that a drop does not wait for it to mount. */
function BoardFloatingAction() {
  const { isEmpty, activeDrag } = useBoard();
  if (isEmpty) return null;

  return (
    <View style={activeDrag && styles.hidden}>
      <LogKnockButton />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
