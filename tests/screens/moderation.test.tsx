import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createInMemoryServer } from '../../dev/inMemoryServer';
import { createComment, createPost } from '../../dev/inMemoryServer/community';
import type { TestPhone } from '../support/createTestPhone';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const post = createPost();
const comment = createComment();

async function renderModeration(): Promise<TestPhone> {
  const server = createInMemoryServer({ role: 'admin' });
  const reports = [{ reason: 'spam' as const, count: 3 }];
  server.moderation.hiddenPosts.set(post.id, { ...post, reports });
  server.moderation.reportedComments.set(comment.id, { ...comment, reports });
  const phone = await renderApp('/admin/moderation', { server });
  await screen.findByText(post.body);
  return phone;
}

test('a hidden post shows why it was reported', async () => {
  await renderModeration();

  expect(screen.getByText('Spam or advertising · 3')).toBeOnTheScreen();
});

test('a restored post leaves the queue', async () => {
  const { server } = await renderModeration();

  await pressButton('Restore');

  expect(server.listRequests(`POST /admin/moderation/posts/${post.id}/restore`)).toHaveLength(1);
  expect(screen.getByText('No hidden posts')).toBeOnTheScreen();
});

test('a reported comment is removed after a confirmation', async () => {
  const { server } = await renderModeration();
  fireEvent.press(screen.getByRole('radio', { name: 'Comments' }));
  await screen.findByText(comment.body);

  await pressButton('Remove');
  await pressButton('Remove comment');

  expect(server.listRequests(`DELETE /admin/moderation/comments/${comment.id}`)).toHaveLength(1);
});

test('an open confirmation does not pass to the post that takes its row', async () => {
  const { server, account } = await renderModeration();
  await pressButton('Remove');
  const nextPost = { ...createPost({ body: 'Cheap outboards' }), reports: [] };
  server.moderation.hiddenPosts.clear();
  server.moderation.hiddenPosts.set(nextPost.id, nextPost);

  await act(() => account.queryClient.invalidateQueries());
  await screen.findByText(nextPost.body);

  expect(screen.queryByText('Remove this post?')).toBeNull();
});

test('a post that another admin has dealt with says so and leaves the queue', async () => {
  const { server } = await renderModeration();
  server.moderation.hiddenPosts.clear();

  await pressButton('Restore');

  expect(screen.getByText('This was already dealt with.')).toBeOnTheScreen();
  expect(screen.queryByText(post.body)).toBeNull();
});
