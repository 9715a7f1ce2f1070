import { screen } from '@testing-library/react-native';
import { buildMember } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { ImportExportScreen } from './ImportExportScreen';

function renderForRole(role) {
  return renderScreen(ImportExportScreen, { state: { member: buildMember({ role }) } });
}

it.each([
  ['manager', ['Leads'], 'leads.csv?scope=team'],
  ['manager', ['Only mine', 'Knocks'], 'knocks.csv?scope=own'],
  ['rep', ['Commission statement', '7 days'], 'commission.csv?scope=own&period=7d'],
])('shares an export when a %s presses %j', async (role, labels, expectedPath) => {
  const { user, services } = await renderForRole(role);

  for (const label of labels) {
    await user.press(screen.getByText(label));
  }

  expect(services.files.shareCsvDownload.mock.lastCall[0]).toMatchObject({
    url: `${services.apiUrl}/exports/${expectedPath}`,
    headers: { Authorization: 'Bearer session-token' },
  });
});

it('reports a failed download', async () => {
  const { user, services } = await renderForRole('rep');
  services.files.shareCsvDownload.mockRejectedValue(new Error('Unable to download a file'));

  await user.press(screen.getByText('Leads'));

  expect(screen.getByText(/Couldn’t export/)).toBeOnTheScreen();
});

it('hides the import and the team scope from a rep', async () => {
  await renderForRole('rep');

  expect(screen.queryByText(/Import|Whole team/)).toBeNull();
});
