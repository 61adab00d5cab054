import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApiImage } from '@/components/ApiImage';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Flex';
import { Icon, IconTile } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { Tag } from '@/components/Tag';
import { useNow } from '@/hooks/useNow';
import { formatTimeAgo } from '@/lib/format';
import { radii, space, usePalette } from '@/theme';
import { CaseActions, type CaseProps } from './CaseActions';

/** What was reported and why, with the owner's choices. */
export function CaseCard(props: CaseProps): ReactElement {
  const { t } = useTranslation(['safety', 'common']);
  const palette = usePalette();
  const now = useNow();
  const { target, message, profilePhotoUrl, reports, isEscalated, createdAt } = props.reportCase;
  const wellStyle = { backgroundColor: palette.fill };

  return (
    <Panel>
      <Row gap={space.x3}>
        {target ? (
          <Avatar id={target.userId} name={target.displayName} />
        ) : (
          <IconTile name="person" tone="textMuted" />
        )}
        <Column fills>
          <AppText variant="bodyStrong">{target?.displayName ?? t('common:deletedMember')}</AppText>
          <AppText variant="note" tone="textMuted">
            {t(message ? 'review.messageReported' : 'review.memberReported', {
              timeAgo: formatTimeAgo(createdAt, now),
            })}
          </AppText>
        </Column>
      </Row>
      {(isEscalated || message?.hidden || message?.erased) && (
        <Row gap={space.x2} wraps>
          {message?.hidden && <Tag label={t('review.hiddenTag')} icon="eye-off" tone="danger" />}
          {message?.erased && <Tag label={t('review.erasedTag')} icon="trash" tone="textMuted" />}
          {isEscalated && <Tag label={t('review.escalatedTag')} icon="shield" tone="textMuted" />}
        </Row>
      )}
      {message?.body ? (
        <View style={[styles.quote, wellStyle]}>
          <AppText>{message.body}</AppText>
        </View>
      ) : null}
      {message?.imageUrl ? (
        <ApiImage
          path={message.imageUrl}
          alt={t('review.photo')}
          contentFit="contain"
          cachePolicy="memory"
          style={[styles.photo, wellStyle]}
        />
      ) : null}
      {profilePhotoUrl ? (
        <ApiImage
          path={profilePhotoUrl}
          alt={t('review.profilePhoto')}
          cachePolicy="none"
          style={[styles.profilePhoto, wellStyle]}
        />
      ) : null}
      {reports.map(({ reason, note }, index) => {
        const reasonLabel = t(`reasons.${reason}.label`);
        return (
          <Row key={index} gap={space.x2} align="flex-start">
            <Icon name="flag-outline" tone="textMuted" size={18} />
            <AppText variant="small" tone="textMuted" style={styles.report}>
              {note ? t('review.reasonWithNote', { reason: reasonLabel, note }) : reasonLabel}
            </AppText>
          </Row>
        );
      })}
      <CaseActions {...props} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  quote: { borderRadius: radii.field, padding: space.x3 },
  photo: { height: 200, borderRadius: radii.field },
  profilePhoto: { width: 160, height: 160, alignSelf: 'center', borderRadius: radii.field },
  report: { flex: 1 },
});
