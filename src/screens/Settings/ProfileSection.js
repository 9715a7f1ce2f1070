import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatRate, getCommissionRate } from '../../lib/commissionRate';
import { selectIsManager, selectMember, selectTeam } from '../../redux/sessionSlice';
import { PasswordSheet } from './PasswordSheet';
import { ProfileSheet } from './ProfileSheet';

export function ProfileSection() {
  const navigation = useNavigation();
  const member = useSelector(selectMember);
  const team = useSelector(selectTeam);
  const isManager = useSelector(selectIsManager);
  const profileSheet = useDisclosure();
  const passwordSheet = useDisclosure();
  const rateRouteName = member.commissionRate === null ? 'TeamSettings' : 'Team';

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<Avatar name={member.displayName} />}
          title={member.displayName}
          subtitle={member.email}
          accessibilityHint="Changes your name"
          onPress={() => profileSheet.open()}
        />
        <ListRow
          icon="lock-closed"
          tone="purple"
          title={member.hasPassword ? 'Change password' : 'Set a password'}
          onPress={() => passwordSheet.open()}
        />
        <ListRow
          icon="time"
          tone="teal"
          title="Working hours"
          subtitle="When callers can book you"
          onPress={() => navigation.navigate('WorkingHours')}
        />
        <ListRow
          icon="cash"
          tone="success"
          title="Commission rate"
          trailing={<Badge tone="success" label={formatRate(getCommissionRate(member, team))} />}
          hasChevron={isManager}
          onPress={isManager ? () => navigation.navigate(rateRouteName) : undefined}
        />
      </ListGroup>
      {profileSheet.visible && <ProfileSheet member={member} onClose={profileSheet.close} />}
      {passwordSheet.visible && (
        <PasswordSheet hasPassword={member.hasPassword} onClose={passwordSheet.close} />
      )}
    </>
  );
}
