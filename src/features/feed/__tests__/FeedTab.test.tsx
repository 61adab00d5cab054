import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { DAY_MS } from '@wayfellow/core/dates';
import { createFakeGroup, renderApp, runAndSettle } from '../../../../test/support/renderApp';
import { listBodies, listMessages, sendChat } from '../../../../test/support/testMessages';

/** Ana has the feed open, with one message by Ben. */
async function openFeed() {
  const fixture = await createFakeGroup();
  const message = await sendChat(fixture.ben, fixture.group.id, 'Morning!');
  await renderApp(fixture.ana, `/group/${fixture.group.id}`);
  await screen.findByText('Morning!');
  return { ...fixture, message };
}

function pressButton(name: string | RegExp) {
  return runAndSettle(() => fireEvent.press(screen.getByRole('button', { name })));
}

async function typeAndSend(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');
}

async function toggleThumbsUp() {
  await pressButton(/Morning!/);
  await runAndSettle(() => fireEvent.press(screen.getByLabelText('React with 👍')));
}

test('a sent message is shown once and the composer is cleared', async () => {
  const { ben, group } = await openFeed();

  await typeAndSend(' On my way ');

  expect(screen.getAllByText('On my way')).toHaveLength(1);
  expect(screen.getByLabelText('Message').props.value).toBe('');
  expect(await listBodies(ben, group.id)).toEqual(['On my way', 'Morning!']);
});

test('a message that is too long says by how much and is not sent', async () => {
  const { ben, group } = await openFeed();

  await typeAndSend('🥾'.repeat(1002));

  expect(screen.getByText('That is 2 characters too long.')).toBeTruthy();
  expect(await listBodies(ben, group.id)).toEqual(['Morning!']);
});

test('a rejected write in the middle of the queue holds up nothing and keeps its text', async () => {
  const { ana, ben, group } = await openFeed();
  await runAndSettle(() => ana.setOnline(false));
  for (const text of ['First', 'Second', 'Third']) await typeAndSend(text);
  // The server rejects the emptied body.
  ana.setInterceptor((config, send) =>
    send({ ...config, data: config.data?.replace('Second', '') }),
  );

  await runAndSettle(() => ana.setOnline(true));

  expect(await listBodies(ben, group.id)).toEqual(['Third', 'First', 'Morning!']);
  expect(screen.getByText('Second')).toBeTruthy();
  expect(screen.getByText("A message can't be empty.")).toBeTruthy();

  ana.setInterceptor(undefined);
  await pressButton('Retry');

  expect(await listBodies(ben, group.id)).toContain('Second');
  expect(screen.queryByText('Not sent')).toBeNull();
});

test('a reaction made offline shows at once and is sent later', async () => {
  const { ana, ben, group } = await openFeed();
  await runAndSettle(() => ana.setOnline(false));

  await toggleThumbsUp();
  expect(screen.getByLabelText('Reactions: 👍 1. Yours is pending.')).toBeTruthy();
  await runAndSettle(() => ana.setOnline(true));

  const { messages } = await listMessages(ben, group.id);
  expect(messages).toMatchObject([{ reactions: [{ userId: ana.id, emoji: '👍' }] }]);
});

test('choosing the current reaction removes it', async () => {
  await openFeed();
  await toggleThumbsUp();

  await toggleThumbsUp();

  expect(screen.queryByLabelText(/^Reactions/)).toBeNull();
});

test('a rejected reaction shows its reason until it is discarded', async () => {
  const { ana, ben } = await openFeed();
  await ben.call(safetyRoutes.blockUser, { params: { userId: ana.id } });

  await toggleThumbsUp();
  expect(screen.getByText("You can't react to this message.")).toBeTruthy();
  await pressButton('Discard');

  expect(screen.queryByText(/👍/)).toBeNull();
});

test('deleting while offline says that it needs a connection', async () => {
  const { ana } = await openFeed();
  await typeAndSend('Oops');
  await runAndSettle(() => ana.setOnline(false));

  await pressButton(/Oops/);
  await pressButton(/Delete/);
  await pressButton('Delete');

  expect(screen.getByText(/This needs a connection/)).toBeTruthy();
});

test('hiding a message removes its text, also from its open menu', async () => {
  const { server, ana, message } = await openFeed();
  await pressButton(/Morning!/);

  const data = { ...message, hidden: true, body: '', changedAt: '2100-01-01T00:00:00.000Z' };
  await runAndSettle(() => server.emitter.sendToUser(ana.id, { type: 'message.hidden', data }));

  expect(screen.queryByText('Morning!')).toBeNull();
  expect(screen.getByText('This message was hidden after a report')).toBeTruthy();
});

test('an offensive message is folded behind Show', async () => {
  const { server, ana, message } = await openFeed();
  const data = { ...message, id: randomUUID(), body: 'Rude words', offensive: true };

  await runAndSettle(() => server.emitter.sendToUser(ana.id, { type: 'message.new', data }));
  expect(screen.queryByText('Rude words')).toBeNull();
  await pressButton(/Show/);

  expect(screen.getByText('Rude words')).toBeTruthy();
});

test('each day starts with a divider', async () => {
  const { server, ana, ben, group } = await createFakeGroup();
  await sendChat(ben, group.id, 'Good night');
  server.clock.setTime(server.clock.now() + DAY_MS);
  await sendChat(ben, group.id, 'Good morning');
  await sendChat(ben, group.id, 'Good walk');

  await renderApp(ana, `/group/${group.id}`);

  expect(await screen.findAllByText(/^Yesterday/)).toHaveLength(1);
  expect(screen.getAllByText('Today')).toHaveLength(1);
});

test("a rename shows on the author's loaded messages", async () => {
  const { server, ana, ben, group } = await openFeed();
  await ben.call(accountRoutes.updateMe, { body: { displayName: 'Benedict' } });

  const frame = { type: 'group.changed', data: { groupId: group.id } } as const;
  await runAndSettle(() => server.emitter.sendToUser(ana.id, frame));

  expect(screen.getByText('Benedict')).toBeTruthy();
});
