import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { getDraft, setDraft } from '@/client/localStores';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useAccount } from '@/hooks/appContext';
import { GUTTER } from '@/theme';

const OPENER_NAMES = ['hello', 'walk', 'route'] as const;

export function EmptyFeed({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation('feed');
  const account = useAccount();

  function appendToDraft(opener: string): void {
    setDraft(
      account,
      groupId,
      'chat',
      `${getDraft(account, groupId, 'chat').trim()} ${opener}`.trim(),
    );
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState icon="chatbubbles" title={t('empty.title')} message={t('empty.message')}>
        {OPENER_NAMES.map((name) => t(`empty.openers.${name}`)).map((opener) => (
          <Button
            key={opener}
            label={opener}
            variant="tinted"
            isCompact
            onPress={() => appendToDraft(opener)}
          />
        ))}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: GUTTER } });
