import { AppText } from '../../components/ui/AppText';

export function SendingRulesNote() {
  return (
    <AppText variant="secondary" align="center">
      Steps go out from 8 AM to 8 PM in your team’s time zone. A reply stops them, and so does a
      signed or lost deal.
    </AppText>
  );
}
