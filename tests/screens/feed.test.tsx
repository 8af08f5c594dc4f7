import { subMinutes } from 'date-fns';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { PostResponse } from '@/services/api/generated';

import { createInMemoryServer } from '../../dev/inMemoryServer';
import { createComment, createPost } from '../../dev/inMemoryServer/community';
import type { TestPhone } from '../support/createTestPhone';
import { pressButton } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';

async function renderFeed({ isOwnPost = false } = {}): Promise<TestPhone & { post: PostResponse }> {
  const server = createInMemoryServer();
  const post = server.community.putPost(
    createPost({
      likeCount: 4,
      createdAt: subMinutes(new Date(), 12).toISOString(),
      ...(isOwnPost && { author: server.users.current }),
    }),
  );
  const phone = await renderApp('/community', { server });
  await screen.findByText(post.body);
  await advanceTime(100);
  return Object.assign(phone, { post });
}

async function runAndSettle(action: () => unknown): Promise<void> {
  await act(async () => action());
  await advanceTime(100);
}

describe('loading', () => {
  test('a failed load can be retried', async () => {
    const server = createInMemoryServer();
    server.setFault({ kind: 'serverError', route: 'GET /posts' });
    await renderApp('/community', { server });
    await screen.findByText('That didn’t load');

    server.setFault(null);
    await pressButton('Try again');

    expect(screen.getByText('No posts yet')).toBeOnTheScreen();
  });

  test('older posts load one page at a time', async () => {
    const server = createInMemoryServer();
    for (let age = 1; age <= 21; age += 1) {
      server.community.putPost(
        createPost({ createdAt: subMinutes(new Date(), age).toISOString() }),
      );
    }
    await renderApp('/community', { server });
    await screen.findByText('Show more');

    await pressButton('Show more');

    expect(server.listRequests('GET /posts').filter(({ query }) => query.cursor)).toHaveLength(1);
    expect(screen.queryByText('Show more')).toBeNull();
  });

  test('offline after a restart, the feed shows what it last had and says so', async () => {
    const phone = await renderFeed();
    await advanceTime(2000);
    screen.unmount();
    phone.standIns.network.setConnected(false);
    await phone.restart();

    await renderApp('/community', { phone });

    expect(await screen.findByText(phone.post.body)).toBeOnTheScreen();
    expect(screen.getByText('These are the posts you last loaded.')).toBeOnTheScreen();
  });
});

describe('likes', () => {
  test('a like shows before the server replies', async () => {
    const { server } = await renderFeed();
    server.holdReplies('PUT /posts');

    await pressButton('Like, 4 likes');

    expect(screen.getByRole('button', { name: 'Unlike, 5 likes' })).toBeOnTheScreen();
  });

  test('a failed like is rolled back and reported', async () => {
    const { server } = await renderFeed();
    server.setFault({ kind: 'serverError', route: 'PUT /posts' });

    await pressButton('Like, 4 likes');

    expect(screen.getByRole('button', { name: 'Like, 4 likes' })).toBeOnTheScreen();
    expect(screen.getByText(/having trouble/)).toBeOnTheScreen();
  });

  test('the error of a failed like does not follow to the next screen', async () => {
    const { server, post } = await renderFeed();
    server.setFault({ kind: 'serverError', route: 'PUT /posts' });
    await pressButton('Like, 4 likes');

    await pressButton(post.body);

    expect(screen.queryByText(/having trouble/)).toBeNull();
  });

  test('rapid taps end in the state of the last tap', async () => {
    const { server, post } = await renderFeed();
    const releaseReplies = server.holdReplies('PUT /posts');
    await pressButton('Like, 4 likes');
    await pressButton('Unlike, 5 likes');
    await pressButton('Like, 4 likes');

    await runAndSettle(releaseReplies);

    expect(screen.getByRole('button', { name: 'Unlike, 5 likes' })).toBeOnTheScreen();
    expect(server.community.posts.get(post.id)).toMatchObject({ isLiked: true, likeCount: 5 });
  });

  test('the socket event of a pending like does not count it twice', async () => {
    const { server, standIns, post } = await renderFeed();
    server.holdReplies('PUT /posts');
    await pressButton('Like, 4 likes');

    await runAndSettle(() => standIns.socket.emit('post:like', { postId: post.id, likeCount: 5 }));

    expect(screen.getByRole('button', { name: 'Unlike, 5 likes' })).toBeOnTheScreen();
  });

  test('a like survives a refetch that was requested before it', async () => {
    const { server, standIns } = await renderFeed();
    const { id, author } = server.community.putPost(createPost({ body: 'Fog rolling in' }));
    await runAndSettle(() => standIns.socket.emit('post:new', { postId: id, authorId: author.id }));
    const releaseReplies = server.holdReplies('GET /posts');
    await pressButton('New posts');
    await pressButton('Like, 4 likes');

    await runAndSettle(releaseReplies);

    expect(screen.getByRole('button', { name: 'Unlike, 5 likes' })).toBeOnTheScreen();
  });
});

