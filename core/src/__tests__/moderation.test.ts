import { expect, test } from 'vitest';
import { getStateAfterDecision } from '../moderation';

const autoHiddenCase = {
  status: 'open',
  hiddenBy: 'reports',
  hasMessage: true,
  isEscalated: true,
} as const;

test("an owner's decision leaves an escalated case open", () => {
  expect(getStateAfterDecision(autoHiddenCase, 'owner', 'restore')).toEqual({
    status: 'open',
    hiddenBy: null,
  });
});

test('dismissing undoes automatic hiding', () => {
  expect(getStateAfterDecision(autoHiddenCase, 'moderator', 'dismiss')).toEqual({
    status: 'dismissed',
    hiddenBy: null,
  });
});

test("dismissing keeps the owner's decision to hide", () => {
  const current = { ...autoHiddenCase, hiddenBy: 'owner' } as const;

  expect(getStateAfterDecision(current, 'moderator', 'dismiss').hiddenBy).toBe('owner');
});

test('a case without a message hides nothing', () => {
  const current = { ...autoHiddenCase, hiddenBy: null, hasMessage: false };

  expect(getStateAfterDecision(current, 'moderator', 'suspend')).toEqual({
    status: 'actioned',
    hiddenBy: null,
  });
});
