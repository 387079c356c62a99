export interface TestLogin {
  email: string;
  name: string;
}

/** The staff of the example office that the development server seeds. */
export const EXAMPLE_LOGINS = {
  admin: { email: 'admin@example.com', name: 'Kamala Gurung' },
  clerk1: { email: 'clerk1@example.com', name: 'Bishnu Mahato' },
  clerk2: { email: 'clerk2@example.com', name: 'Sunita Tamang' },
  guard: { email: 'guard@example.com', name: 'Hari Thapa' },
} satisfies Record<string, TestLogin>;

/** `clerk1+tag@example.com` has the name of `clerk1@example.com`; other names come from the e-mail. */
export function getTestLogin(email: string): TestLogin {
  const untaggedEmail = email.replace(/\+[^@]*/, '');
  const exampleLogin = Object.values(EXAMPLE_LOGINS).find((login) => login.email === untaggedEmail);
  return { email, name: exampleLogin?.name ?? untaggedEmail.replace(/@.*/, '') };
}

/** Returns the unsigned ID token that only the development server accepts. */
export function createTestIdToken(login: TestLogin, nonce: string): string {
  const bytes = new TextEncoder().encode(JSON.stringify({ ...login, nonce }));
  const base64 = btoa(String.fromCharCode(...bytes));
  return `dev.${base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '')}`;
}
