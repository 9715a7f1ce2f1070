import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { synchronize } from '../redux/sessionThunks';

/** The props of pull to refresh. Pass `refetch` for a query that is not live. */
export function useRefresh(refetch) {
  const dispatch = useDispatch();
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = useCallback(async () => {
    setRefreshing(true);
    try {
      await Promise.all([dispatch(synchronize()), refetch?.()]);
    } finally {
      setRefreshing(false);
    }
  }, [dispatch, refetch]);

  return { refreshing, onRefresh };
}
