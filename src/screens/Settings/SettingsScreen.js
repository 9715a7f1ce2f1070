import { OfflineBanner } from '../../components/OfflineBanner';
import { VerifyEmailBanner } from '../../components/VerifyEmailBanner';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { StackHeader } from '../../components/ui/StackHeader';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { NotificationSection } from './NotificationSection';
import { ProfileSection } from './ProfileSection';

export function SettingsScreen() {
  return (
    <ScrollScreen header={<StackHeader title="Settings" />}>
      <OfflineBanner />
      <VerifyEmailBanner isDismissible={false} />
      <ProfileSection />
      <AppearanceSection />
      <NotificationSection />
      <AccountSection />
    </ScrollScreen>
  );
}
