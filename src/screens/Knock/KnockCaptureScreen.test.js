import { act, screen } from '@testing-library/react-native';
import { buildLead } from '../../../test/factories';
import { pressButtons } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { getQueuedRequests } from '../../../test/testStore';
import { yieldToEventLoop } from '../../lib/concurrency';
import { selectKnocks, selectLeads } from '../../redux/selectors';
import { KnockCaptureScreen } from './KnockCaptureScreen';

const ADDRESS = '1426 Larkspur Dr, Gilbert, AZ 85234';

async function renderCapture(params = { address: ADDRESS }, state) {
  const view = await renderScreen(KnockCaptureScreen, { params, state });
  const selectInterest = (name) => view.user.press(screen.getByRole('radio', { name }));
  async function saveKnock(interestLabel, buttonLabel = 'Save') {
    await selectInterest(interestLabel);
    await pressButtons(view.user, buttonLabel);
    await act(yieldToEventLoop);
  }
  const getQueuedBodies = () => getQueuedRequests(view.store).map((request) => request.body);
  return { ...view, selectInterest, saveKnock, getQueuedBodies };
}

describe('saving', () => {
  it('queues every field and closes', async () => {
    const { user, saveKnock, getQueuedBodies, getCurrentRoute } = await renderCapture();
    await user.paste(screen.getByLabelText('Homeowner’s name'), 'Elena Brooks');
    await user.paste(screen.getByLabelText('Phone'), '(480) 555-0142');
    await user.paste(screen.getByLabelText('Email'), 'Elena@example.com');
    await user.paste(screen.getByLabelText('Note'), 'South roof');

    await saveKnock('Maybe');

    expect(getQueuedBodies()).toMatchObject([
      {
        address: ADDRESS,
        interest: 'maybe',
        name: 'Elena Brooks',
        phone: '+14805550142',
        email: 'elena@example.com',
        smsConsent: true,
        note: 'South roof',
      },
    ]);
    expect(getCurrentRoute().name).toBe('Previous');
  });

  it('requires an address and a result', async () => {
    const { user, getQueuedBodies } = await renderCapture({});

    await pressButtons(user, 'Save');

    expect(screen.getByText('Enter the address.')).toBeOnTheScreen();
    expect(screen.getByText('Choose what happened at the door.')).toBeOnTheScreen();
    expect(getQueuedBodies()).toEqual([]);
  });

  it.each([
    ['Phone', '555-01', /with its area code/],
    ['Email', 'elena@', /Enter an email/],
  ])('keeps an invalid %s and shows its error', async (label, text, expectedError) => {
    const { user, saveKnock } = await renderCapture();
    await user.paste(screen.getByLabelText(label), text);

    await saveKnock('Maybe');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  it('keeps the address and shows the error after a storage failure', async () => {
    const { services, saveKnock } = await renderCapture();
    services.keyValueStorage.failWrites();

    await saveKnock('Not home', 'Save & next door');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn.t save/);
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('1426 Larkspur Dr');
  });

  it('opens the appointment form for the lead of an Interested knock', async () => {
    const { saveKnock, getQueuedBodies, getCurrentRoute } = await renderCapture();

    await saveKnock('Interested', 'Book appointment');

    const [{ leadId }] = getQueuedBodies();
    expect(getCurrentRoute()).toMatchObject({ name: 'AppointmentForm', params: { leadId } });
  });

  it('fills the empty fields of the lead at the address instead of adding a lead', async () => {
    const lead = buildLead({ address: '1426 Larkspur Drive', phone: null });
    const { user, store, saveKnock } = await renderCapture({ address: ADDRESS }, { leads: [lead] });
    await user.paste(screen.getByLabelText('Homeowner’s name'), 'Elena Brooks');
    await user.paste(screen.getByLabelText('Phone'), '480 555 0117');

    await saveKnock('Maybe');

    expect(selectLeads(store.getState())).toMatchObject([
      { id: lead.id, name: lead.name, phone: '+14805550117' },
    ]);
  });

  it('turns "OK to text" off for Not interested', async () => {
    const { selectInterest } = await renderCapture();

    await selectInterest('Not interested');

    expect(screen.getByRole('switch', { name: 'OK to text' })).not.toBeChecked();
  });
});

describe('moving along a street', () => {
  it('logs each Not home door with two taps', async () => {
    const { saveKnock, getQueuedBodies } = await renderCapture();

    await saveKnock('Not home', 'Save & next door');
    await saveKnock('Not home', 'Save & next door');

    expect(getQueuedBodies()).toMatchObject([
      { address: ADDRESS },
      { address: '1428 Larkspur Dr, Gilbert, AZ 85234' },
    ]);
  });

  it.each(['Saved 1426', '#2'])('shows "%s" in the header after a save', async (expectedText) => {
    const { saveKnock } = await renderCapture();

    await saveKnock('Not home', 'Save & next door');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('clears the details of the previous door', async () => {
    const { user, saveKnock } = await renderCapture();
    await user.paste(screen.getByLabelText('Homeowner’s name'), 'Elena Brooks');

    await saveKnock('Maybe', 'Save & next door');

    expect(screen.getByLabelText('Homeowner’s name')).toHaveDisplayValue('');
    expect(screen.getByRole('radio', { name: 'Maybe' })).not.toBeChecked();
  });

  it('keeps the next door open under the appointment form', async () => {
    const { saveKnock, getCurrentRoute } = await renderCapture();
    await saveKnock('Not home', 'Save & next door');

    await saveKnock('Interested', 'Book appointment');

    expect(getCurrentRoute().name).toBe('AppointmentForm');
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('1430 Larkspur Dr');
  });

  it('switches to a neighbouring door', async () => {
    const { saveKnock, user } = await renderCapture();
    await saveKnock('Not home', 'Save & next door');

    await pressButtons(user, 'Use 1430 Larkspur Dr');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('1430 Larkspur Dr');
  });

  it('undoes a Not home knock and returns to its door', async () => {
    const { store, saveKnock, user } = await renderCapture();
    await saveKnock('Not home', 'Save & next door');

    await pressButtons(user, 'Undo');

    expect(selectKnocks(store.getState())).toEqual([]);
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('1426 Larkspur Dr');
  });

  it('stays at an edited next door after an undo', async () => {
    const { saveKnock, user } = await renderCapture();
    await saveKnock('Not home', 'Save & next door');
    await user.paste(screen.getByLabelText('Note'), 'South roof');

    await pressButtons(user, 'Undo');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('1428 Larkspur Dr');
  });

  it('undoes a Not home knock after the screen closed', async () => {
    const { store, saveKnock, user } = await renderCapture();
    await saveKnock('Not home');

    await pressButtons(user, 'Undo');

    expect(selectKnocks(store.getState())).toEqual([]);
  });

  it('offers no undo for an answered door', async () => {
    const { saveKnock } = await renderCapture();

    await saveKnock('Maybe', 'Save & next door');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('follows a return route to its last door', async () => {
    const returnRoute = [ADDRESS, '1440 Larkspur Dr'];
    const { saveKnock } = await renderCapture({ address: ADDRESS, returnRoute });

    await saveKnock('Not home', 'Save & next door');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('1440 Larkspur Dr');
    expect(screen.queryByRole('button', { name: 'Save & next door' })).toBeNull();
  });
});

describe('closing', () => {
  it('requests confirmation before discarding typed text', async () => {
    const { user } = await renderCapture();
    await user.paste(screen.getByLabelText('Note'), 'South roof');

    await pressButtons(user, 'Close');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('closes without confirmation after a suggestion replaces the typed address', async () => {
    const { user, getCurrentRoute } = await renderCapture();
    await user.paste(screen.getByLabelText('Address'), '20 Oak St');

    await pressButtons(user, 'Use 22 Oak St', 'Close');

    expect(getCurrentRoute().name).toBe('Previous');
  });

  it('closes without confirmation when only a suggested address is shown', async () => {
    const { saveKnock, user, getCurrentRoute } = await renderCapture();
    await saveKnock('Not home', 'Save & next door');

    await pressButtons(user, 'Close');

    expect(getCurrentRoute().name).toBe('Previous');
  });
});
