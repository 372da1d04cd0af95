import type { Page } from '@playwright/test';

import { signInAsStaff } from './staff';
import { chooseOption } from './wizard';

/** Signs in as staff and lists the options of one surface. */
export async function openStaffCatalog(page: Page, surfaceLabel: string): Promise<void> {
  await signInAsStaff(page);
  await page.getByRole('tab', { name: 'Staff' }).click();
  await chooseOption(page, 'Catalogue');
  await chooseOption(page, surfaceLabel);
}
