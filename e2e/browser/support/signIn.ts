import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

type TestLoginLabel = 'Owner' | 'Manager' | 'Clerk' | 'New user';

export async function signIn(page: Page, login: TestLoginLabel) {
  await page.goto('/');
  const button = page.getByRole('button', {
    name: login,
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
    name: 'Karim Tazi',
    email: `${subject}@forecount.example`,
  };
  await page.route(
    '**/dev/identity-token',
    (route) => route.continue({ postData: identity }),
    { times: 1 },
  );
  await signIn(page, 'New user');
  return subject;
}
