import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

/** The dialog on top. */
export function getDialog(page: Page) {
  return page.getByRole('dialog').last();
}

export function clickButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Fills fields by their label. A select or record field takes the text of its option. */
export async function fillFields(scope: Locator, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const field = scope.getByLabel(label, { exact: true });
    const kind = await field.evaluate((element) => element.role ?? element.localName);
    if (kind === 'select') await field.selectOption({ label: value });
    else await field.fill(value);
    if (kind === 'combobox')
      await scope.getByRole('listbox').getByRole('option', { name: value }).first().click();
  }
}

/** Opens a form dialog with the button `buttonName`, fills it, and waits until it is saved. */
export async function saveForm(page: Page, buttonName: string, valuesByLabel = {}) {
  await clickButton(page, buttonName);
  await fillFields(getDialog(page), valuesByLabel);
  await clickButton(getDialog(page), 'Save');
  await expect(getDialog(page)).toBeHidden();
}
