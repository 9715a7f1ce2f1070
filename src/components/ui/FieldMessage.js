import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

/** The line under a form control: its error, or else its hint. */
export function FieldMessage({ error, hint }) {
  useAnnouncement(error);

  if (error) {
    return (
      <AppText role="alert" variant="secondary" color="danger">
        {error}
      </AppText>
    );
  }
  return hint ? <AppText variant="secondary">{hint}</AppText> : null;
}
