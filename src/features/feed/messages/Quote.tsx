import type { Message } from '@wayfellow/core/contracts/feed';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import { useAccount } from '@/hooks/appContext';
import { space, usePalette } from '@/theme';
import { describeHighlight } from '../highlights/highlightDetails';
import { getAuthorName } from './messageDetails';

interface QuoteProps {
  quote: NonNullable<Message['replyTo']>;
  isOnAccent?: boolean;
}

function describeQuote(
  { body, highlight, authorId, authorName }: QuoteProps['quote'],
  viewerId: string,
): string {
  if (highlight) return describeHighlight(highlight, authorName, authorId === viewerId);
  return body === null ? t('feed:quote.unavailable') : body || t('feed:quote.photo');
}

export function Quote({ quote, isOnAccent }: QuoteProps): ReactElement {
  const palette = usePalette();
  const { userId } = useAccount();
  return (
    <Column
      accessible
      style={[styles.quote, { borderColor: isOnAccent ? palette.onAccent : palette.accent }]}
    >
      {quote.body !== null && !quote.highlight && (
        <AppText variant="noteStrong" tone={isOnAccent ? 'onAccent' : 'accent'} numberOfLines={1}>
          {getAuthorName(quote)}
        </AppText>
      )}
      <AppText variant="note" tone={isOnAccent ? 'onAccent' : 'textMuted'} numberOfLines={2}>
        {describeQuote(quote, userId)}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: 3, paddingLeft: space.x2, marginHorizontal: 14, marginTop: 10 },
});
