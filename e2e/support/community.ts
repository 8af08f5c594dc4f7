import type { Locator, Page } from '@playwright/test';
import { addDays } from 'date-fns';
import { randomUUID } from 'node:crypto';

import type {
  AbuseReason,
  CreateEventRequest,
  EventResponse,
  PostPage,
  PostResponse,
} from '@/services/api/generated';

import { test as base, type Account } from '.';

export const FEED_URL_PATTERN = /\/posts(\?|$)/;

interface CommunityFixtures {
  /** A fresh account whose posts and RSVPs are removed when the test ends. */
  createMember: (displayName: string) => Promise<Account>;
  /** Limits the feed on `page` to the posts of `authors`, so that no other test's post moves it. */
  isolateFeed: (page: Page, authors: readonly Account[]) => Promise<void>;
  /** The admin, and a unique title. Events with that title are cancelled when the test ends. */
  organiser: Account & { eventTitle: string };
}

/** Every test sees the same feed and events, so these fixtures clean up after themselves. */
export const test = base.extend<CommunityFixtures>({
  async createMember({ getAccount }, use) {
    const members: Account[] = [];
    await use(async (displayName) => {
      const member = await getAccount('fresh');
      await member.api.patch('/me', { data: { displayName, community: 'Ventura Harbor' } });
      members.push(member);
      return member;
    });
    // A deletion request hides the account's content at once, also from the moderation queue.
    await Promise.all(
      members.map(({ api }) => api.post('/me/deletion', { failOnStatusCode: true })),
    );
  },

  async isolateFeed({}, use) {
    const pages: Page[] = [];
    await use(async (page, authors) => {
      pages.push(page);
      await page.route(FEED_URL_PATTERN, async (route) => {
        if (route.request().method() !== 'GET') return route.continue();
        const response = await route.fetch();
        const feed: PostPage = await response.json();
        const posts = feed.posts.filter(({ author }) =>
          authors.some(({ user }) => user.id === author.id),
        );
        await route.fulfill({ response, json: { ...feed, posts } });
      });
    });
    await Promise.all(pages.map((page) => page.unrouteAll({ behavior: 'ignoreErrors' })));
  },

  async organiser({ getAccount }, use) {
    const admin = await getAccount('admin');
    const eventTitle = `Tide pool walk ${randomUUID().slice(0, 4)}`;
    await use({ ...admin, eventTitle });
    const { events }: { events: EventResponse[] } = await (await admin.api.get('/events')).json();
    for (const { id } of events.filter(({ title }) => title === eventTitle)) {
      await admin.api.post(`/admin/events/${id}/cancel`);
    }
  },
});

export async function publishPost({ api }: Account, body: string): Promise<PostResponse> {
  const data = { id: randomUUID(), body };
  return (await api.post('/posts', { data, failOnStatusCode: true })).json();
}

export async function reportPost(
  { api }: Account,
  postId: string,
  reason: AbuseReason,
): Promise<void> {
  await api.post(`/posts/${postId}/abuse-reports`, { data: { reason }, failOnStatusCode: true });
}

export async function publishEvent(
  { api, eventTitle }: CommunityFixtures['organiser'],
  overrides: Partial<CreateEventRequest> = {},
): Promise<EventResponse> {
  const data: CreateEventRequest = {
    kind: 'workshop',
    title: eventTitle,
    place: 'Ventura Harbor boathouse',
    startsAt: addDays(new Date(), 60).toISOString(),
    ...overrides,
  };
  return (await api.post('/admin/events', { data, failOnStatusCode: true })).json();
}

/** The visible card that contains `text`. */
export function getPostCard(page: Page, text: string): Locator {
  return page.getByRole('article').filter({ hasText: text });
}
