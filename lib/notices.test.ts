import { Notices } from './notices';

function shown(notices) {
  const all = [];
  for (let notice; (notice = notices.current()); notices.dismiss(notice)) all.push(notice);
  return all;
}

test('a repeated notice is queued once, and at most three of one kind are', () => {
  const notices = new Notices();
  for (const name of 'aabcd') notices.show({ key: 'note.partSkipped', values: { name } });
  expect(shown(notices).map(({ values }) => values.name)).toEqual(['a', 'b', 'c']);
});

test('a notice with an action goes first, in place of an earlier one', () => {
  const notices = new Notices();
  const [plain, older, newer] = [undefined, jest.fn(), jest.fn()].map((run) => ({
    key: 'note.lastPage',
    action: run && { run },
  }));
  for (const notice of [plain, older, newer]) notices.show(notice);
  expect(shown(notices)).toEqual([newer, plain]);
});
