import { act, fireEvent, press, screen, settle, showApp } from '@/test/screens';
import { router } from 'expo-router';
import { useSharedReading } from '@/lib/reading/openReading';
import { fakeReading } from '@/test/doubles/fakeReading';

const at = (...starts) => starts.map((start) => ({ start, end: start + 2 }));

/** Each search waits for the test to report its matches and to end it. */
async function showSearch(shown = null) {
  const searches = [];
  const reading = {
    ...fakeReading({ headings: [{ level: 1, text: '上', charOffset: 300 }] }),
    search: (query, onFound, signal) =>
      new Promise((finish, fail) => searches.push({ query, onFound, signal, finish, fail })),
  };
  const onShared = jest.fn();
  function Reader() {
    onShared(useSharedReading('1', reading));
    return null;
  }
  const app = await showApp('/reader/1', Reader);
  const [{ search }] = onShared.mock.lastCall;
  search.set(shown);
  act(() => router.push('/search'));
  await settle();
  return { app, reading, search, searches };
}

async function afterwards(action) {
  act(() => void action());
  await settle();
}

const type = (text) => afterwards(() => fireEvent.changeText(screen.getByPlaceholderText(/word/), text));

test('a match shows its chapter and page, and can be chosen while the search runs on', async () => {
  const { app, reading, search, searches } = await showSearch();
  await type('峠');
  await afterwards(() => searches[0].onFound(at(10, 450), 0.2));
  expect(screen.getByText('Searching… 2 so far')).toBeTruthy();
  await press('本文450, 上, p. 5');
  expect([app.getPathname(), reading.getState().place]).toEqual(['/reader/1', 450]);
  await afterwards(() => searches[0].onFound(at(900), 0.5));
  expect(search.get()).toEqual({ query: '峠', matches: at(10, 450, 900), index: 1 });
});

test('a search that is ended in the Reader stops running', async () => {
  const { search, searches } = await showSearch();
  await type('峠');
  await afterwards(() => searches[0].onFound(at(10), 0.2));
  await press(/本文10/);
  await afterwards(() => search.set(null));
  await afterwards(() => searches[0].onFound(at(900), 0.5));
  expect([search.get(), searches[0].signal.aborted]).toEqual([null, true]);
});

test('typing on cancels the search, and so does leaving', async () => {
  const { searches } = await showSearch();
  await type('峠');
  await type('峠の');
  await afterwards(() => searches[0].onFound(at(10), 0.2));
  expect(screen.queryByText('本文10')).toBeNull();
  expect(searches.map(({ signal }) => signal.aborted)).toEqual([true, false]);
  await press('Back');
  expect(searches[1].signal.aborted).toBe(true);
});

test('it opens on the search that the Reader shows, with its match marked', async () => {
  const { searches } = await showSearch({ query: '峠', matches: at(10, 450), index: 1 });
  expect(searches[0].query).toBe('峠');
  await afterwards(() => searches[0].onFound(at(10, 450), 0.2));
  expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/本文450/);
  await press('Clear the text');
  expect(screen.queryByText('本文450')).toBeNull();
});

test.each([
  ['finish', /^No matches/],
  ['fail', /could not be read/],
])('it says so when a search comes to %s with nothing found', async (ending, message) => {
  const { searches } = await showSearch();
  await type('峠');
  expect(screen.queryByText(message)).toBeNull();
  await afterwards(searches[0][ending]);
  expect(screen.getByText(message)).toBeTruthy();
});
