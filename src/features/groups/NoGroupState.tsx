import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

/** An empty state with "Create a group" and "Join with code". */
export function NoGroupState({ title, message }: { title: string; message: string }): ReactElement {
  const { t } = useTranslation('groups');
  return (
    <EmptyState icon="people" title={title} message={message}>
      <Button label={t('createAction')} onPress={() => router.navigate('/create-group')} />
      <Button
        label={t('joinAction')}
        variant="tinted"
        onPress={() => router.navigate('/join-group')}
      />
    </EmptyState>
  );
}
