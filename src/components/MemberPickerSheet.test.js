import { screen } from '@testing-library/react-native';
import { buildMember } from '../../test/factories';
import { renderScreen } from '../../test/renderScreen';
import { buildRep } from '../../test/teamFactories';
import { MemberPickerSheet } from './MemberPickerSheet';

async function renderPicker(members, props) {
  const onSelect = jest.fn();
  const { user } = await renderScreen(
    () => (
      <MemberPickerSheet visible title="Owner" onSelect={onSelect} onClose={jest.fn()} {...props} />
    ),
    { state: { members } },
  );
  return { user, onSelect };
}

describe('MemberPickerSheet', () => {
  it('lists neither inactive nor excluded members', async () => {
    const manager = buildMember();
    const members = [manager, buildRep(), buildRep({ displayName: 'Sam Lee', active: false })];

    await renderPicker(members, { excludedMemberId: manager.id });

    expect(screen.getByRole('radio')).toHaveTextContent(/Luis Ortega/);
  });

  it('selects null with the row for all members', async () => {
    const { user, onSelect } = await renderPicker([buildRep()], { allMembersLabel: 'Everyone' });

    await user.press(screen.getByRole('radio', { name: 'Everyone' }));

    expect(onSelect).toHaveBeenCalledWith(null);
  });

  it('searches a large team by name', async () => {
    const members = Array.from({ length: 9 }, (_, index) =>
      buildRep({ displayName: `Rep ${index}` }),
    );
    const { user } = await renderPicker(members);

    await user.type(screen.getByLabelText('Search by name'), 'rep 7');

    expect(screen.getByRole('radio')).toHaveTextContent(/Rep 7/);
  });
});
