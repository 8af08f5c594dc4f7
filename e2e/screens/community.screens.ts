import { randomUUID } from 'node:crypto';

import { expect } from '../support';
import { FEED_URL_PATTERN, getPostCard, publishPost, reportPost, test } from '../support/community';

test('feed and comments', async ({ page, phone, signIn, captureScreen }) => {
  await signIn('fisher', { url: '/community' });
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen('community-feed');

  await page
    .getByRole('button', { name: /^Comment, [1-9]/ })
    .first()
    .click();
  await expect(
    page.getByRole('button', { name: /^Options for the comment/ }).first(),
  ).toBeVisible();
  await captureScreen('community-comments');

  await page.getByRole('button', { name: 'Back' }).click();
  await phone.setOffline(true);
  await expect(page.getByText('These are the posts you last loaded.')).toBeVisible();
  await captureScreen('community-offline');

  await page
    .getByRole('button', { name: /^Comment, / })
    .nth(1)
    .click();
  await page.getByLabel('Your comment').fill('Which size do you use?');
  await page.getByRole('button', { name: 'Send comment' }).click();
  await expect(page.getByRole('alert').last()).toBeVisible();
  await captureScreen('community-comments-offline');
});

test('feed without posts', async ({ page, phone, isolateFeed, signIn, captureScreen }) => {
  await isolateFeed(page, []);
  await signIn('fresh', { url: '/community', fault: { kind: 'serverError', route: 'GET /posts' } });
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen('community-error');

  await phone.setFault(null);
  await page.reload();
  await expect(page.getByText('No posts yet')).toBeVisible();
  await captureScreen('community-empty');
});

test('feed while loading', async ({ page, signIn, captureScreen }) => {
  await page.route(FEED_URL_PATTERN, () => {});
  await signIn('fresh', { url: '/community' });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('community-loading');
});

test('composer', async ({ page, phone, signIn, captureScreen }) => {
  await signIn('fresh', { url: '/posts/new' });
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByText('Write something first')).toBeVisible();
  await captureScreen('community-composer-invalid');

  await page.getByLabel('Your post').fill('A pod of common dolphins followed us all the way in.');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await phone.pickPhoto(page.getByRole('button', { name: 'Choose from library' }));
  await expect(page.getByRole('button', { name: 'View photo 1' })).toBeVisible();
  await phone.setOffline(true);
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByText(/Your post is kept here/)).toBeVisible();
  await captureScreen('community-composer-failed');

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: 'Save draft' })).toBeVisible();
  await captureScreen('community-composer-leave');
});

test('new posts, reporting and blocking', async ({
  page,
  createMember,
  isolateFeed,
  signIn,
  captureScreen,
}) => {
  const text = 'Cheap outboards, message me for prices';
  const author = await createMember('Maximiliana Featherstonehaugh-Ortiz');
  await publishPost(author, 'Fog until noon, then flat calm all the way to the islands.');
  await isolateFeed(page, [author]);
  await signIn('fresh', { url: '/community' });
  await expect(page.getByRole('article').first()).toBeVisible();
  await publishPost(author, text);
  await expect(page.getByRole('button', { name: 'New posts' })).toBeVisible();
  await captureScreen('community-new-posts');

  await page.getByRole('button', { name: 'New posts' }).click();
  const menuButton = getPostCard(page, text).getByRole('button', { name: /^Options/ });
  await menuButton.click();
  await captureScreen('community-menu');
  await page.getByRole('button', { name: /Report post/ }).click();
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await captureScreen('community-report');

  await page.getByRole('button', { name: 'Close sheet' }).click();
  await menuButton.click();
  await page.getByRole('button', { name: /^Block/ }).click();
  await captureScreen('community-block');
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText(/is blocked/)).toBeVisible();
  await page.goto('/profile/blocked');
  await expect(page.getByRole('button', { name: /^Unblock/ })).toBeVisible();
  await captureScreen('community-blocked');
  await page.getByRole('button', { name: /^Unblock/ }).click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await captureScreen('community-blocked-empty');

  await page.goto(`/posts/${randomUUID()}`);
  await expect(page.getByText('This post is gone')).toBeVisible();
  await captureScreen('community-post-gone');
});

test('moderation', async ({ page, createMember, signIn, captureScreen }) => {
  const post = await publishPost(await createMember('Dale'), 'Selling lobster, no questions asked');
  for (const reason of ['spam', 'spam', 'offensive'] as const) {
    await reportPost(await createMember('Kai'), post.id, reason);
  }
  await signIn('admin', { url: '/admin/moderation' });
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen('moderation-posts');

  await page.getByRole('radio', { name: 'Comments' }).click();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen('moderation-comments');
});
