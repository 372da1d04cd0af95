import type { Page } from '@playwright/test';

import { signInAsStaff } from './staff';
import { chooseOption } from './wizard';

export async function showStaffCatalog(page: Page, listLabel: string): Promise<void> {
  await page.getByRole('tab', { name: 'Staff' }).click();
  await chooseOption(page, 'Catalogue');
  await chooseOption(page, listLabel);
}

/** Signs in as staff and shows one list of the catalog. */
export async function openStaffCatalog(page: Page, listLabel: string): Promise<void> {
  await signInAsStaff(page);
  await showStaffCatalog(page, listLabel);
}
