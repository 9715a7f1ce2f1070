import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { freezeDate } from '../../../test/clock';
import { buildKnock, buildLead } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { getQueuedRequests } from '../../../test/testStore';
import { KnockLogScreen } from './KnockLogScreen';

const ADDRESS = '12 Oak St';

function renderLog(records) {
  return renderScreen(KnockLogScreen, { state: { isOnline: false, ...records } });
}

it('offers a first knock when the log is empty', async () => {
  const { user, getCurrentRoute } = await renderLog();

  await user.press(screen.getByRole('button', { name: 'Log your first knock' }));

  expect(getCurrentRoute().name).toBe('KnockCapture');
});

it('shows a skeleton until records are loaded', async () => {
  await renderLog({ areRecordsLoaded: false, isOnline: true });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('opens the lead of a knock', async () => {
  const lead = buildLead();
  const knock = buildKnock({ address: ADDRESS, interest: 'maybe', leadId: lead.id });
  const { user, getCurrentRoute } = await renderLog({ knocks: [knock], leads: [lead] });

  await user.press(screen.getByText(ADDRESS));
  await user.press(screen.getByText('Open lead'));

  expect(getCurrentRoute()).toMatchObject({ name: 'LeadDetail', params: { leadId: lead.id } });
});

it('removes a Not home knock after confirmation', async () => {
  const knock = buildKnock({ address: ADDRESS });
  const { user, store } = await renderLog({ knocks: [knock] });

  await user.press(screen.getByText(ADDRESS));
  await user.press(screen.getByText('Remove knock'));
  await user.press(screen.getByRole('button', { name: 'Remove' }));

  expect(getQueuedRequests(store)).toMatchObject([
    { method: 'DELETE', url: `/knocks/${knock.id}` },
  ]);
});

it('expands an earlier day on request', async () => {
  const earlierKnock = buildKnock({ address: ADDRESS, createdAt: '2020-01-05T18:05:00Z' });
  const { user } = await renderLog({ knocks: [buildKnock(), earlierKnock] });

  await user.press(screen.getByRole('button', { name: 'Jan 5, 2020, 1 knock', expanded: false }));

  expect(screen.getByText(ADDRESS)).toBeOnTheScreen();
});

describe('after midnight', () => {
  freezeDate('2027-01-08T20:00');

  it('renames the day on return to the foreground', async () => {
    await renderLog({ knocks: [buildKnock()] });
    jest.setSystemTime(new Date('2027-01-09T08:00'));

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
    );

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });
});

describe('Go back', () => {
  async function renderReturnVisits() {
    const view = await renderLog({
      knocks: [
        buildKnock({ address: ADDRESS, createdAt: '2027-01-05T18:05:00Z' }),
        buildKnock({ address: ADDRESS, createdAt: '2027-01-06T21:30:00Z' }),
        buildKnock({ address: '14 Oak St' }),
      ],
    });
    await view.user.press(screen.getByRole('tab', { name: 'Go back (2)' }));
    return view;
  }

  it('lists the number and the times of attempts', async () => {
    await renderReturnVisits();

    expect(screen.getByText(/^2 tries · 11:05 AM, 2:30 PM/)).toBeOnTheScreen();
  });

  it('starts a knock with the rest of the street as its route', async () => {
    const { user, getCurrentRoute } = await renderReturnVisits();

    await user.press(screen.getByText(ADDRESS));

    expect(getCurrentRoute()).toMatchObject({
      name: 'KnockCapture',
      params: { address: ADDRESS, returnRoute: [ADDRESS, '14 Oak St'] },
    });
  });
});
