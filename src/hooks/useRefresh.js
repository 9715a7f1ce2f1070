import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { synchronizeRecords } from '../redux/sessionThunks';

/** The props of pull to refresh. Pass `refetch` for a query that is not live. */
export function useRefresh(refetch) {
  const dispatch = useDispatch();
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = useCallback(async () => {
    setRefreshing(true);
    try {
      await Promise.all([dispatch(synchronizeRecords()), refetch?.()]);
    } finally {
      setRefreshing(false);
    }
  }, [dispatch, refetch]);

  return { refreshing, onRefresh };
}
