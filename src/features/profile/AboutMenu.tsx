import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DisclaimerPoints } from '@/components/DisclaimerPoints';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { Sheet } from '@/components/Sheet';
import { WebPageLink } from '@/components/WebPageLink';

export function AboutMenu(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const [isDisclaimerOpen, setIsDisclaimerOpen] = useState(false);
  const closeDisclaimer = (): void => setIsDisclaimerOpen(false);
  return (
    <>
      <MenuGroup>
        <MenuLink
          icon="medkit"
          tone="textMuted"
          label={t('about.disclaimer')}
          onPress={() => setIsDisclaimerOpen(true)}
        />
        <WebPageLink page="privacy" />
        <WebPageLink page="rules" />
        <WebPageLink page="contact" />
      </MenuGroup>
      {isDisclaimerOpen && (
        <Sheet title={t('about.disclaimer')} onClose={closeDisclaimer}>
          <DisclaimerPoints />
          <Button label={t('common:actions.done')} onPress={closeDisclaimer} />
        </Sheet>
      )}
    </>
  );
}
