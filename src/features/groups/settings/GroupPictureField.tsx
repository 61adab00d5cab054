import { useMutation } from '@tanstack/react-query';
import type { Group } from '@wayfellow/core/contracts/groups';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAccount, useServices } from '@/hooks/appContext';
import { setGroupPhoto, updateGroup } from '@/queries/groupWrites';
import { showErrorToast } from '@/store/toastStore';
import { GroupAvatar } from '../GroupAvatar';
import { PICTURE_SIZE, PictureEditor } from '../PictureEditor';

/** Saves a new picture at once, and asks before deleting one. */
export function GroupPictureField({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('groups');
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const services = useServices();
  const { photoPicker, photoFiles } = services;
  const account = useAccount();
  const replacement = useMutation({
    async mutationFn() {
      const photo = await photoPicker.pickPhoto({ isSquare: true });
      if (photo)
        await setGroupPhoto(account, services, group.id, photo).finally(() =>
          photoFiles.remove(photo.fileName),
        );
    },
    onError: showErrorToast,
  });

  return (
    <>
      <PictureEditor
        hasPicture={group.imageUrl !== null}
        isBusy={replacement.isPending}
        onPick={() => replacement.mutate()}
        onRemove={() => setIsConfirmingRemoval(true)}
      >
        <GroupAvatar group={group} size={PICTURE_SIZE} />
      </PictureEditor>
      {isConfirmingRemoval && (
        <ConfirmSheet
          title={t('picture.removeTitle')}
          message={t('picture.removeMessage')}
          confirmLabel={t('picture.remove')}
          isDestructive
          onConfirm={() => updateGroup(account, group.id, { imageId: null })}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
