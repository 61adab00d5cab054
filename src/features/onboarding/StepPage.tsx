import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { PageBody } from '@/components/Page';
import { goBack, PageFrame } from '@/components/PageFrame';
import { Section } from '@/components/Section';
import { useClient } from '@/hooks/appContext';
import { GUTTER, radii, space, usePalette } from '@/theme';

type StepName = 'email' | 'code' | 'ageGate' | 'disclaimer' | 'name' | 'health';

const SIGN_IN_STEPS: StepName[] = ['email', 'code'];
const SET_UP_STEPS: StepName[] = ['ageGate', 'disclaimer', 'name', 'health'];

interface StepPageProps {
  step: StepName;
  eyebrow: string;
  title: string;
  intro?: string;
  footer: ReactNode;
  children: ReactNode;
}

function StepDots({ steps, step }: { steps: StepName[]; step: StepName }): ReactElement {
  const { t } = useTranslation('onboarding');
  const palette = usePalette();
  const currentIndex = steps.indexOf(step);
  const label = t('stepProgress', { number: currentIndex + 1, total: steps.length });
  return (
    <Row accessible role="img" aria-label={label} gap={6}>
      {steps.map((name, index) => (
        <View
          key={name}
          style={[
            styles.dot,
            index === currentIndex && styles.currentDot,
            { backgroundColor: index <= currentIndex ? palette.accent : palette.border },
          ]}
        />
      ))}
    </Row>
  );
}

/** One onboarding question, with its button pinned above the keyboard. */
export function StepPage({
  step,
  eyebrow,
  title,
  intro,
  footer,
  children,
}: StepPageProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const client = useClient();
  const isSignInStep = SIGN_IN_STEPS.includes(step);
  // The App Store allows only one button before a permission prompt.
  const canSignOut = !isSignInStep && step !== 'health';

  return (
    <PageFrame>
      <Row justify="space-between" style={styles.header}>
        {isSignInStep && (
          <IconButton icon="chevron-back" label={t('common:actions.back')} onPress={goBack} />
        )}
        <StepDots steps={isSignInStep ? SIGN_IN_STEPS : SET_UP_STEPS} step={step} />
        {canSignOut && (
          <Button
            label={t('signOut')}
            variant="plain"
            isCompact
            onPress={() => client.signOut()}
            style={styles.signOut}
          />
        )}
      </Row>
      <PageBody footer={footer}>
        <Section>
          <Column gap={space.x2}>
            <AppText variant="eyebrow" tone="accent">
              {eyebrow}
            </AppText>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {intro !== undefined && <AppText tone="textMuted">{intro}</AppText>}
          </Column>
        </Section>
        <Section index={1}>{children}</Section>
      </PageBody>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingHorizontal: GUTTER, paddingVertical: space.x3 },
  dot: { width: 8, height: 8, borderRadius: radii.capsule },
  currentDot: { width: 26 },
  signOut: { marginRight: -space.x4 },
});
