/** Whitespace, format and control characters, variation selectors, fillers and the blank Braille cell. */
const INVISIBLE_TEXT_PATTERN = /^(?:[\s\p{Cf}\p{Cc}\u115F\u1160\u2800\u3164\uFFA0]|\p{Mn})*$/u;

export function hasVisibleText(text: string): boolean {
  return !INVISIBLE_TEXT_PATTERN.test(text);
}

/** Where `text` has `@NAME` for one of `names`, in any case. The longest name wins, so "@Ann Lee" is not Ann. */
export function findMentions(
  text: string,
  names: readonly string[],
): { start: number; end: number; name: string }[] {
  const longestFirst = [...names].sort((first, second) => second.length - first.length);
  return [...text.matchAll(/(^|[^\p{L}\p{N}])@/gu)].flatMap((match) => {
    const nameStart = match.index + match[0].length;
    const name = longestFirst.find(
      (candidate) =>
        text.slice(nameStart, nameStart + candidate.length).toLowerCase() ===
          candidate.toLowerCase() &&
        !/^[\p{L}\p{N}]/u.test(text.slice(nameStart + candidate.length)),
    );
    return name ? [{ start: nameStart - 1, end: nameStart + name.length, name }] : [];
  });
}

/** The part of a name that has been typed after a trailing `@`. */
export function findMentionPrefix(draft: string): string | undefined {
  return /(?:^|\s)@([^\s@]*)$/.exec(draft)?.[1];
}
