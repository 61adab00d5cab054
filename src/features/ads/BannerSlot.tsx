import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import { FrostedPanel } from '@/components/FrostedPanel';
import { Icon } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { radii, space } from '@/theme';

// The banner floats over the page, so large text must not let it cover the content.
const MAX_FONT_SCALE = 1.2;

/** Pinned above the tab bar. It takes no props, so no health context can reach it. */
export function BannerSlot(): ReactElement {
  const { t } = useTranslation('ads');
  return (
    <FrostedPanel role="complementary" aria-label={t('label')} style={styles.banner}>
      <Icon name="trail-sign" tone="accent" size={16} />
      <Column fills>
        <AppText
          variant="noteStrong"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t('title')}
        </AppText>
      </Column>
      <Tag label={t('badge')} tone="textMuted" />
    </FrostedPanel>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.x2,
    borderRadius: radii.capsule,
    padding: space.x1,
    paddingLeft: space.x4,
  },
});
