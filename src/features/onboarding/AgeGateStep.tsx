import { createBirthDateSchema } from '@wayfellow/core/birthDate';
import type { IsoDate } from '@wayfellow/core/dates';
import { useState, type ReactElement } from 'react';
import { get, useForm, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Row } from '@/components/Flex';
import { FormField } from '@/components/FormField';
import { useLocalDate } from '@/hooks/useNow';
import { createFormResolver } from '@/lib/formResolver';
import { space } from '@/theme';
import { ConfirmAgeSheet } from './ConfirmAgeSheet';
import { StepPage } from './StepPage';

const DATE_FIELDS = [
  { name: 'day', digitCount: 2, flex: 3, nextField: 'month' },
  { name: 'month', digitCount: 2, flex: 3, nextField: 'year' },
  { name: 'year', digitCount: 4, flex: 4, nextField: null },
] as const;

export function AgeGateStep(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const today = useLocalDate();
  const [unconfirmedDate, setUnconfirmedDate] = useState<IsoDate | null>(null);
  const form = useForm({
    resolver: createFormResolver(createBirthDateSchema(today)),
    defaultValues: { day: '', month: '', year: '' },
  });
  const dateError: FieldError | undefined = get(form.formState.errors, 'birthDate');
  const submitDate = form.handleSubmit(({ birthDate }) => {
    Keyboard.dismiss();
    setUnconfirmedDate(birthDate);
  });

  return (
    <StepPage
      step="ageGate"
      eyebrow={t('ageGate.eyebrow')}
      title={t('ageGate.title')}
      intro={t('ageGate.intro')}
      footer={<Button label={t('common:actions.continue')} onPress={submitDate} />}
    >
      <Row gap={space.x3} align="flex-start">
        {DATE_FIELDS.map(({ name, digitCount, flex, nextField }) => (
          <View key={name} style={{ flex }}>
            <FormField
              control={form.control}
              name={name}
              label={t(`ageGate.${name}`)}
              placeholder={t(`ageGate.placeholders.${name}`)}
              inputMode="numeric"
              autoFocus={name === 'day'}
              maxLength={digitCount}
              selectTextOnFocus
              onChange={({ nativeEvent }) => {
                if (dateError) form.clearErrors();
                if (nextField && nativeEvent.text.length === digitCount) form.setFocus(nextField);
              }}
              onSubmitEditing={() => submitDate()}
            />
          </View>
        ))}
      </Row>
      {dateError?.message !== undefined && (
        <Callout icon="alert-circle" tone="danger" message={dateError.message} />
      )}
      {unconfirmedDate !== null && (
        <ConfirmAgeSheet birthDate={unconfirmedDate} onClose={() => setUnconfirmedDate(null)} />
      )}
    </StepPage>
  );
}
