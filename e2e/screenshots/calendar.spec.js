import { randomUUID } from 'node:crypto';
import { createAccount, createLead } from '../support/api';
import { getLocalTimestamp } from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/forms';
import { failRequests, stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { DEMO_MANAGER, openTab, signIn } from '../support/session';

const VISITS = [
  { time: '10:00', name: 'Walter Hsu', address: '3050 E Mesquite St', status: 'done' },
  { time: '13:00', name: 'Omar Reyes', address: '208 Cholla Rd', status: 'no_show' },
  { time: '17:30', name: 'Marisol Vega', address: '418 Juniper Ct' },
  { time: '19:00', name: 'Tom Okafor', address: '92 W Alder St' },
];

const LONG_TEXT_VISITS = [
  {
    time: '12:30',
    name: 'Maximiliana Featherstonehaugh-Villalobos de la Cruz',
    address: '18840 East Superstition Mountain Vista Boulevard Apartment 2204',
  },
  { time: '18:00', name: '', address: '77 Saguaro Way', status: 'cancelled' },
];

async function openCalendar(page, visits) {
  const account = await createAccount();
  for (const { time, status, ...leadFields } of visits) {
    const lead = await createLead(account, leadFields);
    const id = randomUUID();
    await account.api.post('/appointments', {
      id,
      leadId: lead.id,
      start: getLocalTimestamp(0, time),
    });
    await account.api.patch(`/appointments/${id}`, { status });
  }
  await page.clock.setSystemTime(getLocalTimestamp(0, '16:12'));
  await signIn(page, account);
  await openTab(page, 'Calendar');
}

test('calendar day, appointment actions and a queued change', async ({ page, context }) => {
  await openCalendar(page, VISITS);
  await captureScreen(page, 'calendar-day');
  await clickButton(page, /^Marisol Vega/);
  await captureScreen(page, 'calendar-appointment-sheet');
  await context.setOffline(true);
  await clickButton(page, 'Mark done');
  await captureScreen(page, 'calendar-offline');
});

test('calendar week', async ({ page }) => {
  await signIn(page, DEMO_MANAGER);
  await openTab(page, 'Calendar');
  await openTab(page, 'Week');
  await captureScreen(page, 'calendar-week');
});

test('calendar with long text', async ({ page }) => {
  await openCalendar(page, LONG_TEXT_VISITS);
  await captureScreen(page, 'calendar-long-text');
});

test('calendar while loading', async ({ page }) => {
  await stallRequests(page, '/sync');
  await openCalendar(page, []);
  await captureScreen(page, 'calendar-loading');
});

test('calendar and appointment form of a new team', async ({ page }) => {
  await openCalendar(page, []);
  await captureScreen(page, 'calendar-empty');
  await clickButton(page, 'New appointment');
  await expect(page.getByText('Choose a lead')).toBeVisible();
  await clickButton(page, 'Book appointment');
  await captureScreen(page, 'appointment-form-invalid');
  await clickButton(page, /^Choose a lead/);
  await captureScreen(page, 'lead-picker-empty');
});

test('appointment form', async ({ page }) => {
  await openCalendar(page, VISITS);
  await clickButton(page, 'New appointment');
  await clickButton(page, /^Choose a lead/);
  await captureScreen(page, 'lead-picker');
  await page.getByLabel('Search leads').fill('Zelda');
  await captureScreen(page, 'lead-picker-no-results');
  await page.getByLabel('Search leads').fill('Omar');
  await clickButton(page.getByRole('dialog'), /Omar Reyes/);
  await captureScreen(page, 'appointment-form');
});

test('appointment form with an overlap', async ({ page }) => {
  await openCalendar(page, VISITS);
  await clickButton(page, /^Marisol Vega/);
  await clickButton(page, 'Reschedule');
  await openTab(page, '2 h');
  await captureScreen(page, 'appointment-form-overlap');
});

test('working hours', async ({ page }) => {
  await openCalendar(page, []);
  await clickButton(page, 'Working hours');
  await captureScreen(page, 'working-hours');
  await failRequests(page, '/me');
  await clickButton(page, 'Save working hours');
  await captureScreen(page, 'working-hours-error');
});
