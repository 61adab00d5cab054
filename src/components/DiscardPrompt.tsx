import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Flex';

interface DiscardPromptProps {
  /** A save got no response, so it may have succeeded. */
  isOutcomeUnknown?: boolean;
  onDiscard(): void;
  onCancel(): void;
}

/** The body of a sheet that asks whether to discard unsaved input. */
export function DiscardPrompt({
  isOutcomeUnknown,
  onDiscard,
  onCancel,
}: DiscardPromptProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText tone="textMuted">
        {t(isOutcomeUnknown ? 'discard.unconfirmed' : 'discard.message')}
      </AppText>
      <Column>
        <Button label={t('actions.discard')} tone="danger" onPress={onDiscard} />
        <Button label={t('discard.cancel')} variant="plain" onPress={onCancel} />
      </Column>
    </>
  );
}
