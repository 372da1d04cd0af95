import type { Page } from '@playwright/test';

/** Records the page as it stands: a screenshot or an accessibility audit. `stateName` is in kebab case. */
export type CaptureState = (stateName: string) => Promise<void>;

/**
 * Walks a fresh page through related screen states and calls `captureState` once each has settled.
 * A tour runs at every viewport size; `captureState` switches between the light and dark themes itself.
 */
export type ScreenTour = (page: Page, captureState: CaptureState) => Promise<void>;

/** The export of each file in this directory: its tours by name. */
export type ScreenTours = Record<string, ScreenTour>;
