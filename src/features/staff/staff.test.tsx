import { advanceTime, fireEvent, press, renderApp, screen } from '@test/render-app';
import { createTestOffice } from '@test/test-office';

async function openStaffScreen(route: string, testOffice = createTestOffice()) {
  const app = await renderApp({ signInAs: 'admin', route, testOffice });
  await advanceTime(100);
  return app;
}

it('lists a new invitation with its role', async () => {
  const { office } = await openStaffScreen('/staff');
  await press('Invite staff');

  fireEvent.changeText(screen.getByLabelText('E-mail'), ' Maya@Example.com ');
  await press(/Guard/, 'radio');
  await press('Send invitation');

  expect(office.findStaff('maya@example.com')?.role).toBe('guard');
  expect(screen.getByRole('button', { name: /maya@example.com/ })).toBeOnTheScreen();
});

it('keeps the typed address when it is already on the list', async () => {
  const { t } = await openStaffScreen('/invite-staff');

  fireEvent.changeText(screen.getByLabelText('E-mail'), 'guard@example.com');
  await press('Send invitation');

  expect(screen.getByText(t('staff.errors.exists'))).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('guard@example.com');
});

it('says that the list needs the internet', async () => {
  await renderApp({ signInAs: 'admin', route: '/staff', isOnline: false });
  await advanceTime(100);

  expect(screen.getByText('No internet')).toBeOnTheScreen();
});

it('changes a role after confirmation', async () => {
  const testOffice = createTestOffice();
  await openStaffScreen(`/staff/${testOffice.staff.guard.uid}`, testOffice);

  await press(/Clerk/, 'radio');
  await press('Change role');

  expect(testOffice.staff.guard.role).toBe('clerk');
});

it("warns before deactivation when the person's phone has not synced lately", async () => {
  const testOffice = createTestOffice();
  Object.assign(testOffice.staff.clerk, {
    hasSignedIn: true,
    lastSyncAt: '2027-01-08T05:00:00.000Z',
  });
  await openStaffScreen(`/staff/${testOffice.staff.clerk.uid}`, testOffice);

  await press('Deactivate');

  expect(screen.getByText(/last synced 2 days ago and may hold unsent records/)).toBeOnTheScreen();
});

it('reactivates a deactivated person', async () => {
  const testOffice = createTestOffice();
  testOffice.staff.clerk.active = false;
  await openStaffScreen(`/staff/${testOffice.staff.clerk.uid}`, testOffice);

  await press('Reactivate');

  expect(testOffice.staff.clerk.active).toBe(true);
});

it('explains why the only admin cannot be deactivated', async () => {
  const testOffice = createTestOffice();
  const { t } = await openStaffScreen(`/staff/${testOffice.staff.admin.uid}`, testOffice);

  await press('Deactivate');
  await press('Deactivate');

  expect(screen.getByText(t('staff.errors.lastAdmin'))).toBeOnTheScreen();
});
