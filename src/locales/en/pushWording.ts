import { challengesStrings } from './challenges';
import { commonStrings } from './common';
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
  challenges: {
    ...challengesStrings,
    receipt: {
      ...challengesStrings.receipt,
      noSourcesToday: 'Nothing has counted yet today. Head out for a while, then sync.',
    },
  },
  common: {
    rejectReasons: {
      ...commonStrings.rejectReasons,
      cadence: 'It has more than 250 pushes a minute, which is faster than anyone can push.',
    },
  },
  health: healthStrings,
  notices: noticesStrings,
  progress: {
    ...progressStrings,
    bars: { ...progressStrings.bars, empty: 'Your next pushes will show here.' },
  },
  trackers: { lastInstruction: 'Move around for a minute, then tap Check again.' },
});
