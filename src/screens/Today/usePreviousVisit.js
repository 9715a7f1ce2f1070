import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectLastVisitAt, visitRecorded } from '../../redux/preferencesSlice';

// A phone that is locked between two doors is still in the same visit.
const VISIT_TIMEOUT_MINUTES = 30;

/** Records `now` as part of the current visit, and returns when the previous one ended. */
export function usePreviousVisit(now) {
  const dispatch = useDispatch();
  const lastActiveAt = useSelector(selectLastVisitAt) ?? dayjs(now).startOf('day').toISOString();
  const [previousVisitAt, setPreviousVisitAt] = useState(lastActiveAt);

  const hasVisitEnded = dayjs(now).diff(lastActiveAt, 'minute') >= VISIT_TIMEOUT_MINUTES;
  if (hasVisitEnded && previousVisitAt !== lastActiveAt) {
    setPreviousVisitAt(lastActiveAt);
  }

  useEffect(() => {
    dispatch(visitRecorded(dayjs(now).toISOString()));
  }, [dispatch, now]);

  return previousVisitAt;
}
