import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useGetDoorHistoryQuery } from '../../api/doorsApi';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { findRecordsAtAddress, parseDoor } from '../../lib/doors';
import { selectIsOnline } from '../../redux/connectionSlice';

function useRecordsAtAddress(records, address) {
  return useMemo(() => findRecordsAtAddress(records, address), [records, address]);
}

function getCheckStatus({ isComplete, isOnline, teamHistory, error }) {
  if (!isComplete) return 'idle';
  if (!isOnline || error) return 'failed';
  return teamHistory ? 'succeeded' : 'pending';
}

function getLatestKnock(ownKnock, teamKnock) {
  if (!ownKnock || !teamKnock) return ownKnock ?? teamKnock;
  return Date.parse(teamKnock.createdAt) > Date.parse(ownKnock.createdAt) ? teamKnock : ownKnock;
}

/**
 * Combines the phone's records at `address` with the team's history from the server.
 * `checkStatus` describes that request: 'idle', 'pending', 'failed' or 'succeeded'.
 */
export function useDoorHistory(address, { knocks, leads, doNotKnockAddresses }) {
  const [ownKnock] = useRecordsAtAddress(knocks, address);
  const ownLeads = useRecordsAtAddress(leads, address);
  const [doNotKnockRecord] = useRecordsAtAddress(doNotKnockAddresses, address);

  const isOnline = useSelector(selectIsOnline);
  const isComplete = parseDoor(address).key !== '';
  const isSettled = useDebouncedValue(address) === address;
  const { currentData: teamHistory, error } = useGetDoorHistoryQuery(
    isOnline && isComplete && isSettled ? address : skipToken,
  );

  return {
    checkStatus: getCheckStatus({ isComplete, isOnline, teamHistory, error }),
    lastKnock: getLatestKnock(ownKnock, teamHistory?.lastKnock),
    ownLeads,
    lead: ownLeads[0] ?? teamHistory?.lead,
    leadOwnerName: teamHistory?.leadOwnerName,
    isDoNotKnock: Boolean(doNotKnockRecord || teamHistory?.doNotKnock),
    doNotKnockNote: doNotKnockRecord?.note,
  };
}
