import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { DialogRow, SystemDialog } from '../SystemDialog';
import { testLoginPrompt } from './test-auth-browser';
import { EXAMPLE_LOGINS, getTestLogin, type TestLogin } from './test-logins';

function createNewLogin(): TestLogin {
  return { email: `new-${Date.now().toString(36)}@example.com`, name: 'Maya Chaudhary' };
}

export function TestLoginChooser(): ReactElement | null {
  const request = testLoginPrompt.useRequest();
  const [email, setEmail] = useState('');
  if (!request) return null;

  return (
    <SystemDialog title="Choose a test login" onDismiss={() => request.resolve(null)}>
      {Object.values(EXAMPLE_LOGINS).map((login) => (
        <DialogRow
          key={login.email}
          label={login.name}
          detail={login.email}
          onPress={() => request.resolve(login)}
        />
      ))}
      <DialogRow
        label="New account"
        detail="Belongs to no office yet"
        onPress={() => request.resolve(createNewLogin())}
      />
      <TextInput
        aria-label="Another e-mail"
        placeholder="Another e-mail"
        placeholderTextColor="#59636E"
        autoCapitalize="none"
        inputMode="email"
        value={email}
        onChangeText={setEmail}
        style={styles.input}
      />
      <DialogRow
        label="Use this e-mail"
        disabled={!email.includes('@')}
        onPress={() => request.resolve(getTestLogin(email.trim()))}
      />
    </SystemDialog>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 52, paddingHorizontal: 16, color: '#1F2328', backgroundColor: '#F3F5F7' },
});
