import { safetyRoutes, type OwnerAction } from '@wayfellow/core/contracts/safety';
import { createGroup } from './testGroups';
import { listBodies, sendChat } from './testMessages';
import { createUser, type ReachableServer, type TestUser } from './testUsers';

export const REPORTED_TEXT = 'Buy my miracle pills';

/** A group of Ana (the owner), Ben, Dev and Eli, in which Cleo has posted one message. */
export async function createReportScenario(server: ReachableServer, { body = REPORTED_TEXT } = {}) {
  const [owner, ben, author, dev, eli] = await Promise.all([
    createUser(server, 'Ana'),
    createUser(server, 'Ben'),
    createUser(server, 'Cleo'),
    createUser(server, 'Dev'),
    createUser(server, 'Eli'),
  ]);
  const { id: groupId } = await createGroup(owner, [ben, author, dev, eli]);
  const params = { id: groupId };

  const { id: messageId } = await sendChat(author, groupId, body);

  function report(reporter: TestUser, fields = {}) {
    return reporter.call(safetyRoutes.createReport, {
      body: { groupId, targetUserId: author.id, messageId, reason: 'spam', ...fields },
    });
  }

  function getInbox() {
    return owner.call(safetyRoutes.getReviewInbox, { params });
  }

  return {
    owner,
    author,
    ben,
    dev,
    eli,
    groupId,
    messageId,
    report,
    getInbox,
    async reportUntilHidden() {
      await Promise.all([ben, dev, eli].map((reporter) => report(reporter)));
    },
    /** Applies `action` to the first case in the owner's inbox. */
    async reviewAsOwner(action: OwnerAction) {
      const { openCases, hiddenCases } = await getInbox();
      const { id } = [...openCases, ...hiddenCases][0]!;
      await owner.call(safetyRoutes.reviewCase, { params: { id }, body: { action } });
    },
    async isMessageVisible() {
      return (await listBodies(ben, groupId)).includes(body);
    },
  };
}
