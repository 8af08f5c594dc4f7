import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createInMemoryServer, type InMemoryServer } from '../../dev/inMemoryServer';
import { createComment, createPost } from '../../dev/inMemoryServer/community';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function renderPost() {
  const server = createInMemoryServer();
  const post = server.community.putPost(createPost());
  const { standIns } = await renderApp(`/posts/${post.id}`, { server });
  await screen.findByText(/No comments yet/);
  return { server, standIns, post };
}

async function sendComment(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Your comment'), text);
  await pressButton('Send comment');
}

function listCommentBodies(server: InMemoryServer): string[] {
  return [...server.community.comments.values()].map((comment) => comment.body);
}

test('a sent comment moves from the input to the list', async () => {
  await renderPost();

  await sendComment('How many?');

  expect(await screen.findByText('How many?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('');
});

test('a comment whose reply was lost keeps its text, and a resend stores it once', async () => {
  const { server } = await renderPost();
  server.setFault({ kind: 'droppedReply', route: 'POST /posts', requestCount: 1 });
  await sendComment('How many?');
  expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('How many?');

  await pressButton('Send comment');

  expect(server.listRequests('POST /posts')).toHaveLength(2);
  expect(server.community.comments.size).toBe(1);
});

test('text edited after a lost reply replaces the stored comment', async () => {
  const { server } = await renderPost();
  server.setFault({ kind: 'droppedReply', route: 'POST /posts', requestCount: 1 });
  await sendComment('How many?');

  await sendComment('How many calves?');

  expect(listCommentBodies(server)).toEqual(['How many calves?']);
});

test('a comment typed into an emptied input replaces nothing', async () => {
  const { server } = await renderPost();
  server.setFault({ kind: 'droppedReply', route: 'POST /posts', requestCount: 1 });
  await sendComment('How many?');
  fireEvent.changeText(screen.getByLabelText('Your comment'), '');

  await sendComment('Which side?');

  expect(listCommentBodies(server)).toEqual(['How many?', 'Which side?']);
});

test('another user’s comment arrives live', async () => {
  const { server, standIns, post } = await renderPost();
  const { id, postId, author, body } = server.community.putComment(
    createComment({ postId: post.id }),
  );

  act(() => standIns.socket.emit('comment:new', { postId, commentId: id, authorId: author.id }));

  expect(await screen.findByText(body)).toBeOnTheScreen();
});

test('an own comment can be deleted', async () => {
  await renderPost();
  await sendComment('How many?');

  await pressButton(/^Options for the comment/);
  await pressButton('Delete comment');
  await pressButton('Delete');

  expect(await screen.findByText(/No comments yet/)).toBeOnTheScreen();
});

test('a deleted post says that it is gone', async () => {
  await renderApp(`/posts/${createPost().id}`);

  expect(await screen.findByText('This post is gone')).toBeOnTheScreen();
});
