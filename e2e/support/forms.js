export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export async function clickButtons(page, ...names) {
  for (const name of names) await clickButton(page, name);
}

export async function fillFields(page, textByLabel) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}
