import { AppText } from './AppText';

/** The line under a form control: its error, or else its hint. */
export function FieldMessage({ error, hint }) {
  if (error) {
    return (
      <AppText role="alert" aria-live="polite" variant="secondary" color="danger">
        {error}
      </AppText>
    );
  }
  return hint ? <AppText variant="secondary">{hint}</AppText> : null;
}
