import { findMentionPrefix } from '@wayfellow/core/messageText';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { useAccount } from '@/hooks/appContext';
import { useMembers } from '@/hooks/queries';
import { space } from '@/theme';

interface MentionSuggestionsProps {
  groupId: string;
  draft: string;
  onChange(draft: string): void;
}

/** Completes a name that is being typed after an `@`. */
export function MentionSuggestions({
  groupId,
  draft,
  onChange,
}: MentionSuggestionsProps): ReactElement | null {
  const viewerId = useAccount().userId;
  const members = useMembers(groupId).data ?? [];
  const prefix = findMentionPrefix(draft);
  if (prefix === undefined) return null;
  const matches = members.filter(
    ({ userId, displayName }) =>
      userId !== viewerId && displayName.toLowerCase().startsWith(prefix.toLowerCase()),
  );

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: space.x2 }}
    >
      {matches.map(({ userId, displayName }) => (
        <Button
          key={userId}
          label={`@${displayName}`}
          variant="tinted"
          isCompact
          onPress={() => onChange(`${draft.slice(0, draft.length - prefix.length)}${displayName} `)}
        />
      ))}
    </ScrollView>
  );
}
