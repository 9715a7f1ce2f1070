import { expect } from '@playwright/test';
import { openTab } from './session';

const MOUSE_STEP_COUNT = 8;

export const LONG_LEAD_FIELDS = {
  name: 'Maximiliana Featherstonehaugh-Villanueva and Bartholomew Oyelaran',
  address: '18842 North Superstition Mountain View Boulevard Apt 1204, San Tan Valley, AZ 85142',
  phone: '+14805550177',
  email: 'maximiliana.featherstonehaugh-villanueva@residents.example.com',
  dealValue: 12345678.9,
  systemKw: 1250.75,
};

export function getColumn(page, stageLabel) {
  return page.getByRole('group', { name: `${stageLabel} column` });
}

/** `container` is the page or a column. */
export function getCard(container, leadName) {
  return container.getByRole('button').filter({ hasText: leadName });
}

/** Scrolls to a column. Only the columns near the viewport have cards. */
export async function showColumn(page, stageLabel) {
  await page.getByRole('button', { name: stageLabel, exact: true }).click();
  await expect(getColumn(page, stageLabel)).toBeInViewport({ ratio: 0.99 });
  return getColumn(page, stageLabel);
}

/** Holds the mouse on a card until the drag starts. */
export async function startCardDrag(page, leadName) {
  await getCard(page, leadName).hover({ position: { x: 40, y: 20 } });
  await page.mouse.down();
  await expect(page.getByText('Drop on a stage')).toBeVisible();
}

export async function hoverStageTarget(page, stageLabel) {
  const target = page.getByTestId('stage-target').filter({ hasText: stageLabel });
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: MOUSE_STEP_COUNT });
}

/** Drags a visible card to one of the stage targets. */
export async function dragCard(page, leadName, stageLabel) {
  await startCardDrag(page, leadName);
  await hoverStageTarget(page, stageLabel);
  await page.mouse.up();
}

export async function searchDeals(page, searchText) {
  await page.getByRole('button', { name: 'Search deals' }).click();
  await page.getByRole('searchbox').fill(searchText);
}

/** Opens Lead Detail for a lead in any stage, through the board's search. */
export async function openLead(page, leadName) {
  await openTab(page, 'Pipeline');
  await searchDeals(page, leadName);
  await getCard(page, leadName).first().click();
  await expect(page.getByRole('heading', { name: leadName })).toBeVisible();
}

/** `ownerLabel` is a member's name or "Whole team". */
export async function filterDeals(page, ownerLabel) {
  await page.getByRole('button', { name: 'Filter deals' }).click();
  await page.getByRole('radio', { name: ownerLabel }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
