/** Identities that the server's dev issuer signs. All but newUser belong to the demo organisation. */
export const TEST_LOGINS = {
  owner: {
    label: 'Owner',
    subject: 'demo-owner',
    name: 'Amina Benali',
    email: 'owner@forecount.example',
  },
  manager: {
    label: 'Manager',
    subject: 'demo-manager',
    name: 'Youssef Idrissi',
    email: 'manager@forecount.example',
  },
  clerk: {
    label: 'Clerk',
    subject: 'demo-clerk',
    name: 'Sara Alami',
    email: 'clerk@forecount.example',
  },
  newUser: {
    label: 'New user',
    subject: 'demo-new-user',
    name: 'Karim Tazi',
    email: 'new-user@forecount.example',
  },
};

export type TestLoginName = keyof typeof TEST_LOGINS;
export type TestLogin = (typeof TEST_LOGINS)[TestLoginName];
