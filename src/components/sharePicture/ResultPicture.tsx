import type { Award } from '@wayfellow/core/contracts/motivation';
import type { TeamLabel } from '@wayfellow/core/contracts/teams';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '@/hooks/appContext';
import { formatMemberNames, moveViewerFirst } from '@/lib/memberNames';
import { space, usePalette } from '@/theme';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { BrandMark } from '../BrandMark';
import { Column, Row } from '../Flex';
import { GradientFill } from '../GradientFill';
import { IconTile } from '../Icon';
import { TeamTile } from '../teams/TeamMarks';

interface PictureRow {
  title: string;
  value: string;
  members: Award['members'];
}

interface TeamPictureRow extends Omit<PictureRow, 'members'> {
  team: TeamLabel;
}

export interface PictureContent {
  groupName: string;
  title: string;
  dates: string;
  isProvisional: boolean;
  total?: { figure: string; label: string };
  rows: readonly (PictureRow | TeamPictureRow)[];
}

const AVATAR_SIZE = 34;

/** The picture is for other people, so it ignores the sharer's text size. */
function PictureText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText allowFontScaling={false} {...props} />;
}

function RowText({
  row,
  names,
}: {
  row: PictureRow | TeamPictureRow;
  names: string;
}): ReactElement {
  return (
    <Column fills>
      <Row justify="space-between" wraps style={styles.labels}>
        <PictureText variant="note" tone="textMuted">
          {row.title}
        </PictureText>
        <PictureText variant="noteStrong" tone="accent">
          {row.value}
        </PictureText>
      </Row>
      <PictureText variant="smallStrong" numberOfLines={2}>
        {names}
      </PictureText>
    </Column>
  );
}

function TeamRow({ row }: { row: TeamPictureRow }): ReactElement {
  return (
    <Row gap={space.x3}>
      <TeamTile color={row.team.color} size={AVATAR_SIZE} />
      <RowText row={row} names={row.team.name} />
    </Row>
  );
}

function ResultRow({ row, showsOthers }: { row: PictureRow; showsOthers: boolean }): ReactElement {
  const { t } = useTranslation('finale');
  const { userId } = useAccount();
  const [firstMember] = moveViewerFirst(row.members, userId);
  const visibleMember = showsOthers || firstMember?.userId === userId ? firstMember : undefined;

  function getNames(): string {
    const count = row.members.length;
    if (!visibleMember) return t('share.friends', { count });
    if (showsOthers || count === 1) return formatMemberNames(row.members, userId);
    return t('share.withFriends', { name: visibleMember.displayName, count: count - 1 });
  }

  return (
    <Row gap={space.x3}>
      {visibleMember?.displayName ? (
        <Avatar id={visibleMember.userId} name={visibleMember.displayName} size={AVATAR_SIZE} />
      ) : (
        <Column style={styles.placeholder}>
          <IconTile name="person" size={AVATAR_SIZE} />
        </Column>
      )}
      <RowText row={row} names={getNames()} />
    </Row>
  );
}

interface ResultPictureProps {
  content: PictureContent;
  /** Whether members other than the viewer appear with their name and photo. */
  showsOthers: boolean;
}

export function ResultPicture({ content, showsOthers }: ResultPictureProps): ReactElement {
  const { t } = useTranslation(['finale', 'common']);
  const palette = usePalette();
  const { groupName, title, dates, isProvisional, total, rows } = content;
  return (
    <Column style={{ backgroundColor: palette.panel }}>
      <GradientFill style={styles.section}>
        <Column>
          <PictureText variant="tiny" tone="onAccent">
            {groupName}
          </PictureText>
          <PictureText variant="heading" tone="onAccent">
            {title}
          </PictureText>
          <PictureText variant="note" tone="onAccent">
            {isProvisional ? t('share.provisionalDates', { dates }) : dates}
          </PictureText>
        </Column>
        {total && (
          <Column>
            <PictureText variant="display" tone="onAccent">
              {total.figure}
            </PictureText>
            <PictureText variant="noteStrong" tone="onAccent">
              {total.label}
            </PictureText>
          </Column>
        )}
      </GradientFill>
      <Column style={styles.section}>
        {rows.map((row, index) =>
          'team' in row ? (
            <TeamRow key={index} row={row} />
          ) : (
            <ResultRow key={index} row={row} showsOthers={showsOthers} />
          ),
        )}
        <Row gap={space.x2} justify="flex-end">
          <Column aria-hidden>
            <BrandMark size={20} />
          </Column>
          <PictureText variant="noteStrong" tone="textMuted">
            {t('common:appName')}
          </PictureText>
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: space.x5, paddingVertical: space.x4, gap: space.x2 },
  placeholder: { borderRadius: AVATAR_SIZE / 2, overflow: 'hidden' },
  labels: { columnGap: space.x2 },
});
