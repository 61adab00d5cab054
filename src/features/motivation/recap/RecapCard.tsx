import type { Recap } from '@wayfellow/core/contracts/motivation';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { Tag } from '@/components/Tag';
import { Tappable } from '@/components/Tappable';
import { formatGroupSteps } from '@/lib/format';
import { space } from '@/theme';
import { describeWeekChange } from '../summaries';
import { AwardList } from './AwardList';

export const RecapCard = memo(function RecapCard({
  groupId,
  recap,
}: {
  groupId: string;
  recap: Recap;
}): ReactElement {
  const { t } = useTranslation('motivation');
  return (
    <Tappable onPress={() => router.navigate(`/group/${groupId}/recap`)}>
      <Panel>
        <Row gap={space.x2}>
          <Column fills gap={2}>
            <AppText variant="eyebrow" tone="accent">
              {t('recap.lastWeek')}
            </AppText>
            <AppText variant="heading">{formatGroupSteps(recap.steps)}</AppText>
            <AppText variant="small" tone="textMuted">
              {describeWeekChange(recap)}
            </AppText>
          </Column>
          <Icon name="chevron-forward" tone="textFaint" size={18} />
        </Row>
        <AwardList awards={recap.awards} />
        {recap.isProvisional && (
          <Row>
            <Tag icon="hourglass" tone="textMuted" label={t('recap.provisionalTag')} />
          </Row>
        )}
      </Panel>
    </Tappable>
  );
});
