import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSwitch } from '@/components/Menu';

interface UnrankedSwitchProps {
  isRanked: boolean;
  onChange(isRanked: boolean): void;
}

export function UnrankedSwitch({ isRanked, onChange }: UnrankedSwitchProps): ReactElement {
  const { t } = useTranslation('weight');
  return (
    <MenuSwitch
      icon="eye-off"
      tone="private"
      label={t('settings.unranked')}
      detail={t('settings.unrankedDetail')}
      isOn={!isRanked}
      onChange={(isUnranked) => onChange(!isUnranked)}
    />
  );
}
