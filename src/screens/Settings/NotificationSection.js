import { useDispatch, useSelector } from 'react-redux';
import { useUpdateProfileMutation } from '../../api/accountApi';
import { PushPermissionBanner } from '../../components/PushPermissionBanner';
import { ListGroup } from '../../components/ui/ListGroup';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { getNotificationIconProps } from '../../constants/notificationIcons';
import { useAction } from '../../hooks/useAction';
import { selectMember, sessionUpdated } from '../../redux/sessionSlice';

const NOTIFICATION_TOGGLES = [
  { kind: 'new_lead', title: 'New leads', subtitle: 'From the call agent' },
  { kind: 'appointment', title: 'Appointments', subtitle: 'Booked for you' },
  { kind: 'reply', title: 'Replies', subtitle: 'From homeowners' },
  { kind: 'reassignment', title: 'Reassigned deals', subtitle: 'A deal changes hands' },
  { kind: 'teammate_activity', title: 'Teammates', subtitle: 'At one of your doors' },
];

export function NotificationSection() {
  const dispatch = useDispatch();
  const runAction = useAction();
  const member = useSelector(selectMember);
  const [updateProfile, { isLoading: isSaving, originalArgs }] = useUpdateProfileMutation();
  // The switch shows the requested value while it is saved, and reverts if the request fails.
  const mutedKinds = (isSaving ? originalArgs : member).mutedNotificationKinds;

  function setKindEnabled(kind, isEnabled) {
    const otherKinds = mutedKinds.filter((mutedKind) => mutedKind !== kind);
    const mutedNotificationKinds = isEnabled ? otherKinds : [...otherKinds, kind];
    runAction(async () =>
      dispatch(sessionUpdated(await updateProfile({ mutedNotificationKinds }).unwrap())),
    );
  }

  return (
    <>
      <SectionHeader title="Notifications" />
      <PushPermissionBanner />
      <ListGroup>
        {NOTIFICATION_TOGGLES.map(({ kind, ...textProps }) => (
          <SwitchRow
            key={kind}
            value={!mutedKinds.includes(kind)}
            onValueChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
            {...textProps}
            {...getNotificationIconProps(kind)}
          />
        ))}
      </ListGroup>
    </>
  );
}
