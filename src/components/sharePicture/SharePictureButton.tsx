import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount, useServices } from '@/hooks/appContext';
import { PaletteContext, radii, useChosenPalette, usePalette } from '@/theme';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { IconButton } from '../IconButton';
import { MenuSwitch } from '../Menu';
import { Sheet } from '../Sheet';
import { ResultPicture, type PictureContent } from './ResultPicture';

interface SharePictureProps {
  content: PictureContent;
  fileName: string;
}

/** The preview is the view that is captured, so the picture holds nothing that the sharer has not seen. */
function SharePictureForm({ content, fileName }: SharePictureProps): ReactElement {
  const { t } = useTranslation('finale');
  const { sharing } = useServices();
  const { userId } = useAccount();
  const palette = usePalette();
  const picturePalette = useChosenPalette('light');
  const pictureRef = useRef<View>(null);
  const [showsOthers, setShowsOthers] = useState(false);
  const share = useMutation({ mutationFn: () => sharing.sharePicture(pictureRef, fileName) });
  const hasOthers = content.rows.some(
    (row) => 'members' in row && row.members.some((member) => member.userId !== userId),
  );

  return (
    <>
      <View
        role="group"
        aria-label={t('share.preview')}
        style={[styles.frame, { borderColor: palette.border }]}
      >
        {/* Android removes a view that draws nothing, and could then not capture it. */}
        <View ref={pictureRef} collapsable={false}>
          <PaletteContext value={picturePalette}>
            <ResultPicture content={content} showsOthers={showsOthers} />
          </PaletteContext>
        </View>
      </View>
      {hasOthers && (
        <MenuSwitch
          label={t('share.showOthers')}
          detail={t('share.showOthersDetail')}
          isOn={showsOthers}
          onChange={setShowsOthers}
        />
      )}
      {share.isError && <Callout icon="alert-circle" tone="danger" message={t('share.failed')} />}
      <Button
        label={t('share.submit')}
        icon="share-outline"
        isBusy={share.isPending}
        onPress={() => share.mutate()}
      />
    </>
  );
}

/** A header action that previews `content` as a picture and hands it to the share sheet. */
export function SharePictureButton({
  label,
  ...formProps
}: SharePictureProps & { label: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="share-outline" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <SharePictureForm {...formProps} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.field, borderWidth: 1, overflow: 'hidden' },
});
