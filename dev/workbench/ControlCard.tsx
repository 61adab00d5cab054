import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { Icon, type IconName } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { space } from '@/theme';

interface ControlCardProps {
  icon: IconName;
  title: string;
  hint?: string;
  children: ReactNode;
}

export function ControlCard({ icon, title, hint, children }: ControlCardProps): ReactElement {
  return (
    <Panel role="region" aria-label={title}>
      <Column gap={space.x1}>
        <Row gap={space.x2}>
          <Icon name={icon} tone="accent" size={18} />
          <AppText variant="bodyStrong" role="heading">
            {title}
          </AppText>
        </Row>
        {hint !== undefined && (
          <AppText variant="note" tone="textMuted">
            {hint}
          </AppText>
        )}
      </Column>
      {children}
    </Panel>
  );
}
