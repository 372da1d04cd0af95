import { CatalogOptionScreen } from '@/app/staff/CatalogOptionScreen';

import { createFakeImages } from './imageFixtures';
import { chooseOption, pressButton } from './interactions';
import { renderScreen } from './renderSignedIn';
import { startStaffCatalogServer } from './staffCatalogServer';

export function renderOptionEditor(params, catalog?) {
  const server = startStaffCatalogServer({ catalog });
  return renderScreen('CatalogOption', CatalogOptionScreen, {
    params,
    server,
    adapters: { images: createFakeImages() },
  });
}

export async function uploadTexture() {
  await chooseOption('Texture');
  await pressButton('Upload image');
  await pressButton('Choose from gallery');
}
