import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { feedRoutes } from '@wayfellow/core/contracts/feed';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { SECOND_MS } from '@wayfellow/core/dates';
import { AxiosError, type AxiosResponse } from 'axios';
import { getDraft } from '@/client/localStores';
import { english } from '@/locales/en/index';
import { setBlocked } from '@/queries/safety';
import {
  advanceTimers,
  createFakeGroup,
  renderApp,
  runAndSettle,
  tapButton,
} from '../../test/support/renderApp';
import { createGroup } from '../../test/support/testGroups';
import { sendChat } from '../../test/support/testMessages';
import { failRequest, respondWithError } from '../../test/support/testPhone';

const PHOTO = { fileName: 'view.jpg', width: 4, height: 3 };

async function openFeed(path?: string) {
  const setup = await createFakeGroup();
  const message = await sendChat(setup.ana, setup.group.id, 'Morning!');
  const { runtime } = await renderApp(setup.ben, path ?? `/group/${setup.group.id}`);
  return { ...setup, message, account: runtime.client.store.getState().account! };
}

describe('a reaction made offline', () => {
  async function reactOffline() {
    const setup = await openFeed();
    const { ben, group, message, account } = setup;
    await runAndSettle(() => ben.setOnline(false));
    await runAndSettle(() =>
      account.queue.enqueue('reaction', { groupId: group.id, messageId: message.id, emoji: '👏' }),
    );
    return setup;
  }

  test('is shown as pending', async () => {
    await reactOffline();

    expect(screen.getByLabelText(/Yours is pending/)).toBeOnTheScreen();
  });

  test('is dropped if its message is deleted meanwhile', async () => {
    const { ana, ben, message, account } = await reactOffline();
    await ana.call(feedRoutes.deleteMessage, { params: message });

    await runAndSettle(() => ben.setOnline(true));

    expect(account.queue.store.getState().writes).toEqual([]);
  });
});

test('a pending message can be cancelled', async () => {
  const { ben, group, account } = await openFeed();
  await runAndSettle(() => ben.setOnline(false));
  await runAndSettle(() =>
    account.queue.enqueue('message', {
      groupId: group.id,
      kind: 'chat',
      body: 'Oops',
      photo: null,
    }),
  );

  await tapButton("Don't send");
  await runAndSettle(() => ben.setOnline(true));

  expect(screen.queryByText('Oops')).toBeNull();
});

describe('while a write keeps getting a 500', () => {
  async function failWrite() {
    const setup = await openFeed();
    const { ben, group, account } = setup;
    ben.setInterceptor((config, send) =>
      config.method === 'post' && config.url!.includes(group.id)
        ? respondWithError(500, 'internal')(config, send)
        : send(config),
    );
    await runAndSettle(() =>
      account.queue.enqueue('message', {
        groupId: group.id,
        kind: 'chat',
        body: 'Stuck',
        photo: null,
      }),
    );
    return setup;
  }

  test('a message to another group is sent', async () => {
    const { ben, account } = await failWrite();
    const { id: groupId } = await createGroup(ben);

    await runAndSettle(() =>
      account.queue.enqueue('message', { groupId, kind: 'chat', body: 'Free', photo: null }),
    );

    expect(account.queue.store.getState().writes).toMatchObject([{ payload: { body: 'Stuck' } }]);
  });

  test('it is marked as failed', async () => {
    await failWrite();

    await advanceTimers(10 * SECOND_MS);

    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });
});

test('cancelling a post during its upload sends nothing, and frees the next message', async () => {
  const { ben, group, account } = await openFeed();
  ben.setInterceptor((config, send) =>
    config.method === 'put'
      ? new Promise((resolve) => config.signal!.addEventListener!('abort', resolve)).then(
          failRequest,
        )
      : send(config),
  );
  await runAndSettle(async () => {
    await account.queue.enqueue('message', {
      groupId: group.id,
      kind: 'post',
      body: 'The view',
      photo: PHOTO,
    });
    await account.queue.enqueue('message', {
      groupId: group.id,
      kind: 'chat',
      body: 'Home now',
      photo: null,
    });
  });

  await runAndSettle(() => account.queue.discard(account.queue.store.getState().writes[0].id));

  const { messages } = await ben.call(feedRoutes.listMessages, { params: group, query: {} });
  expect(messages.map(({ body }) => body)).toEqual(['Home now', 'Morning!']);
});

