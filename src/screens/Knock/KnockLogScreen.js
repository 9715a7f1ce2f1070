import { useDeferredValue, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { SyncStatusBanner } from '../../components/SyncStatusBanner';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StackHeader } from '../../components/ui/StackHeader';
import { formatNumber } from '../../lib/formatNumber';
import { listReturnStreets } from '../../lib/returnVisits';
import {
  selectAreRecordsLoaded,
  selectDoNotKnockAddresses,
  selectKnocks,
} from '../../redux/selectors';
import { KnockList } from './KnockList';
import { ReturnVisitList } from './ReturnVisitList';

export function KnockLogScreen() {
  const [tab, setTab] = useState('log');
  const isLoading = !useSelector(selectAreRecordsLoaded);
  const knocks = useSelector(selectKnocks);
  const doNotKnockAddresses = useSelector(selectDoNotKnockAddresses);
  // Grouping parses thousands of addresses, so the first render shows the log without it.
  const deferredKnocks = useDeferredValue(knocks, null);
  const streets = useMemo(
    () => listReturnStreets(deferredKnocks ?? [], doNotKnockAddresses),
    [deferredKnocks, doNotKnockAddresses],
  );
  const visitCount = streets.reduce((total, street) => total + street.visits.length, 0);

  const tabs = [
    { value: 'log', label: 'All knocks' },
    {
      value: 'returnVisits',
      label: deferredKnocks ? `Go back (${formatNumber(visitCount)})` : 'Go back',
    },
  ];
  const header = (
    <>
      <SyncStatusBanner />
      <SegmentedControl options={tabs} value={tab} onChange={setTab} />
    </>
  );

  return (
    <Screen header={<StackHeader title="Knock log" subtitle="Last 30 days" />}>
      {tab === 'log' ? (
        <KnockList knocks={knocks} header={header} isLoading={isLoading} />
      ) : (
        <ReturnVisitList streets={streets} header={header} isLoading={isLoading} />
      )}
    </Screen>
  );
}
