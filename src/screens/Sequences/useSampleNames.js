import { useSelector } from 'react-redux';
import { selectMember } from '../../redux/sessionSlice';

const SAMPLE_FIRST_NAME = 'Jordan';

/** The placeholder values used for previews and segment counts. */
export function useSampleNames() {
  const member = useSelector(selectMember);
  return { firstName: SAMPLE_FIRST_NAME, repName: member.displayName };
}
