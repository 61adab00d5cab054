import { useMutation } from '@tanstack/react-query';
import { createTextSchema } from '@wayfellow/core/contracts/common';
import { MAX_MESSAGE_LENGTH } from '@wayfellow/core/contracts/feed';
import { hasVisibleText } from '@wayfellow/core/messageText';
import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { getDraft, setDraft } from '@/client/localStores';
import { Button } from '@/components/Button';
import { Callout, ErrorCallout } from '@/components/Callout';
import { FormField } from '@/components/FormField';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { useAccount, useServices } from '@/hooks/appContext';
import { createFormResolver } from '@/lib/formResolver';
import { radii, space } from '@/theme';
import { LocalPhoto } from '../outbox/LocalPhoto';

const postFormSchema = z.object({ body: createTextSchema('post', 0, MAX_MESSAGE_LENGTH) });

/** Closing the sheet keeps a text as a draft. With a photo it asks first, and then discards both. */
export function PostSheet({
  groupId,
  onClose,
}: {
  groupId: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('feed');
  const account = useAccount();
  const { photoPicker, photoFiles } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(postFormSchema),
    defaultValues: { body: getDraft(account, groupId, 'post') },
  });
  const text = useWatch({ control, name: 'body' });
  const photoSelection = useMutation({
    mutationFn: () => photoPicker.pickPhoto({ isSquare: false }),
  });
  const photo = photoSelection.data ?? null;
  const submission = useMutation({
    mutationFn: (body: string) =>
      account.queue.enqueue('message', { groupId, kind: 'post', body, photo }),
    onSuccess() {
      setDraft(account, groupId, 'post', '');
      onClose();
    },
  });

  useEffect(() => setDraft(account, groupId, 'post', text), [account, groupId, text]);

  function removePhoto(): void {
    if (photo && !submission.isPending) photoFiles.remove(photo.fileName).catch(() => undefined);
    photoSelection.reset();
  }

  function cancelPost(): void {
    if (photo) setDraft(account, groupId, 'post', '');
    removePhoto();
    onClose();
  }

  return (
    <Sheet title={t('post.title')} hasChanges={photo !== null} onClose={cancelPost}>
      <FormField
        control={control}
        name="body"
        label={t('post.label')}
        placeholder={t('post.placeholder')}
        multiline
      />
      {photo ? (
        <View style={styles.preview}>
          <LocalPhoto photo={photo} />
          <View style={styles.removeButton}>
            <IconButton icon="trash-outline" label={t('post.removePhoto')} onPress={removePhoto} />
          </View>
        </View>
      ) : (
        <Button
          label={t('post.addPhoto')}
          icon="image"
          variant="tinted"
          isBusy={photoSelection.isPending}
          onPress={() => photoSelection.mutate()}
        />
      )}
      {photoSelection.isError && (
        <Callout icon="alert-circle" tone="danger" message={t('post.photoError')} />
      )}
      <ErrorCallout error={submission.error} />
      <Button
        label={t('post.submit')}
        isBusy={submission.isPending}
        isDisabled={photoSelection.isPending || (!photo && !hasVisibleText(text))}
        onPress={handleSubmit(({ body }) => submission.mutate(body))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.field, overflow: 'hidden' },
  removeButton: { position: 'absolute', top: space.x2, right: space.x2 },
});
