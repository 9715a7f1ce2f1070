import { screen } from '@testing-library/react-native';
import { buildLead } from '../../test/factories';
import { renderScreen } from '../../test/renderScreen';
import { Button } from '../components/ui/Button';
import { useTextLead } from './useTextLead';

function TextLeadButton({ lead }) {
  return <Button label="Text" onPress={useTextLead(lead)} />;
}

async function pressTextButton(lead, capabilities) {
  const view = await renderScreen(() => <TextLeadButton lead={lead} />, {
    state: { capabilities },
  });
  await view.user.press(screen.getByRole('button', { name: 'Text' }));
  return view;
}

describe('useTextLead', () => {
  it('opens the conversation when a gateway is connected', async () => {
    const lead = buildLead();

    const { getCurrentRoute } = await pressTextButton(lead, { telephonyConnected: true });

    expect(getCurrentRoute()).toMatchObject({ name: 'Conversation', params: { leadId: lead.id } });
  });

  it('opens the messaging app when no gateway is connected', async () => {
    const lead = buildLead();

    const { services } = await pressTextButton(lead, { telephonyConnected: false });

    expect(services.externalApps.openMessages).toHaveBeenCalledWith(lead.phone);
  });

  it('does not open the messaging app for a lead who opted out', async () => {
    const lead = buildLead({ optedOutSms: true });

    const { services } = await pressTextButton(lead, { telephonyConnected: false });

    expect(screen.getByText(/opted out of texts/)).toBeOnTheScreen();
    expect(services.externalApps.openMessages).not.toHaveBeenCalled();
  });
});
