import { TEST_ADMIN_UID, TEST_CLERK_UID, TEST_GUARD_UID } from './factories';
import { FakeApi } from './fake-api';

export type TestOffice = ReturnType<typeof createTestOffice>;

/** A fake API with the office of the record builders and one staff member for each role. */
export function createTestOffice() {
  const api = new FakeApi();
  const office = api.addOffice();
  const staff = {
    admin: office.addStaff({
      uid: TEST_ADMIN_UID,
      email: 'admin@example.com',
      name: 'Kamala Gurung',
      role: 'admin',
    }),
    clerk: office.addStaff({
      uid: TEST_CLERK_UID,
      email: 'clerk1@example.com',
      name: 'Bishnu Mahato',
      role: 'clerk',
    }),
    secondClerk: office.addStaff({
      email: 'clerk2@example.com',
      name: 'Sunita Tamang',
      role: 'clerk',
    }),
    guard: office.addStaff({
      uid: TEST_GUARD_UID,
      email: 'guard@example.com',
      name: 'Hari Thapa',
      role: 'guard',
    }),
  };
  return { api, office, staff };
}
