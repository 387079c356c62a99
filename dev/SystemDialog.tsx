import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

interface SystemDialogProps extends PropsWithChildren {
  title: string;
  onDismiss: () => void;
}

/** Stands in for UI that belongs to the system or the browser, so it avoids the app's look. */
export function SystemDialog({ title, onDismiss, children }: SystemDialogProps): ReactElement {
  return (
    <Modal transparent onRequestClose={onDismiss}>
      <View style={styles.backdrop}>
        <ScrollView testID="system-dialog" style={styles.card} keyboardShouldPersistTaps="handled">
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          {children}
          <DialogRow label="Cancel" onPress={onDismiss} />
        </ScrollView>
      </View>
    </Modal>
  );
}

interface DialogRowProps {
  label: string;
  detail?: string;
  disabled?: boolean;
  onPress: () => void;
}

export function DialogRow({ label, detail, disabled, onPress }: DialogRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.row, (pressed || disabled) && styles.dimmed]}
    >
      <Text style={styles.label}>{label}</Text>
      {detail ? <Text style={styles.detail}>{detail}</Text> : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: 20, backgroundColor: '#0009' },
  card: { flexGrow: 0, borderRadius: 16, backgroundColor: 'white' },
  title: { padding: 16, fontSize: 18, fontWeight: '600', color: '#1F2328' },
  row: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderTopWidth: 1,
    borderColor: '#E6E8EB',
  },
  dimmed: { opacity: 0.5 },
  label: { fontSize: 15, fontWeight: '600', color: '#0B57D0' },
  detail: { fontSize: 13, color: '#59636E' },
});
