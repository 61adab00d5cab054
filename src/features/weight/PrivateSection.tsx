import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Section';
import { Tag } from '@/components/Tag';

interface PrivateSectionProps {
  title: string;
  index: number;
  children: ReactNode;
}

/** A section marked with a lock and "Only you". */
export function PrivateSection(props: PrivateSectionProps): ReactElement {
  const { t } = useTranslation('weight');
  return (
    <Section
      {...props}
      accessory={<Tag label={t('onlyYou')} icon="lock-closed" tone="private" />}
    />
  );
}
