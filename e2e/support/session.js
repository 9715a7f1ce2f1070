import { expect } from '@playwright/test';
import { createUniqueEmail } from './api';
import { clickButton, fillFields } from './forms';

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

/** Signs up Dana Reed as the manager of Desert Sun Solar. */
export async function signUp(page) {
  await page.goto('/');
  await clickButton(page, 'Start or join a team');
  await fillFields(page, {
    'Your name': 'Dana Reed',
    'Team name': 'Desert Sun Solar',
    Email: createUniqueEmail(),
    Password: 'test-password',
  });
  await clickButton(page, 'Create team');
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).last().click();
}

/** Opens the tile or row of the More tab whose title is `title`. */
export async function openFromMore(page, title) {
  await openTab(page, 'More');
  await clickButton(page, new RegExp(`^${title}`));
}
