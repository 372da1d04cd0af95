import path from 'node:path';

import { expect } from '@playwright/test';
import sharp from 'sharp';

import type { ScreenTours } from './types';
import { waitForCabin } from '../support/cabin';
import { REPOSITORY_DIRECTORY } from '../support/environment';
import { holdRequests } from '../support/heldRequests';
import { createTestFile, pickImage } from '../support/images';
import { confirmPrint, openCeilingStep, waitForPreview } from '../support/prints';
import { chooseOption, tapButton } from '../support/wizard';

const SKY_IMAGE_PATH = path.join(
  REPOSITORY_DIRECTORY,
  'backend/src/liftelier/starter_catalog/textures/sky-print.jpg',
);

export const printTours: ScreenTours = {
  async 'ceiling print'(page, captureState) {
    await openCeilingStep(page);
    await waitForCabin(page);
    await tapButton(page, 'Upload print');

    await pickImage(page, await createTestFile('sky.jpg', sharp(SKY_IMAGE_PATH).resize(3000, 400)));
    await expect(page.getByText('This image is too small.')).toBeVisible();
    await captureState('print-refused');

    await pickImage(page, await createTestFile('sky.jpg', sharp(SKY_IMAGE_PATH)));
    await tapButton(page, 'Zoom in');
    await waitForPreview(page);
    await captureState('print-framing');

    const failUpload = await holdRequests(page, '/files');
    await tapButton(page, 'Use');
    await expect(page.getByRole('progressbar', { name: 'Uploading print' })).toBeVisible();
    await captureState('print-uploading');

    await failUpload();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureState('print-upload-failed');

    await confirmPrint(page, 'Retry');
    await waitForCabin(page);
    await captureState('print-applied');

    await chooseOption(page, 'Four downlights');
    await waitForCabin(page);
    await captureState('print-saved');
  },
};
