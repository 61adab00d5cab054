import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { space } from '@/theme';

export const PICTURE_SIZE = 96;

interface PictureEditorProps {
  hasPicture: boolean;
  isBusy: boolean;
  onPick(): void;
  onRemove(): void;
  /** The picture or its placeholder, PICTURE_SIZE square. */
  children: ReactNode;
}

export function PictureEditor({
  hasPicture,
  isBusy,
  onPick,
  onRemove,
  children,
}: PictureEditorProps): ReactElement {
  const { t } = useTranslation('groups');
  return (
    <Column align="center" gap={space.x3}>
      {children}
      <Row gap={space.x2}>
        <Button
          label={t(hasPicture ? 'picture.change' : 'picture.add')}
          icon="image-outline"
          variant="tinted"
          isCompact
          isBusy={isBusy}
          onPress={onPick}
        />
        {hasPicture && (
          <IconButton
            icon="trash-outline"
            label={t('picture.remove')}
            isDisabled={isBusy}
            onPress={onRemove}
          />
        )}
      </Row>
    </Column>
  );
}
