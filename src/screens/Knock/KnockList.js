import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { getInterest } from '../../constants/interests';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDisclosure } from '../../hooks/useDisclosure';
import { getStreetLine } from '../../lib/address';
import { groupKnocksByDay } from '../../lib/dailyActivity';
import { formatDay, formatTime } from '../../lib/formatDate';
import { formatCount } from '../../lib/formatNumber';
import { joinDetails } from '../../lib/formatText';
import { GroupedList } from './GroupedList';
import { KnockActionsSheet } from './KnockActionsSheet';

function buildDayGroup(knocks, now) {
  return {
    title: formatDay(knocks[0].createdAt, now),
    summary: formatCount(knocks.length, 'knock'),
    rows: knocks,
  };
}

export function KnockList({ knocks, ...listProps }) {
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const now = useCurrentTime();
  const days = useMemo(() => groupKnocksByDay(knocks), [knocks]);

  return (
    <>
      <GroupedList
        {...listProps}
        groups={days.map((dayKnocks) => buildDayGroup(dayKnocks, now))}
        renderRow={(knock) => <KnockRow knock={knock} onPress={() => sheet.open(knock)} />}
        emptyState={
          <EmptyState
            title="No knocks yet"
            message="Every door you log shows here, with or without signal."
            actionLabel="Log your first knock"
            onAction={() => navigation.navigate('KnockCapture')}
          />
        }
      />
      {sheet.visible && <KnockActionsSheet knock={sheet.value} onClose={sheet.close} />}
    </>
  );
}

function KnockRow({ knock, onPress }) {
  const { label, icon, tone } = getInterest(knock.interest);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={getStreetLine(knock.address)}
      subtitle={joinDetails([
        label,
        formatTime(knock.createdAt),
        knock.isPending && 'Queued',
        knock.note,
      ])}
      onPress={onPress}
    />
  );
}
