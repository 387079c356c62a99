import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { createStyles } from '../theme';
import type { IconName } from '../tokens/icon-names';
import { Button } from './Button';
import { StateView } from './StateView';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
  icon?: IconName;
  onConfirm: () => void;
  /** Also called by the Android back button. */
  onCancel: () => void;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  icon = isDestructive ? 'alert-outline' : 'help-circle-outline',
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement | null {
  const styles = useStyles();
  if (!isOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <View style={styles.backdrop}>
        <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
          <ScrollView>
            <StateView
              icon={icon}
              tone={isDestructive ? 'danger' : 'primary'}
              title={title}
              message={message}
            />
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="ghost" onPress={onCancel} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    borderRadius: radii.header,
    backgroundColor: colors.card,
  },
  buttons: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
