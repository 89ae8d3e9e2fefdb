import { act, screen, waitFor } from '@testing-library/react-native';
import {
  enterText,
  pressControl,
  renderApp,
  restartApp,
} from './support/render-app';
import { setUpServerProcess } from './support/server-process';
import { signInDevice } from './support/sign-in-device';
import { completeSignIn } from './support/sign-in-flow';
import { createTestDevice } from './support/test-device';

const server = setUpServerProcess();

const spotId = 'kr-munseom';
const SPOT_DETAIL = { route: { name: 'SpotDetail', params: { spotId } } };
const REVIEWS = { route: { name: 'Reviews', params: { spotId } } };
const TEXT_LABEL = 'What was it like? (optional)';

async function runQuery(sql) {
  return (await server.callMethod('pool.query', sql)).rows;
}

/** Returns the signed-in device of a new account, which has `review` if it is given. */
async function createUser(displayName, review) {
  const device = createTestDevice({ serverUrl: server.url });
  const { email } = await signInDevice(device, server, {
    displayName,
    records: { review: review ? [{ spotId, ...review }] : [] },
  });
  return { device, email };
}

async function openReviewsAsUser(ownReview) {
  const user = await createUser('Reader', ownReview);
  await renderApp(user.device, REVIEWS);
  await screen.findByText(/^\d+ reviews?$|No reviews yet/);
  return user;
}

async function renderAsGuest(options, language = 'en') {
  const device = createTestDevice({ serverUrl: server.url, language });
  await renderApp(device, options);
  return device;
}

async function postReview(starsName, text) {
  await pressControl('Write a review');
  await pressControl(starsName, 'radio');
  await enterText(TEXT_LABEL, text);
  await pressControl('Post review');
}

async function reportReviewAsSpam() {
  await pressControl('Options for the review by Author');
  await pressControl(/Report this review/);
  await pressControl('Spam or advertising');
}

async function blockAuthor() {
  await pressControl('Options for the review by Author');
  await pressControl(/Block this diver/);
  await screen.findByText('1 review by a blocked diver is hidden.');
}

function findSummary(name) {
  return screen.findByRole('summary', { name });
}

beforeEach(() => runQuery('DELETE FROM reviews'));

