import { fireEvent, screen } from 'expo-router/testing-library';

import type { TestPhone } from '../support/createTestPhone';
import { pressButton } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';

async function typePost(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Your post'), text);
  await advanceTime(100);
}

function listPostBodies({ server }: TestPhone): string[] {
  return [...server.community.posts.values()].map((post) => post.body);
}

test('a published post shows in the feed', async () => {
  await renderApp('/community');
  await screen.findByText('No posts yet');
  await pressButton('Write a post');
  await typePost('Flat calm at the islands');

  await pressButton('Post');

  expect(screen).toHavePathname('/community');
  expect(await screen.findByText('Flat calm at the islands')).toBeOnTheScreen();
});

test('the counter counts an emoji once', async () => {
  await renderApp('/posts/new');

  await typePost('Hi 🐋');

  expect(screen.getByText('4 / 1,000')).toBeOnTheScreen();
});

test('a post of 1,001 characters is not sent', async () => {
  const phone = await renderApp('/posts/new');
  await typePost('a'.repeat(1001));

  await pressButton('Post');

  expect(screen.getByText('Shorten it to 1,000 characters')).toBeOnTheScreen();
  expect(listPostBodies(phone)).toEqual([]);
});

test('a post is not sent while its photo is being resized', async () => {
  const phone = await renderApp('/posts/new');
  jest.spyOn(phone.standIns.photoPicker, 'pickPhotos').mockReturnValue(new Promise(() => {}));
  await typePost('Flat calm');
  await pressButton('Add photo');
  await pressButton('Choose from library');

  await pressButton('Post');

  expect(listPostBodies(phone)).toEqual([]);
});

test('a resend after a lost reply and a kill makes no second post or upload', async () => {
  const phone = await renderApp('/posts/new');
  await typePost('Flat calm');
  await pressButton('Add photo');
  await pressButton('Choose from library');
  phone.server.setFault({ kind: 'droppedReply', route: 'POST /posts', requestCount: 1 });
  await pressButton('Post');
  screen.unmount();
  await phone.restart();
  await renderApp('/posts/new', { phone });

  await pressButton('Post');

  expect(screen).toHavePathname('/community');
  expect(listPostBodies(phone)).toEqual(['Flat calm']);
  expect(phone.server.media.files.size).toBe(1);
});

test('text edited after a lost reply replaces the stored post', async () => {
  const phone = await renderApp('/posts/new');
  await typePost('Flat calm');
  phone.server.setFault({ kind: 'droppedReply', route: 'POST /posts', requestCount: 1 });
  await pressButton('Post');
  await typePost('Flat calm, then fog');

  await pressButton('Post');

  expect(listPostBodies(phone)).toEqual(['Flat calm, then fog']);
});

test('discarding deletes the draft', async () => {
  await renderApp('/community');
  await screen.findByText('No posts yet');
  await pressButton('Write a post');
  await typePost('Flat calm');
  await pressButton('Close');
  await pressButton('Discard');

  await pressButton('Write a post');

  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('');
});

test('a saved draft is there when the composer opens again', async () => {
  await renderApp('/community');
  await screen.findByText('No posts yet');
  await pressButton('Write a post');
  await typePost('Flat calm');
  await pressButton('Close');
  await pressButton('Save draft');

  await pressButton('Write a post');

  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Flat calm');
});
