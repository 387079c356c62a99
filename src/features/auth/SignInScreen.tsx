import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LanguageChips } from '@/components/LanguageChips';
import {
  Banner,
  Button,
  Column,
  createStyles,
  GradientSurface,
  ListGroup,
  ListRow,
  Row,
  SalLeaf,
  Screen,
  Text,
  useTheme,
} from '@/design-system';
import { useTranslation } from '@/i18n';
import { useApp, useSessionState } from '@/store/app-context';

import { startSignIn, useSignInStore } from './sign-in.store';

const BENEFITS = [
  { key: 'offline', icon: 'cloud-off-outline' },
  { key: 'print', icon: 'printer-outline' },
  { key: 'verify', icon: 'qrcode-scan' },
] as const;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const app = useApp();
  const { isVerifying, errorKey } = useSignInStore();
  const signOutReason = useSessionState((state) => state.signOutReason);
  const [unsentCount] = useState(() =>
    app.databases.openAll().reduce((sum, database) => sum + database.outbox.getUnsentCount(), 0),
  );
  const wasSignedOut = signOutReason === 'deactivated' || signOutReason === 'expired';
  const hasNotice = errorKey !== null || wasSignedOut || unsentCount > 0;

  return (
    <Screen
      header={<BrandHeader isCompact={hasNotice} />}
      footer={
        <>
          <LanguageChips />
          <Button
            icon="google"
            label={t('auth.signIn.google')}
            isLoading={isVerifying}
            onPress={() => void startSignIn(app)}
          />
        </>
      }
    >
      {errorKey && <Banner tone="danger" message={t(errorKey)} />}
      {wasSignedOut && !errorKey && <Banner message={t(`auth.signedOut.${signOutReason}`)} />}
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          title={t('auth.unsent.title', { count: unsentCount })}
          message={t('auth.unsent.message')}
        />
      )}
      <Column justify="center" style={styles.benefits}>
        <ListGroup>
          {BENEFITS.map(({ key, icon }) => (
            <ListRow key={key} icon={icon} title={t(`auth.signIn.benefits.${key}`)} />
          ))}
        </ListGroup>
      </Column>
    </Screen>
  );
}

function BrandHeader({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <GradientSurface
      watermarkSize={isCompact ? 170 : 260}
      style={[
        styles.header,
        !isCompact && styles.tallHeader,
        { paddingTop: insets.top + spacing.xl },
      ]}
    >
      <Row>
        <View style={styles.mark}>
          <SalLeaf size={44} color="headerStart" veinColor="onHeader" />
        </View>
        <Text role="heading" preset="display" color="onHeader">
          {t('common.appName')}
        </Text>
      </Row>
      {!isCompact && (
        <Text preset="bodyLarge" color="onHeader">
          {t('auth.signIn.tagline')}
        </Text>
      )}
    </GradientSurface>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  header: {
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.xl,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  tallHeader: { minHeight: '34%' },
  mark: { padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.onHeader },
  benefits: { flexGrow: 1 },
}));
