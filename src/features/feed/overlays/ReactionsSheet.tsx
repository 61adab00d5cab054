import type { Reaction } from '@wayfellow/core/contracts/feed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Flex';
import { Sheet } from '@/components/Sheet';
import { useUser } from '@/hooks/appContext';
import { space } from '@/theme';

interface ReactionsSheetProps {
  reactions: Reaction[];
  onClose(): void;
}

/** Who reacted, and with what. */
export function ReactionsSheet({ reactions, onClose }: ReactionsSheetProps): ReactElement {
  const { t } = useTranslation('feed');
  const viewer = useUser();
  return (
    <Sheet title={t('reactions.title')} onClose={onClose}>
      <Column gap={space.x3} tabIndex={0}>
        {reactions.length === 0 && <AppText tone="textMuted">{t('reactions.none')}</AppText>}
        {reactions.map(({ userId, displayName, emoji }) => (
          <Row key={userId} accessible gap={space.x3}>
            <Avatar id={userId} name={userId === viewer.id ? viewer.displayName : displayName} />
            <Column fills>
              <AppText variant="bodyStrong">{displayName}</AppText>
            </Column>
            <AppText variant="heading">{emoji}</AppText>
          </Row>
        ))}
      </Column>
    </Sheet>
  );
}
