import { screen } from '@testing-library/react-native';
import { buildCommissionLine, buildCommissionStatement } from '../../../test/dashboardFactories';
import { renderScreen } from '../../../test/renderScreen';
import { CommissionStatementScreen } from './CommissionStatementScreen';

function renderStatement(overrides) {
  return renderScreen(CommissionStatementScreen, {
    params: { period: '7d', scope: 'team' },
    routes: { 'GET /dashboard/commission': buildCommissionStatement(overrides) },
  });
}

describe('CommissionStatementScreen', () => {
  it('shows the total to the cent', async () => {
    await renderStatement({ items: [buildCommissionLine()], commission: 6140.5 });

    expect(await screen.findByText('$6,140.50')).toBeOnTheScreen();
  });

  it.each([
    [{ dealValue: 31400.5, commissionRate: 0.08125 }, '$31,400.50 × 8.125%'],
    [{ dealValue: null }, 'No deal value yet'],
    [{ stage: 'lost' }, 'Since lost'],
    [{ leadName: '' }, '418 Juniper Ct'],
  ])('describes a line with %j', async (overrides, expectedText) => {
    await renderStatement({ items: [buildCommissionLine(overrides)] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the lead of a line', async () => {
    const line = buildCommissionLine();
    const { user, getCurrentRoute } = await renderStatement({ items: [line] });

    await user.press(await screen.findByRole('button', { name: /Marisol Vega/ }));

    expect(getCurrentRoute()).toMatchObject({
      name: 'LeadDetail',
      params: { leadId: line.leadId },
    });
  });

  it('exports the same period and scope', async () => {
    const { services, user } = await renderStatement({ items: [buildCommissionLine()] });

    await user.press(await screen.findByRole('button', { name: 'Export statement' }));

    const [{ url }] = services.files.shareCsvDownload.mock.lastCall;
    expect(url).toContain('commission.csv?period=7d&scope=team');
  });

  it('explains an empty statement', async () => {
    await renderStatement();

    expect(await screen.findByText('No signed deals yet')).toBeOnTheScreen();
  });
});
