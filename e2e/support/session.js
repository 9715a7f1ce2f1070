import { expect } from '@playwright/test';

// Seeded by server/dev/demo/team.py.
export const DEMO_MANAGER = { email: 'dana@example.com', password: 'sunny-porch' };
export const DEMO_REP = { email: 'luis@example.com', password: 'sunny-porch' };

export async function signIn(page, { email, password }) {
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Pipeline' })).toBeVisible();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).last().click();
}
