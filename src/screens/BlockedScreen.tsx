import { useMutation } from '@tanstack/react-query';
import type { Block } from '@wayfellow/core/contracts/safety';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/Flex';
import { MenuGroup } from '@/components/Menu';
import { Page } from '@/components/Page';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { useAccount } from '@/hooks/appContext';
import { useBlocks } from '@/hooks/queries';
import { formatDate, toLocalDate } from '@/lib/format';
import { setBlocked } from '@/queries/safety';
import { showErrorToast, showToast } from '@/store/toastStore';
import { space } from '@/theme';

/** With less room, the button moves below the name. */
const MIN_NAME_WIDTH = 80;

function BlockedRow({ block }: { block: Block }): ReactElement {
  const { t } = useTranslation('safety');
  const { userId, displayName: name } = block;
  const account = useAccount();
  const unblock = useMutation({
    mutationFn: () => setBlocked(account, userId, false),
    onSuccess: () => showToast(t('blocked.unblocked', { name })),
    onError: showErrorToast,
  });
  return (
    <Row gap={space.x3} justify="flex-end" wraps style={{ paddingVertical: space.x3 }}>
      <Avatar id={userId} name={name} />
      <Column fills style={{ minWidth: MIN_NAME_WIDTH }}>
        <AppText variant="smallStrong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="note" tone="textMuted">
          {t('blocked.since', { date: formatDate(toLocalDate(block.createdAt), 'short') })}
        </AppText>
      </Column>
      <Button
        label={t('blocked.unblock')}
        accessibilityLabel={t('blocked.unblockLabel', { name })}
        variant="tinted"
        isCompact
        isBusy={unblock.isPending}
        onPress={() => unblock.mutate()}
      />
    </Row>
  );
}

export function BlockedScreen(): ReactElement {
  const { t } = useTranslation('safety');
  const blocksQuery = useBlocks();
  return (
    <Page title={t('blocked.title')}>
      <QueryView query={blocksQuery}>
        {(blocks) =>
          blocks.length === 0 ? (
            <EmptyState
              icon="happy"
              title={t('blocked.emptyTitle')}
              message={t('blocked.emptyMessage')}
            />
          ) : (
            <Section>
              <AppText variant="small" tone="textMuted">
                {t('blocked.intro')}
              </AppText>
              <MenuGroup>
                {blocks.map((block) => (
                  <BlockedRow key={block.userId} block={block} />
                ))}
              </MenuGroup>
            </Section>
          )
        }
      </QueryView>
    </Page>
  );
}
