import { calculateAge } from '@wayfellow/core/age';
import type { IsoDate } from '@wayfellow/core/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAccount, useServices } from '@/hooks/appContext';
import { useLocalDate } from '@/hooks/useNow';
import { formatDate } from '@/lib/format';

interface ConfirmAgeSheetProps {
  birthDate: IsoDate;
  onClose(): void;
}

/** Shows the calculated age before it is sent, because a mistyped year would block the account. */
export function ConfirmAgeSheet({ birthDate, onClose }: ConfirmAgeSheetProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { profile } = useAccount();
  const { getTimeZone } = useServices();
  const age = calculateAge(birthDate, useLocalDate());

  return (
    <ConfirmSheet
      title={t('ageGate.confirmTitle', { age })}
      message={t('ageGate.confirmMessage', { date: formatDate(birthDate, 'withYear') })}
      confirmLabel={t('ageGate.confirm', { age })}
      onConfirm={() => profile.submitBirthDate(birthDate, getTimeZone())}
      onClose={onClose}
    />
  );
}
