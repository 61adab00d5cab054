import { useMutation } from '@tanstack/react-query';
import type { Group } from '@wayfellow/core/contracts/groups';
import type { ReactElement } from 'react';
import { useAccount, useServices } from '@/hooks/appContext';
import { setGroupPhoto, updateGroup } from '@/queries/groupWrites';
import { showErrorToast } from '@/store/toastStore';
import { GroupAvatar } from '../GroupAvatar';
import { PICTURE_SIZE, PictureEditor } from '../PictureEditor';

/** Saves each change to the group's picture at once. */
export function GroupPictureField({ group }: { group: Group }): ReactElement {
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
  const removal = useMutation({
    mutationFn: () => updateGroup(account, group.id, { imageId: null }),
    onError: showErrorToast,
  });

  return (
    <PictureEditor
      hasPicture={group.imageUrl !== null}
      isBusy={replacement.isPending || removal.isPending}
      onPick={() => replacement.mutate()}
      onRemove={() => removal.mutate()}
    >
      <GroupAvatar group={group} size={PICTURE_SIZE} />
    </PictureEditor>
  );
}
