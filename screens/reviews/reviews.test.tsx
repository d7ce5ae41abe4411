import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { draftsApi } from '@shopbell/shared/api/drafts';
import { repliesApi } from '@shopbell/shared/api/replies';
import { reviewsApi } from '@shopbell/shared/api/reviews';
import { ShopStack } from '../../navigation/ShopStack';
import { callApi } from '../../services/http';

jest.mock('../../services/http');
jest.mock('../../contexts/ShopsContext', () => {
  const current = { id: 'shop', name: 'Suzuya', language: 'en', keywordLevel: 'medium' };
  return { useShop: () => current, useShops: () => ({ current }) };
});
jest.mock('../../contexts/AccountContext', () => {
  const storage = jest.requireActual('../../services/storage').openUserStorage('owner');
  return { useAccount: () => ({ user: { id: 'owner' }, storage }) };
});
// Jest lays nothing out, and FlashList draws no row without a height.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

const draft = { reviewId: 'one', text: 'Thank you!', lang: 'en', version: 1, writtenIn: null };
const review = {
  id: 'one',
  author: 'Hannah',
  stars: 5,
  text: 'Lovely broth.',
  lang: 'en',
  createdAt: '2026-03-10T03:00:00Z',
  version: 3,
  replyState: 'drafted',
  replyText: null,
  hasDraft: true,
  draft,
};

function openReviews(reviews) {
  const answers = new Map([
    [reviewsApi.list, () => ({ items: [...reviews], nextCursor: null })],
    [reviewsApi.summary, () => ({ counts: { all: reviews.length }, olderBacklog: 0 })],
    [reviewsApi.queue, () => ({ ids: ['one'], total: 1 })],
    [reviewsApi.refresh, () => reviews.push(review)],
    [repliesApi.detail, () => review],
    [draftsApi.save, ({ text }) => ({ ...draft, text, version: 2 })],
    [repliesApi.send, ({ text }) => ({ ...review, replyState: 'sent', replyText: text })],
  ]);
  callApi.mockImplementation(
    async (endpoint, args) => answers.get(endpoint)?.(args) ?? { items: [] },
  );
  render(
    <QueryClientProvider client={new QueryClient()}>
      <NavigationContainer>
        <ShopStack root="Reviews" />
      </NavigationContainer>
    </QueryClientProvider>,
  );
}

beforeEach(() => jest.useFakeTimers());

test('pulling the list down asks Google, and shows what came', async () => {
  openReviews([]);
  await screen.findByText('No reviews yet');
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(await screen.findByText('Lovely broth.')).toBeOnTheScreen();
});

test('Send carries what was typed into the phone’s input, and the version that was shown', async () => {
  openReviews([review]);
  fireEvent.press(await screen.findByText('Hannah'));
  fireEvent.changeText(await screen.findByLabelText('Your reply'), ' Thanks, Hannah!\n');
  await waitFor(() => expect(screen.getByLabelText('Send in English')).toBeEnabled());
  fireEvent.press(screen.getByLabelText('Send in English'));

  await screen.findByText('All answered');
  const reply = { reviewId: 'one', reviewVersion: 3, text: ' Thanks, Hannah!\n' };
  expect(callApi).toHaveBeenCalledWith(repliesApi.send, reply);
});

test('a row says that its reply is being sent, until the send ends', async () => {
  const reviews = [{ ...review, sending: true }];
  openReviews(reviews);
  await screen.findByText('Sending to Google');
  expect(screen.queryByText('Draft ready')).toBeNull();

  reviews[0] = { ...review, sending: false, replyState: 'failed' };
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  expect(screen.queryByText('Sending to Google')).toBeNull();
});