describe('writing', () => {
  test('a 5-star review after a 4 and a 2 gives 3.7 from 3 reviews', async () => {
    await createUser('First Author', { stars: 4 });
    await createUser('Second Author', { stars: 2 });
    const { device } = await createUser('Third Author');
    await renderApp(device, SPOT_DETAIL);
    await findSummary('Rated 3.0 from 2 reviews');

    await postReview('5 stars', 'Soft coral everywhere.');

    const name = 'Rated 3.7 from 3 reviews';
    expect(await findSummary(name)).toHaveTextContent('3.73 reviews');
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });

  test('a guest reaches the editor through Sign-in', async () => {
    await renderAsGuest(REVIEWS);
    await pressControl('Write a review');

    await completeSignIn(server);

    expect(await screen.findByLabelText(TEXT_LABEL)).toBeOnTheScreen();
  });

  test('a review written offline is shown at once as pending', async () => {
    const { device } = await openReviewsAsUser();
    await act(async () => device.setNetwork({ isOnline: false }));

    await postReview('4 stars', 'Written on the boat.');

    expect(await screen.findByText('Written on the boat.')).toBeOnTheScreen();
    expect(screen.getByText(/Others see it once it syncs/)).toBeOnTheScreen();
  });

  test('a review written offline counts after reconnecting', async () => {
    const { device } = await openReviewsAsUser();
    await act(async () => device.setNetwork({ isOnline: false }));
    await postReview('4 stars', '');

    await act(async () => device.setNetwork({ isOnline: true }));

    expect(await findSummary('Rated 4.0 from 1 review')).toBeOnTheScreen();
  });

  test('an edit replaces the review', async () => {
    await openReviewsAsUser({ stars: 2 });

    await pressControl('Edit your review');
    await pressControl('5 stars', 'radio');
    await pressControl('Save');

    expect(await findSummary('Rated 5.0 from 1 review')).toBeOnTheScreen();
  });

  test('deleting the only review leaves the spot without a rating', async () => {
    await openReviewsAsUser({ stars: 2 });

    await pressControl('Edit your review');
    await pressControl('Delete review');
    await pressControl('Delete');

    expect(await screen.findByText(/No reviews yet/)).toBeOnTheScreen();
  });

  test('a review without stars is rejected', async () => {
    await openReviewsAsUser();
    await pressControl('Write a review');

    await pressControl('Post review');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Choose 1 to 5 stars.',
    );
  });

  test('text over the limit is rejected with the limit', async () => {
    await openReviewsAsUser();

    await postReview('3 stars', 'a'.repeat(1001));

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Use at most 1,000 characters.',
    );
  });

  test('leaving the editor with unsaved text asks first', async () => {
    await openReviewsAsUser();
    await pressControl('Write a review');
    await enterText(TEXT_LABEL, 'Unfinished');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('reading', () => {
  beforeEach(() => createUser('Author', { stars: 4, text: 'Strong current.' }));

  test('reviews that were read stay available offline after a restart', async () => {
    const device = await renderAsGuest(REVIEWS);
    await screen.findByText('Strong current.');
    await act(async () => device.setNetwork({ isOnline: false }));

    await restartApp(device, REVIEWS);

    expect(await screen.findByText(/may be newer reviews/)).toBeOnTheScreen();
    expect(await screen.findByText('Strong current.')).toBeOnTheScreen();
  });

  test('reviews that failed to load appear after reconnecting', async () => {
    const device = createTestDevice({ serverUrl: server.url });
    device.setNetwork({ isOnline: false });
    await renderApp(device, REVIEWS);
    await screen.findByText(/Connect to load reviews/);

    await act(async () => device.setNetwork({ isOnline: true }));

    expect(await screen.findByText('Strong current.')).toBeOnTheScreen();
  });

  test('the end of the list requests the next page', async () => {
    await runQuery(
      `INSERT INTO reviews (spot_id, stars, text, created_at, updated_at)
      SELECT 'kr-munseom', 3, '', now(), now() FROM generate_series(1, 20)`,
    );
    const device = await renderAsGuest(SPOT_DETAIL);
    await pressControl('See all reviews');

    await pressControl('Show more reviews');

    await waitFor(() =>
      expect(device.calls.responses).toContainEqual({
        method: 'get',
        path: expect.stringContaining('/reviews?cursor='),
        status: 200,
      }),
    );
  });

  test("a deleted author is a former diver in the reader's language", async () => {
    await runQuery('DELETE FROM accounts');

    await renderAsGuest(REVIEWS, 'ja');

    expect(await screen.findByText('退会したダイバー')).toBeOnTheScreen();
  });

  test("a deleted account's phone keeps no cached copy of its name", async () => {
    const { device } = await openReviewsAsUser({ stars: 5 });
    await runQuery('DELETE FROM accounts');

    await act(async () => device.enterForeground());
    await screen.findByText('Your account has been deleted.');

    const { listKeys, getString } = device.services.keyValueStorage;
    expect(listKeys().map(getString).join()).not.toContain('Reader');
  });

  test('Explore sorts the rated spot first and shows its rating', async () => {
    await renderAsGuest();
    await pressControl('Show list');

    await pressControl(/^Sort/);
    await pressControl('Top rated', 'radio');

    await screen.findByRole('img', { name: 'Rated 4.0 from 1 review' });
    expect(screen.getAllByTestId('spot-name')[0]).toHaveTextContent('Munseom');
  });
});

describe('moderation', () => {
  beforeEach(() => createUser('Author', { stars: 1, text: 'Buy my fins.' }));

  test("a guest's report is sent after Sign-in", async () => {
    await renderAsGuest(REVIEWS);
    await reportReviewAsSpam();

    await completeSignIn(server);

    await screen.findByText('Thanks. Your report was sent.');
    expect(await runQuery('SELECT reason FROM review_reports')).toEqual([
      { reason: 'spam' },
    ]);
  });

  test('a report that gets a 401 is sent after Sign-in', async () => {
    const { email } = await openReviewsAsUser();
    await pressControl('Options for the review by Author');
    await pressControl(/Report this review/);
    await runQuery('DELETE FROM sessions');
    await pressControl('Spam or advertising');

    await completeSignIn(server, email);

    expect(await screen.findByText(/Your report was sent/)).toBeOnTheScreen();
  });

  test('a report without a connection says that it failed', async () => {
    const { device } = await openReviewsAsUser();
    await act(async () => device.setNetwork({ isOnline: false }));

    await reportReviewAsSpam();

    expect(await screen.findByText(/Check your signal/)).toBeOnTheScreen();
  });

  test("blocking hides the author's review", async () => {
    await openReviewsAsUser();

    await blockAuthor();

    expect(screen.queryByText('Buy my fins.')).not.toBeOnTheScreen();
  });

  test("unblocking shows the author's review again", async () => {
    await openReviewsAsUser();
    await blockAuthor();

    await pressControl('Manage');
    await pressControl('Unblock Author');
    await pressControl('Back');

    expect(await screen.findByText('Buy my fins.')).toBeOnTheScreen();
  });
});
