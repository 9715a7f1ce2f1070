import { createContext, useContext, useState } from 'react';
import { countOpenDeals } from '../../lib/pipeline';
import { useColumns } from './useColumns';

const BoardContext = createContext(null);

/** Holds the columns and the drag, so that a change renders only the components that read them. */
export function BoardProvider({ teamFilter, children }) {
  const columnsQuery = useColumns(teamFilter);
  const [activeDrag, setActiveDrag] = useState(null);
  const columns = columnsQuery.currentData;
  const board = {
    columnsQuery,
    isEmpty: columns?.every((column) => column.leadCount === 0),
    openDealCount: countOpenDeals(columns ?? []),
    activeDrag,
    setActiveDrag,
  };
  return <BoardContext value={board}>{children}</BoardContext>;
}

export function useBoard() {
  return useContext(BoardContext);
}
