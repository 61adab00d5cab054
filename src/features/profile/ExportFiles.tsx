import type { ExportSummary } from '@wayfellow/core/contracts/dataRights';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout, ErrorCallout } from '@/components/Callout';
import { MenuGroup, MenuRow } from '@/components/Menu';
import { Section } from '@/components/Section';
import { formatDate, formatTime, toLocalDate } from '@/lib/format';
import { useShareExport } from './exportMutations';

const CONTENT_ROWS = [
  { kind: 'everything', icon: 'document-text', tone: 'accent' },
  { kind: 'dailyActivity', icon: 'footsteps', tone: 'distance' },
  { kind: 'weighIns', icon: 'lock-closed', tone: 'private' },
  { kind: 'photos', icon: 'image', tone: 'done' },
] as const;

/** What a ready export's ZIP file holds, and the button that shares it. */
export function ExportFiles({ summary }: { summary: ExportSummary }): ReactElement {
  const { t } = useTranslation('profile');

  const share = useShareExport(summary.id);
  const readyMessage = t('export.readyMessage', {
    createdDate: formatDate(toLocalDate(summary.createdAt), 'short'),
    createdTime: formatTime(summary.createdAt),
    expiryDate: formatDate(toLocalDate(summary.expiresAt), 'short'),
  });

  return (
    <Section>
      <Callout
        icon="checkmark-circle"
        tone="done"
        title={t('export.readyTitle')}
        message={readyMessage}
      />
      <MenuGroup>
        {CONTENT_ROWS.map(({ kind, icon, tone }) => (
          <MenuRow
            key={kind}
            icon={icon}
            tone={tone}
            label={t(`export.files.${kind}.label`)}
            detail={t(`export.files.${kind}.detail`)}
          />
        ))}
      </MenuGroup>
      <Callout icon="lock-closed" tone="private" message={t('export.privateMessage')} />
      <ErrorCallout error={share.error} />
      <Button
        label={t('export.share')}
        icon="share-outline"
        isBusy={share.isPending}
        onPress={() => share.mutate()}
      />
    </Section>
  );
}
