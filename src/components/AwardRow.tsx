import type { Award } from '@wayfellow/core/contracts/motivation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/appContext';
import { formatMemberNames } from '@/lib/memberNames';
import { space, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import type { IconName } from './Icon';
import { Rosette } from './Rosette';

export interface AwardDetails {
  icon: IconName;
  tone: Tone;
  title: string;
  value: string;
  members: Award['members'];
}

/** An award with its holders. Screen readers get it as one sentence. */
export function AwardRow({ icon, tone, title, value, members }: AwardDetails): ReactElement {
  const { t } = useTranslation('motivation');
  const names = formatMemberNames(members, useAccount().userId);
  return (
    <Row
      accessible
      role="group"
      aria-label={t('recap.award', { title, names, value })}
      gap={space.x3}
    >
      <Rosette icon={icon} tone={tone} size={44} />
      <Column fills>
        <Row justify="space-between" wraps style={{ columnGap: space.x2 }}>
          <AppText variant="note" tone="textMuted">
            {title}
          </AppText>
          <AppText variant="noteStrong" tone={tone}>
            {value}
          </AppText>
        </Row>
        <AppText variant="smallStrong">{names}</AppText>
      </Column>
    </Row>
  );
}
