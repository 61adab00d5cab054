import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPendingInvite } from '@/client/pendingInvite';
import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Column, Row } from '@/components/Flex';
import { PageBody } from '@/components/Page';
import { PageFrame } from '@/components/PageFrame';
import { WelcomePicture } from '@/features/onboarding/WelcomePicture';
import { useClientState, useServices } from '@/hooks/appContext';
import { space } from '@/theme';

function useHasPendingInvite(): boolean {
  const { storage } = useServices();
  const [code, setCode] = useState<string>();
  useFocusEffect(
    useCallback(() => {
      void getPendingInvite(storage).read().then(setCode);
    }, [storage]),
  );
  return code !== undefined;
}

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const hasPendingInvite = useHasPendingInvite();
  const state = useClientState();
  const { signOutReason, pendingEmail } = state.status === 'signedIn' ? {} : state;

  useEffect(() => {
    if (pendingEmail)
      router.navigate({ pathname: '/welcome/code', params: { email: pendingEmail } });
  }, [pendingEmail]);
  const footer = (
    <>
      {signOutReason && (
        <Callout
          icon="log-out"
          title={t('welcome.signedOutTitle')}
          message={t(`welcome.signedOut.${signOutReason}`)}
        />
      )}
      <Button label={t('welcome.signIn')} onPress={() => router.navigate('/welcome/email')} />
      <AppText variant="note" tone="textMuted" isCentered style={{ marginTop: space.x1 }}>
        {t('welcome.footnote')}
      </AppText>
    </>
  );

  return (
    <PageFrame>
      <PageBody footer={footer}>
        <Row gap={space.x3} style={{ marginTop: space.x3 }}>
          <BrandMark size={40} />
          <AppText variant="heading" aria-hidden>
            {t('common:appName')}
          </AppText>
        </Row>
        <WelcomePicture />
        <Column gap={space.x3}>
          <AppText variant="display" role="heading">
            {t('welcome.tagline')}
          </AppText>
          {hasPendingInvite ? (
            <Callout
              icon="ticket"
              title={t('welcome.invitedTitle')}
              message={t('welcome.invited')}
            />
          ) : (
            <AppText tone="textMuted">{t('welcome.pitch')}</AppText>
          )}
        </Column>
      </PageBody>
    </PageFrame>
  );
}
