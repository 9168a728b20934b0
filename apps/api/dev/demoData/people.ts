import type { Role } from '@forecount/domain';

import type { DemoPerson } from './types';

function definePerson(login: string, name: string, role: Role): DemoPerson {
  return {
    subject: `demo-${login}`,
    email: `${login}@forecount.example`,
    name,
    role,
  };
}

export const OWNER = definePerson('owner', 'Amina Benali', 'owner');

export const STAFF = {
  manager: definePerson('manager', 'Youssef Idrissi', 'manager'),
  clerk: definePerson('clerk', 'Sara Alami', 'clerk'),
  morningClerk: definePerson('hamza', 'Hamza Ouali', 'clerk'),
  eveningClerk: definePerson('nadia', 'Nadia Berrada', 'clerk'),
  lyonManager: definePerson('claire', 'Claire Martin', 'manager'),
};
