import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import {
  TEST_LOGINS,
  type TestLoginName,
} from '../../../apps/mobile/dev/testLogins';

export async function signIn(page: Page, login: TestLoginName) {
  await page.goto('/');
  const button = page.getByRole('button', {
    name: TEST_LOGINS[login].label,
    exact: true,
  });
  await button.click();
  await expect(button).toBeHidden();
}

/**
 * Signs in as a user whom no other test shares. Pass the returned subject to
 * sign in as the same user on a second device.
 */
export async function signInAsUniqueUser(
  page: Page,
  subject: string = randomUUID(),
) {
  const identity = {
    subject,
    name: TEST_LOGINS.newUser.name,
    email: `${subject}@forecount.example`,
  };
  await page.route(
    '**/dev/identity-token',
    (route) => route.continue({ postData: identity }),
    { times: 1 },
  );
  await signIn(page, 'newUser');
  return subject;
}
