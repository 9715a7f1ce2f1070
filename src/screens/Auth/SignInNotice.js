import { useSelector } from 'react-redux';
import { Banner } from '../../components/ui/Banner';
import { formatCount } from '../../lib/formatNumber';
import { selectIsSessionExpired, selectUnsentWriteCount } from '../../redux/sessionSlice';

export function SignInNotice() {
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const unsentWriteCount = useSelector(selectUnsentWriteCount);

  if (unsentWriteCount > 0) {
    return (
      <Banner
        icon="cloud-upload-outline"
        title={`${formatCount(unsentWriteCount, 'change is', 'changes are')} saved on this phone.`}
        message="Sign in to the same account to sync."
      />
    );
  }
  if (!isSessionExpired) return null;
  return (
    <Banner icon="time-outline" title="You were signed out." message="Sign in to keep going." />
  );
}
