import type { Page } from '@playwright/test';

import type { AuthSession } from '@/types/api';

import { createSession, signIn } from './signIn';
import testLogins from '../../dev/testLogins.json';

export function createStaffSession(page: Page): Promise<AuthSession> {
  return createSession(page, testLogins.staff);
}

export function signInAsStaff(page: Page): Promise<AuthSession> {
  return signIn(page, testLogins.staff);
}
