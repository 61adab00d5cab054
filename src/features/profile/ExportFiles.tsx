import type { ExportSummary } from '@wayfellow/core/contracts/dataRights';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Callout, ErrorCallout } from '@/components/Callout';
import { Icon, type IconName } from '@/components/Icon';
import { MenuGroup, MenuRow } from '@/components/Menu';
import { Section } from '@/components/Section';
import { Tappable } from '@/components/Tappable';
import { formatDate, formatTime, toLocalDate } from '@/lib/format';
import { usePalette, type Tone } from '@/theme';
import { useShareExport, type ExportFileKind } from './exportMutations';

const FILE_ROWS: { kind: ExportFileKind; icon: IconName; tone: Tone }[] = [
  { kind: 'everything', icon: 'document-text', tone: 'accent' },
  { kind: 'dailyActivity', icon: 'footsteps', tone: 'distance' },
  { kind: 'weighIns', icon: 'lock-closed', tone: 'private' },
];

/** A ready export's files, each of which opens the share sheet. */
export function ExportFiles({ summary }: { summary: ExportSummary }): ReactElement {
  const { t } = useTranslation('profile');
  const palette = usePalette();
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
        {FILE_ROWS.map(({ kind, icon, tone }) => (
          <Tappable key={kind} disabled={share.isPending} onPress={() => share.mutate(kind)}>
            <MenuRow
              icon={icon}
              tone={tone}
              label={t(`export.files.${kind}.label`)}
              detail={t(`export.files.${kind}.detail`)}
            >
              {share.isPending && share.variables === kind ? (
                <ActivityIndicator aria-hidden color={palette.accent} />
              ) : (
                <Icon name="share-outline" tone="accent" />
              )}
            </MenuRow>
          </Tappable>
        ))}
      </MenuGroup>
      <ErrorCallout error={share.error} />
      <Callout icon="lock-closed" tone="private" message={t('export.privateMessage')} />
    </Section>
  );
}
