import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useGetCalendarRecordQuery, useListCalendarRecordsQuery } from '../api/calendarApi';
import { selectAppointments, selectTasks } from '../redux/selectors';
import { selectMember } from '../redux/sessionSlice';
import { usePendingWrites } from './usePendingWrites';

const OWN_RECORD_SELECTORS = { appointments: selectAppointments, tasks: selectTasks };

/**
 * Returns a member's appointments or tasks, with queued writes applied. The phone holds all of the
 * signed-in member's records; a teammate's are fetched with `params`. The caller filters both.
 * @param {'appointments' | 'tasks'} collection
 */
export function useCalendarRecords(collection, memberId, params) {
  const isOwn = useSelector((state) => selectMember(state)?.id === memberId);
  const ownRecords = useSelector(OWN_RECORD_SELECTORS[collection]);
  const query = useListCalendarRecordsQuery({ collection, params }, { skip: isOwn });
  const fetchedRecords = usePendingWrites(collection, query.currentData?.items, {
    includeCreated: true,
  });

  if (isOwn) {
    return { records: ownRecords, isLoading: false };
  }
  return {
    records: fetchedRecords,
    isLoading: query.isLoading,
    error: query.currentData ? undefined : query.error,
    refetch: query.refetch,
  };
}

/** Returns the phone's copy of an appointment or task, or else the server's. */
export function useCalendarRecord(collection, id) {
  const ownRecord = useSelector((state) =>
    OWN_RECORD_SELECTORS[collection](state).find((record) => record.id === id),
  );
  const { currentData, error, refetch } = useGetCalendarRecordQuery(
    { collection, id },
    { skip: !id || Boolean(ownRecord) },
  );
  const fetchedRecords = useMemo(() => (currentData ? [currentData] : []), [currentData]);
  const [fetchedRecord] = usePendingWrites(collection, fetchedRecords);

  return { record: ownRecord ?? fetchedRecord, error, refetch };
}
