import { calculateAge } from '@wayfellow/core/age';
import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import type { IsoDate } from '@wayfellow/core/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@/client/requestError';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAccount, useServices } from '@/lib/appContext';
import { useLocalDate } from '@/lib/datedQuery';
import { formatDate } from '@/lib/format';

interface ConfirmAgeSheetProps {
  birthDate: IsoDate;
  onClose(): void;
}

/** Shows the calculated age before it is sent, because a mistyped year would block the account. */
export function ConfirmAgeSheet({ birthDate, onClose }: ConfirmAgeSheetProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { api, profile } = useAccount();
  const { getTimeZone } = useServices();
  const age = calculateAge(birthDate, useLocalDate());

  async function submitBirthDate(): Promise<void> {
    const body = { birthDate, timeZone: getTimeZone() };
    try {
      profile.store.setState(await api.call(accountRoutes.submitBirthDate, { body }));
    } catch (error) {
      // The account may now be blocked, or may have passed the gate on another phone.
      if (isRefusal(error)) await profile.reload();
      throw error;
    }
  }

  return (
    <ConfirmSheet
      title={t('ageGate.confirmTitle', { age })}
      message={t('ageGate.confirmMessage', { date: formatDate(birthDate, 'withYear') })}
      confirmLabel={t('ageGate.confirm', { age })}
      onConfirm={submitBirthDate}
      onClose={onClose}
    />
  );
}
