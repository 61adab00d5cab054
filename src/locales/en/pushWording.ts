import { challengesStrings } from './challenges';
import { healthStrings } from './health';
import { noticesStrings } from './notices';
import { progressStrings } from './progress';

interface Strings {
  [key: string]: string | Strings;
}

const PUSH_WORDS: Record<string, string> = { step: 'push', steps: 'pushes', Steps: 'Pushes' };
/** Not the placeholder `{{steps}}`. */
const STEP_WORD_PATTERN = /\b(steps?|Steps)\b(?!\}\})/g;

function replaceStepWords(strings: Strings): Strings {
  return Object.fromEntries(
    Object.entries(strings).map(([key, value]) => [
      key,
      typeof value === 'string'
        ? value.replace(STEP_WORD_PATTERN, (word) => PUSH_WORDS[word] ?? word)
        : replaceStepWords(value),
    ]),
  );
}

/** The namespaces about the member's own activity, for a member who counts wheelchair pushes. */
export const englishWithPushes = replaceStepWords({
  challenges: challengesStrings,
  health: healthStrings,
  notices: noticesStrings,
  progress: progressStrings,
});
