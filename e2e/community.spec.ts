import { randomUUID } from 'node:crypto';

import { expect } from './support';
import { getPostCard, publishPost, reportPost, test } from './support/community';

function createPostText(): string {
  return `Bait ball off the breakwater ${randomUUID().slice(0, 4)}`;
}

test('a second user sees a post, a like and a comment arrive live', async ({
  page,
  createPhone,
  createMember,
  isolateFeed,
  signIn,
}) => {
  const text = createPostText();
  const author = await createMember('Ines');
  const earlierPost = await publishPost(author, 'Fog until noon');
  const readerPhone = await createPhone();
  const readerPage = readerPhone.page;
  await isolateFeed(page, [author]);
  await isolateFeed(readerPage, [author]);
  await signIn(await createMember('Noor'), { url: '/community', phone: readerPhone });
  await expect(getPostCard(readerPage, earlierPost.body)).toBeVisible();
  await signIn(author, { url: '/community' });

  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await page.getByLabel('Your post').fill(text);
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(getPostCard(page, text)).toBeInViewport();
  const readerCard = getPostCard(readerPage, text);
  await expect(readerPage.getByRole('button', { name: 'New posts' })).toBeVisible();
  await expect(readerCard).toBeHidden();
  await readerPage.getByRole('button', { name: 'New posts' }).click();
  await expect(readerCard).toBeInViewport();

  await getPostCard(page, text).getByRole('button', { name: 'Like, 0 likes' }).click();
  await expect(readerCard.getByRole('button', { name: 'Like, 1 like' })).toBeVisible();

  await readerCard.getByRole('button', { name: 'Comment, 0 comments' }).click();
  await expect(readerPage.getByText('No comments yet.')).toBeVisible();
  await getPostCard(page, text).getByRole('button', { name: 'Comment, 0 comments' }).click();
  await page.getByLabel('Your comment').fill('Anchovies, mostly.');
  await page.getByRole('button', { name: 'Send comment' }).click();
  await expect(readerPage.getByText('Anchovies, mostly.')).toBeVisible();
});

test('a post that failed offline keeps its text and photo across a restart', async ({
  page,
  phone,
  createMember,
  isolateFeed,
  signIn,
}) => {
  const text = createPostText();
  const author = await createMember('Ines');
  await isolateFeed(page, [author]);
  await signIn(author, { url: '/posts/new' });
  await page.getByLabel('Your post').fill(text);
  await page.getByRole('button', { name: 'Add photo' }).click();
  await phone.pickPhoto(page.getByRole('button', { name: 'Choose from library' }));
  await expect(page.getByRole('button', { name: 'View photo 1' })).toBeVisible();
  await phone.setOffline(true);
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByText(/Your post is kept here/)).toBeVisible();

  await page.reload();
  await phone.setOffline(false);
  await expect(page.getByLabel('Your post')).toHaveValue(text);
  await page.getByRole('button', { name: 'Post', exact: true }).click();

  await expect(getPostCard(page, text).getByRole('button', { name: /View photo/ })).toBeVisible();
});

test('three reports hide a post, and an admin restores it', async ({
  page,
  createPhone,
  createMember,
  isolateFeed,
  signIn,
}) => {
  const text = createPostText();
  const author = await createMember('Ines');
  const post = await publishPost(author, text);
  await isolateFeed(page, [author]);
  await reportPost(await createMember('Noor'), post.id, 'spam');
  await reportPost(await createMember('Kai'), post.id, 'spam');
  await signIn(await createMember('Lee'), { url: '/community' });

  await getPostCard(page, text)
    .getByRole('button', { name: /^Options/ })
    .click();
  await page.getByRole('button', { name: /Report post/ }).click();
  await page.getByRole('radio', { name: 'Offensive or harmful' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(getPostCard(page, text)).toBeHidden();

  const adminPhone = await createPhone();
  await signIn('admin', { url: '/admin/moderation', phone: adminPhone });
  const hiddenCard = getPostCard(adminPhone.page, text);
  await expect(hiddenCard.getByText('Spam or advertising · 2')).toBeVisible();
  await hiddenCard.getByRole('button', { name: 'Restore' }).click();
  await expect(hiddenCard).toBeHidden();

  await page.goto(`/posts/${post.id}`);
  await expect(getPostCard(page, text)).toBeVisible();
});

test('a new post does not move a scrolled feed until the reader asks for it', async ({
  page,
  createMember,
  isolateFeed,
  signIn,
}) => {
  const text = createPostText();
  const author = await createMember('Ines');
  for (let day = 1; day <= 8; day += 1) {
    await publishPost(author, `Day ${day} of the survey`);
  }
  await isolateFeed(page, [author]);
  await signIn(await createMember('Noor'), { url: '/community' });
  const readCard = getPostCard(page, 'Day 6 of the survey');
  await readCard.evaluate((card) => card.scrollIntoView());
  await expect(getPostCard(page, 'Day 8 of the survey')).not.toBeInViewport();
  const expectedBox = await readCard.boundingBox();

  await publishPost(author, text);
  await expect(page.getByRole('button', { name: 'New posts' })).toBeVisible();
  expect(await readCard.boundingBox()).toEqual(expectedBox);

  await page.getByRole('button', { name: 'New posts' }).click();
  await expect(getPostCard(page, text)).toBeInViewport();
});
