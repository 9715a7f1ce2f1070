import { act, screen, waitFor } from '@testing-library/react-native';
import { buildLead, buildNotification, buildPage } from '../../../test/factories';
import { NETWORK_FAILURE } from '../../../test/fakeApi';
import { buildMessage } from '../../../test/messagingFactories';
import { renderScreen } from '../../../test/renderScreen';
import { failFirstQueuedWrite, getQueuedRequests } from '../../../test/testStore';
import { createLeadNote, deleteLead } from '../../redux/writes';
import { ConversationScreen } from './ConversationScreen';

const SEND_ROUTE = 'POST /leads/:id/messages';

function renderConversation({
  messages = [],
  notifications = [],
  lead = buildLead(),
  sendResponse = buildMessage(),
}) {
  return renderScreen(ConversationScreen, {
    params: { leadId: lead.id },
    state: { leads: [lead], notifications },
    routes: { 'GET /leads/:id/messages': buildPage(messages), [SEND_ROUTE]: sendResponse },
  });
}

async function sendText(user, text) {
  await user.paste(screen.getByLabelText('Text message'), text);
  await user.press(screen.getByRole('button', { name: 'Send' }));
}

describe('ConversationScreen', () => {
  it.each([
    [{}, '2:05 PM · Delivered'],
    [{ status: 'queued' }, '2:05 PM · Sending…'],
    [{ status: 'failed', failureReason: 'rejected' }, '2:05 PM · Not delivered'],
    [
      { channel: 'email', origin: 'sequence', status: 'sent' },
      'Email · Automatic · 2:05 PM · Sent',
    ],
    [{ direction: 'in', origin: 'homeowner' }, '2:05 PM'],
  ])('captions a message with %o', async (overrides, expectedCaption) => {
    await renderConversation({ messages: [buildMessage(overrides)] });

    expect(await screen.findByText(expectedCaption)).toBeOnTheScreen();
  });

  it('shows the empty state', async () => {
    await renderConversation({});

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  it('reports that the lead was deleted', async () => {
    const lead = buildLead();
    const { store } = await renderConversation({ lead });

    await act(() => store.dispatch(deleteLead(lead.id)));

    expect(screen.getByText('This lead was deleted.')).toBeOnTheScreen();
  });

  it('marks only the reply notifications of this lead as read', async () => {
    const lead = buildLead();
    const reply = buildNotification({ kind: 'reply', leadId: lead.id });
    const notifications = [reply, buildNotification({ kind: 'reply', leadId: 'other-lead' })];

    const { store } = await renderConversation({ lead, notifications });

    await screen.findByText('No messages yet');
    expect(getQueuedRequests(store)).toMatchObject([{ body: { ids: [reply.id] } }]);
  });

  it.each(['failed', 'rejected'])(
    'does not repeat a %s write of the read state',
    async (status) => {
      const lead = buildLead();
      const notifications = [buildNotification({ kind: 'reply', leadId: lead.id })];
      const { store } = await renderConversation({ lead, notifications });
      await screen.findByText('No messages yet');

      await act(async () => failFirstQueuedWrite(store, status, 'Something went wrong.'));
      // Writes are stored in order, so a repeated one would precede this note.
      await act(() => store.dispatch(createLeadNote(lead.id, 'Back at 5')));

      expect(getQueuedRequests(store)).toMatchObject([{ url: `/leads/${lead.id}/notes` }]);
    },
  );

  it('sends the draft and clears it', async () => {
    const { api, user } = await renderConversation({});

    await sendText(user, ' See you at 5 ');

    await waitFor(() => expect(screen.getByLabelText('Text message')).toHaveDisplayValue(''));
    expect(api.getRequests(SEND_ROUTE)[0].body.body).toBe('See you at 5');
  });

  it('keeps an unsent text in the composer and out of the outbox', async () => {
    const { store, user } = await renderConversation({ sendResponse: NETWORK_FAILURE });

    await sendText(user, 'See you at 5');

    await screen.findByRole('button', { name: 'Send', disabled: false });
    expect(screen.getByLabelText('Text message')).toHaveDisplayValue('See you at 5');
    expect(getQueuedRequests(store)).toEqual([]);
  });

  it('repeats the message id when an unchanged draft is sent again', async () => {
    const { api, user } = await renderConversation({ sendResponse: NETWORK_FAILURE });
    await sendText(user, 'See you at 5');

    await user.press(await screen.findByRole('button', { name: 'Send', disabled: false }));

    const [firstRequest, secondRequest] = api.getRequests(SEND_ROUTE);
    expect(secondRequest.body.id).toBe(firstRequest.body.id);
  });

  it('copies a failed text into the composer', async () => {
    const messages = [buildMessage({ status: 'failed', failureReason: 'temporary' })];
    const { user } = await renderConversation({ messages });

    await user.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(screen.getByLabelText('Text message')).toHaveDisplayValue('On my way');
  });

  it.each([
    [{ optedOutSms: true }, /opted out of texts/],
    [{ smsConsent: false }, /“OK to text” is off/],
    [{ phone: null }, /Add a phone number/],
  ])('replaces the composer for a lead with %o', async (overrides, expectedText) => {
    await renderConversation({ lead: buildLead(overrides) });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Text message')).toBeNull();
  });
});
