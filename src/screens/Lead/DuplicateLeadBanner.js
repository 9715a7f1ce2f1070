import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/ui/Banner';
import { findRecordsAtAddress } from '../../lib/doors';
import { getLeadTitle } from '../../lib/lead';
import { parsePhone } from '../../lib/phone';
import { selectLeads } from '../../redux/selectors';

/** Warns that the form matches one of the member's leads. Only the server decides a merge. */
export function DuplicateLeadBanner({ control }) {
  const leads = useSelector(selectLeads);
  const [address, phoneText] = useWatch({ control, name: ['address', 'phone'] });
  const phone = parsePhone(phoneText);
  const [addressMatch] = findRecordsAtAddress(leads, address);
  const duplicate = addressMatch ?? (phone && leads.find((lead) => lead.phone === phone));
  if (!duplicate) return null;

  return (
    <Banner
      icon="git-merge"
      title={`${getLeadTitle(duplicate)} has the same ${addressMatch ? 'address' : 'phone'}.`}
      message="Saving adds these details to that lead."
    />
  );
}
