import type { Message } from '@wayfellow/core/contracts/feed';
import { compareStarts } from '@wayfellow/core/evidence/sample';
import { findMentions } from '@wayfellow/core/messageText';
import { openURL } from 'expo-linking';
import { find as findLinks } from 'linkifyjs';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useMemberNames } from '@/hooks/queries';
import { showErrorToast } from '@/store/toastStore';
import { fontFamilies } from '@/theme';

interface TextRange {
  start: number;
  end: number;
  /** Undefined for a mention. */
  href?: string;
}

export function listWebLinks(body: string): ReturnType<typeof findLinks> {
  return findLinks(body, 'url', { defaultProtocol: 'https' }).filter(({ href }) =>
    /^https?:\/\//i.test(href),
  );
}

/** A message's body for the inside of an AppText, with its web links tappable and its mentions bold. */
export function MessageText({ message: { body, groupId } }: { message: Message }): ReactElement {
  const names = useMemberNames(groupId);
  const ranges: TextRange[] = [...listWebLinks(body), ...findMentions(body, names)];
  const parts: ReactNode[] = [];
  let position = 0;

  for (const { start, end, href } of ranges.sort(compareStarts)) {
    if (start < position) continue;
    const text = body.slice(start, end);
    parts.push(
      body.slice(position, start),
      href ? (
        <Text
          key={start}

          style={styles.link}
          onPress={(event) => {
            event.stopPropagation();
            openURL(href).catch(showErrorToast);
          }}
        >
          {text}
        </Text>
      ) : (
        <Text key={start} style={styles.mention}>
          {text}
        </Text>
      ),
    );
    position = end;
  }
  return (
    <>
      {parts}
      {body.slice(position)}
    </>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  mention: { fontFamily: fontFamilies.heavy },
});
