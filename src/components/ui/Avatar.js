import { getInitials } from '../../lib/formatText';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

const MIN_LARGE_SIZE = 52;

/** Shows the initials of `name`, or a person icon when it has none. */
export function Avatar({ name, size = 38 }) {
  const initials = getInitials(name ?? '');

  return (
    <IconCircle icon="person" tone="blue" size={size}>
      {initials !== '' && (
        <AppText
          variant={size >= MIN_LARGE_SIZE ? 'heading' : 'control'}
          color="blue"
          allowFontScaling={false}
        >
          {initials}
        </AppText>
      )}
    </IconCircle>
  );
}