describe('live updates', () => {
  test('a new post waits behind the pill', async () => {
    const { server, standIns } = await renderFeed();
    const { id, author } = server.community.putPost(createPost({ body: 'Fog rolling in' }));

    await runAndSettle(() => standIns.socket.emit('post:new', { postId: id, authorId: author.id }));
    expect(screen.queryByText('Fog rolling in')).toBeNull();
    await pressButton('New posts');

    expect(await screen.findByText('Fog rolling in')).toBeOnTheScreen();
    expect(screen.queryByText('New posts')).toBeNull();
  });

  test('a post missed while offline waits behind the pill after the reconnect', async () => {
    const { server, standIns } = await renderFeed();
    await runAndSettle(() => standIns.network.setConnected(false));
    server.community.putPost(createPost({ body: 'Fog rolling in' }));

    await runAndSettle(() => standIns.network.setConnected(true));

    expect(screen.getByText('New posts')).toBeOnTheScreen();
    expect(screen.queryByText('Fog rolling in')).toBeNull();
  });

  test('a new comment updates the count', async () => {
    const { server, standIns, post } = await renderFeed();
    const { id, postId, author } = server.community.putComment(createComment({ postId: post.id }));

    await runAndSettle(() =>
      standIns.socket.emit('comment:new', { postId, commentId: id, authorId: author.id }),
    );

    expect(screen.getByRole('button', { name: 'Comment, 1 comment' })).toBeOnTheScreen();
  });

  test('an event of a blocked author causes no request', async () => {
    const { server, standIns, post } = await renderFeed();
    await pressButton(/^Options/);
    await pressButton(/Block Tomas/);
    await pressButton('Block');
    const requestCount = server.requests.length;

    await runAndSettle(() =>
      standIns.socket.emit('post:new', { postId: 'any', authorId: post.author.id }),
    );

    expect(server.requests).toHaveLength(requestCount);
  });

  test.each<[string, (phone: TestPhone) => unknown]>([
    ['in the background', ({ standIns }) => standIns.system.setForeground(false)],
    ['on another tab', () => fireEvent.press(screen.getByRole('tab', { name: 'Events' }))],
    ['at sign-out', ({ services }) => services.session.signOut()],
  ])('the socket closes %s', async (_, leaveFeed) => {
    const phone = await renderFeed();
    expect(phone.standIns.socket.getOpenCount()).toBe(1);

    await runAndSettle(() => leaveFeed(phone));

    expect(phone.standIns.socket.getOpenCount()).toBe(0);
  });
});

describe('the menu', () => {
  test('deletes an own post after a confirmation', async () => {
    const { server } = await renderFeed({ isOwnPost: true });

    await pressButton(/^Options/);
    await pressButton('Delete post');
    await pressButton('Delete');

    expect(screen.getByText('No posts yet')).toBeOnTheScreen();
    expect(server.community.posts.size).toBe(0);
  });

  test('finishes a deletion that is repeated after a lost reply', async () => {
    const { server } = await renderFeed({ isOwnPost: true });
    server.setFault({ kind: 'droppedReply', route: 'DELETE /posts', requestCount: 1 });
    await pressButton(/^Options/);
    await pressButton('Delete post');
    await pressButton('Delete');

    await pressButton('Delete');

    expect(screen.getByText('No posts yet')).toBeOnTheScreen();
  });

  test('reports a post with the chosen reason', async () => {
    const { server, post } = await renderFeed();

    await pressButton(/^Options/);
    await pressButton(/Report post/);
    fireEvent.press(screen.getByRole('radio', { name: 'Bullying or harassment' }));
    await pressButton('Send report');

    expect(server.listRequests(`POST /posts/${post.id}/abuse-reports`)).toMatchObject([
      { body: { reason: 'harassment' } },
    ]);
  });

  test('blocking removes the author’s posts', async () => {
    const { post } = await renderFeed();

    await pressButton(/^Options/);
    await pressButton(/Block Tomas/);
    await pressButton('Block');

    expect(screen.queryByText(post.body)).toBeNull();
  });
});

test('a blocked person can be unblocked in Profile', async () => {
  const server = createInMemoryServer();
  const { author } = createPost();
  server.community.blockedUsers.set(author.id, author);
  await renderApp('/profile/blocked', { server });
  await screen.findByText(author.displayName);

  await pressButton('Unblock Tomas');

  expect(screen.getByText('Nobody is blocked')).toBeOnTheScreen();
  expect(server.community.blockedUsers.size).toBe(0);
});
