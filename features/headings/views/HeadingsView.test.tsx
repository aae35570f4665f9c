import { act, press, screen } from '@/test/screens';
import { StyleSheet } from 'react-native';
import { showOverlay } from '@/test/overlay';

const headings = [
  { level: 1, text: '上', charOffset: 0 },
  { level: 2, text: '一', charOffset: 450 },
  { level: 3, text: '朝', charOffset: 900 },
] as const;

test('headings are indented by level, and a tap jumps to the page', async () => {
  const { app, page } = await showOverlay({ headings });
  await press('Headings');
  const rows = screen.getAllByRole('button', { name: /, p\. / });
  expect(rows.map(({ props }) => StyleSheet.flatten(props.style).paddingLeft)).toEqual([16, 32, 48]);
  await press('一, p. 5');
  expect(page()).toBe(5);
  expect(app.getPathname()).toBe('/reader/1');
});

test('the heading on the page in view is marked', async () => {
  await showOverlay({ headings, place: 400, pageNumber: 5 });
  await press('Headings');
  expect(screen.getByRole('button', { selected: true })).toHaveTextContent('一5');
});

test('a work is said to have none only once all of it has been read', async () => {
  const { reading } = await showOverlay({ totalPages: null });
  await press('Headings');
  expect(screen.queryByText('No headings in this work')).toBeNull();
  act(() => reading.change({ totalPages: 50 }));
  expect(screen.getByText('No headings in this work')).toBeTruthy();
});

test('of several headings on a page, the one that was gone to is marked', async () => {
  await showOverlay({ headings: [...headings, { level: 3, text: '夕', charOffset: 950 }] });
  await press('Headings');
  await press('朝, p. 10');
  await press(/^menu$/i);
  await press('Headings');
  expect(screen.getByRole('button', { selected: true })).toHaveTextContent('朝10');
});
