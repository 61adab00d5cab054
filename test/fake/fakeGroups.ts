import { randomInt, randomUUID } from 'node:crypto';
import { DEFAULT_TARGETS, INITIAL_RULE_DATE } from '@wayfellow/core/challenges';
import { groupRoutes, type Group } from '@wayfellow/core/contracts/groups';
import { DAY_MS, toIsoInstant } from '@wayfellow/core/dates';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
  parseInviteCode,
} from '@wayfellow/core/inviteCode';
import { MAX_GROUP_MEMBERS } from '@wayfellow/core/limits';
import type { FakeEmitter } from './fakeEmitter';
import { rejectRequest, type AddFakeRoute, type FakeGroup, type FakeState } from './fakeState';

function toGroup(group: FakeGroup, viewerId: string): Group {
  const isOwner = group.ownerId === viewerId;
  return {
    ...group,
    imageUrl: null,
    inviteCode: isOwner ? group.inviteCode : null,
    inviteUrl: isOwner ? `http://localhost/invite/${group.inviteCode}` : null,
    inviteExpiresAt: isOwner ? group.inviteExpiresAt : null,
    maxMembers: MAX_GROUP_MEMBERS,
    memberCount: group.joinedAtByUserId.size,
    role: isOwner ? 'owner' : 'member',
    joinedDate: group.joinedAtByUserId.get(viewerId)!.slice(0, 10),
  };
}

export function addGroupRoutes(addRoute: AddFakeRoute, state: FakeState, emitter: FakeEmitter) {
  const replacedCodes = new Set<string | undefined>();

  function createInvite() {
    const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
    return {
      inviteCode: Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join(''),
      inviteExpiresAt: toIsoInstant(state.clock.now() + INVITE_LIFETIME_DAYS * DAY_MS),
    };
  }

  addRoute(groupRoutes.listGroups, ({ viewer }) => ({
    groups: [...state.groups.values()]
      .filter((group) => group.joinedAtByUserId.has(viewer.id))
      .map((group) => toGroup(group, viewer.id)),
  }));
  addRoute(groupRoutes.createGroup, ({ viewer, body }) => {
    const group: FakeGroup = {
      ...createInvite(),
      id: body.id ?? randomUUID(),
      name: body.name,
      ownerId: viewer.id,
      createdAt: state.getNow(),
      rules: (['daily', 'weekly'] as const).map((period) => ({
        ...(body[period] ?? DEFAULT_TARGETS[period]),
        period,
        effectiveFrom: INITIAL_RULE_DATE,
      })),
      joinedAtByUserId: new Map([[viewer.id, state.getNow()]]),
    };
    state.groups.set(group.id, group);
    return toGroup(group, viewer.id);
  });
  addRoute(groupRoutes.joinGroup, ({ viewer, body }) => {
    const code = parseInviteCode(body.code);
    const group =
      [...state.groups.values()].find(({ inviteCode }) => inviteCode === code) ??
      rejectRequest(422, replacedCodes.has(code) ? 'invite_replaced' : 'invite_invalid');
    if (!group.joinedAtByUserId.has(viewer.id)) {
      if (group.inviteExpiresAt <= state.getNow()) rejectRequest(422, 'invite_expired');
      group.joinedAtByUserId.set(viewer.id, state.getNow());
      emitter.sendToRoom(group.id, () => ({ type: 'group.changed', data: { groupId: group.id } }));
    }
    return toGroup(group, viewer.id);
  });
  addRoute(groupRoutes.regenerateInvite, ({ viewer, params }) => {
    const group = state.getGroup(params.id, viewer);
    replacedCodes.add(group.inviteCode);
    return toGroup(Object.assign(group, createInvite()), viewer.id);
  });
  addRoute(groupRoutes.removeMember, ({ viewer, params: { id: groupId, userId } }) => {
    state.getGroup(groupId, viewer).joinedAtByUserId.delete(userId);
    emitter.sendToUser(userId, { type: 'membership.ended', data: { groupId } });
  });

  addRoute(groupRoutes.listMembers, ({ viewer, params }) => {
    const group = state.getGroup(params.id, viewer);
    const members = [...group.joinedAtByUserId].map(([userId, joinedAt]) => ({
      userId,
      displayName: state.users.get(userId)!.displayName,
      role: toGroup(group, userId).role,
      joinedAt,
    }));
    return { members };
  });
}
