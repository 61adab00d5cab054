import type { Recap } from '@wayfellow/core/contracts/motivation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SharePictureButton } from '@/components/sharePicture/SharePictureButton';
import { useUser } from '@/hooks/appContext';
import { formatCount, formatSteps } from '@/lib/format';
import { formatWeek } from '../summaries';
import { listRecapAwards } from './listRecapAwards';

interface ShareRecapButtonProps {
  groupName: string;
  recap: Recap;
}

export function ShareRecapButton({ groupName, recap }: ShareRecapButtonProps): ReactElement {
  const { t } = useTranslation(['finale', 'motivation']);
  const { id: userId, displayName } = useUser();
  const ownSteps = recap.viewer?.steps ?? 0;
  const ownRow = {
    title: t('share.ownWeek'),
    // Friends see the picture, so it must not reveal that the member counts pushes.
    value: formatSteps(ownSteps),
    members: [{ userId, displayName }],
  };
  return (
    <SharePictureButton
      label={t('share.recap')}
      fileName="wayfellow-recap.png"
      content={{
        groupName,
        title: t('motivation:recap.title'),
        dates: formatWeek(recap.weekStart),
        isProvisional: recap.isProvisional,
        total: { figure: formatCount(recap.steps), label: t('share.total') },
        rows: [...listRecapAwards(recap.awards), ...(ownSteps > 0 ? [ownRow] : [])],
      }}
    />
  );
}
