import { useDispatch, useSelector } from 'react-redux';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { appearanceChanged, selectAppearance } from '../../redux/preferencesSlice';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceSection() {
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);

  return (
    <>
      <SectionHeader title="Appearance" />
      <SegmentedControl
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => dispatch(appearanceChanged(value))}
      />
    </>
  );
}