describe('a post over the daily photo quota', () => {
  async function exceedPhotoQuota() {
    const setup = await openFeed();
    const { ben, group, account } = setup;
    const error = { code: 'rate_limited', message: '', params: { reason: 'daily_quota' } };
    const response: Partial<AxiosResponse> = {
      status: 429,
      data: { error },
      headers: { 'retry-after': '86400' },
    };
    ben.setInterceptor((config, send) =>
      config.url!.includes('/images/')
        ? Promise.reject(
            new AxiosError('Request failed', undefined, config, null, response as AxiosResponse),
          )
        : send(config),
    );
    await runAndSettle(() =>
      account.queue.enqueue('message', {
        groupId: group.id,
        kind: 'post',
        body: 'The view',
        photo: PHOTO,
      }),
    );
    return setup;
  }

  test('shows the reason', async () => {
    await exceedPhotoQuota();

    expect(screen.getByText(english.errors.reasons.daily_quota)).toBeOnTheScreen();
  });

  test('does not block a later message', async () => {
    const { group, account } = await exceedPhotoQuota();

    await runAndSettle(() =>
      account.queue.enqueue('message', {
        groupId: group.id,
        kind: 'chat',
        body: 'Home now',
        photo: null,
      }),
    );

    expect(account.queue.store.getState().writes).toMatchObject([
      { payload: { body: 'The view' } },
    ]);
  });
});

test('a post to a former group names the group and keeps its photo', async () => {
  const { ana, ben, group, account } = await openFeed('/');
  await runAndSettle(() => ben.setOnline(false));
  await runAndSettle(() =>
    account.queue.enqueue('message', {
      groupId: group.id,
      kind: 'post',
      body: 'The view',
      photo: PHOTO,
    }),
  );
  await ana.call(groupRoutes.removeMember, { params: { id: group.id, userId: ben.id } });

  await runAndSettle(() => ben.setOnline(true));

  expect(screen.getByText(`Not sent, because you're no longer in ${group.name}`)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
});

test('an open feed says when the server is unreachable', async () => {
  const { ben, account } = await openFeed();
  ben.setInterceptor(respondWithError(502));

  await runAndSettle(account.healthSync.sync);

  expect(screen.getByText(/Can't reach Wayfellow/)).toBeOnTheScreen();
});

test('a block hides messages although the signal then drops', async () => {
  const { server, ana, ben, account } = await openFeed();
  server.addRoute(safetyRoutes.blockUser, () => ben.setOnline(false));

  await runAndSettle(() => setBlocked(account, ana.id, true));

  expect(screen.queryByText('Morning!')).toBeNull();
});

test('a failed photo shows a placeholder and is requested again', async () => {
  const { server, ana, ben, group } = await createFakeGroup();
  const post = { ...(await sendChat(ana, group.id, 'The view')), imageUrl: '/images/1' };
  server.addRoute(feedRoutes.listMessages, () => ({ messages: [post], hasMore: false }));
  await renderApp(ben, `/group/${group.id}`);
  const getPhoto = () => screen.getByLabelText(/photo.*Ana|Ana.*photo/i);
  const failedPhoto = getPhoto();

  fireEvent(failedPhoto, 'error', { nativeEvent: { error: 'Timed out' } });
  await runAndSettle();

  expect(screen.getByLabelText('This photo has not loaded yet')).toBeOnTheScreen();
  expect(getPhoto() === failedPhoto).toBe(false);
});

test('Discard in New post also discards its text', async () => {
  const { ben, group, account } = await openFeed();
  Object.assign(ben.services, { photoPicker: { pickPhoto: async () => PHOTO } });
  await tapButton(english.feed.post.title);
  fireEvent.changeText(screen.getByLabelText(english.feed.post.label), 'The view');
  await tapButton(english.feed.post.addPhoto);

  await tapButton('Close');
  await tapButton('Discard');

  expect(getDraft(account, group.id, 'post')).toBe('');
});
