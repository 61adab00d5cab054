import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Row } from '@/components/Flex';
import { space } from '@/theme';

export interface PanelAction {
  label: string;
  /** Resolves with a status message. */
  run(): Promise<string>;
}

/** A card's buttons, over the outcome of the last one pressed. One action runs at a time. */
export function ActionButtons({ actions }: { actions: readonly PanelAction[] }): ReactElement {
  const { mutate, isPending, variables, data, error } = useMutation({
    mutationFn: (action: PanelAction) => action.run(),
    networkMode: 'always',
  });
  const outcome = error?.message ?? data;
  return (
    <>
      <Row gap={space.x2} wraps>
        {actions.map((action) => (
          <Button
            key={action.label}
            label={action.label}
            variant="tinted"
            isCompact
            isBusy={isPending && variables.label === action.label}
            isDisabled={isPending}
            onPress={() => mutate(action)}
            style={{ flexGrow: 1 }}
          />
        ))}
      </Row>
      {outcome !== undefined && (
        <AppText role="status" variant="noteStrong" tone={error ? 'danger' : 'done'} selectable>
          {outcome}
        </AppText>
      )}
    </>
  );
}
