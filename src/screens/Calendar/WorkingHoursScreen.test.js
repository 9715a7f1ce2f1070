import { screen } from '@testing-library/react-native';
import { buildSession } from '../../../test/factories';
import { NETWORK_FAILURE } from '../../../test/fakeApi';
import { pressButtons } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { WorkingHoursScreen } from './WorkingHoursScreen';

describe('WorkingHoursScreen', () => {
  it('saves the days and hours', async () => {
    const routes = { 'PATCH /me': buildSession() };
    const { api, services, user } = await renderScreen(WorkingHoursScreen, { routes });
    await pressButtons(user, 'Mon', 'Sun', /^End/);
    await services.dateTimePicker.chooseValue(new Date('2027-01-15T17:30'));

    await pressButtons(user, 'Save working hours');

    expect(api.getRequests('PATCH /me')[0].body).toEqual({
      workDays: [2, 3, 4, 5, 6, 7],
      workStart: '09:00',
      workEnd: '17:30',
    });
  });

  it('rejects an end before the start', async () => {
    const { services, user } = await renderScreen(WorkingHoursScreen);
    await pressButtons(user, /^Start/);
    await services.dateTimePicker.chooseValue(new Date('2027-01-15T21:00'));

    await pressButtons(user, 'Save working hours');

    expect(screen.getByText('Choose an end time after the start time.')).toBeOnTheScreen();
  });

  it('keeps the selection after a failed save', async () => {
    const routes = { 'PATCH /me': () => NETWORK_FAILURE };
    const { user } = await renderScreen(WorkingHoursScreen, { routes });
    await pressButtons(user, 'Sun');

    await pressButtons(user, 'Save working hours');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sun' })).toBeSelected();
  });
});
