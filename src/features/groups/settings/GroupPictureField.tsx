import { useMutation } from '@tanstack/react-query';
import type { Group } from '@wayfellow/core/contracts/groups';
import type { ReactElement } from 'react';
import { useServices } from '@/lib/appContext';
import { showErrorToast } from '@/store/toastStore';
import { GroupAvatar } from '../GroupAvatar';
import { PICTURE_SIZE, PictureEditor } from '../PictureEditor';
import { useGroupActions } from '../useGroupActions';

/** Saves each change to the group's picture at once. */
export function GroupPictureField({ group }: { group: Group }): ReactElement {
  const { photoPicker, photoFiles } = useServices();
  const { setPhoto, updateGroup } = useGroupActions();
  const replacement = useMutation({
    async mutationFn() {
      const photo = await photoPicker.pickPhoto({ isSquare: true });
      if (photo) await setPhoto(group.id, photo).finally(() => photoFiles.remove(photo.fileName));
    },
    onError: showErrorToast,
  });
  const removal = useMutation({
    mutationFn: () => updateGroup(group.id, { imageId: null }),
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
