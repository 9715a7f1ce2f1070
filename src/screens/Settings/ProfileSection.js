import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Avatar } from '../../components/ui/Avatar';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { useDisclosure } from '../../hooks/useDisclosure';
import { describeWorkingHours } from '../../lib/workingHours';
import { selectMember } from '../../redux/sessionSlice';
import { PasswordSheet } from './PasswordSheet';
import { ProfileSheet } from './ProfileSheet';

export function ProfileSection() {
  const navigation = useNavigation();
  const member = useSelector(selectMember);
  const profileSheet = useDisclosure();
  const passwordSheet = useDisclosure();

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
          subtitle={describeWorkingHours(member)}
          onPress={() => navigation.navigate('WorkingHours')}
        />
      </ListGroup>
      {profileSheet.visible && <ProfileSheet member={member} onClose={profileSheet.close} />}
      {passwordSheet.visible && (
        <PasswordSheet hasPassword={member.hasPassword} onClose={passwordSheet.close} />
      )}
    </>
  );
}
