import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';

/** An empty state with "Create a group" and "Join with code". */
export function NoGroupState(props: Omit<EmptyStateProps, 'children'>): ReactElement {
  const { t } = useTranslation('groups');
  return (
    <EmptyState {...props}>
      <Button label={t('createAction')} onPress={() => router.navigate('/create-group')} />
      <Button
        label={t('joinAction')}
        variant="tinted"
        onPress={() => router.navigate('/join-group')}
      />
    </EmptyState>
  );
}
