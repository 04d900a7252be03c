import { withAnswer } from './effects';

const feed = { pageParams: [null, 'b'], pages: [[{ id: 'b' }], [{ id: 'a' }]] };
const effect = (kind, recordId) => ({ kind, recordId, queryKey: ['feed'] });

test('an accepted record heads a feed, once', () => {
  const once = withAnswer(feed, effect('create', 'c'), { id: 'c' });
  expect(once.pages).toEqual([[{ id: 'c' }, { id: 'b' }], [{ id: 'a' }]]);
  expect(withAnswer(once, effect('create', 'c'), { id: 'c' })).toEqual(once);
});

test('a change reaches a record on an older page', () => {
  const answer = { id: 'a', read: true };
  expect(withAnswer(feed, effect('update', 'a'), answer).pages).toEqual([
    [{ id: 'b' }],
    [answer],
  ]);
});

test('a removal drops the record, unless the server answers with it', () => {
  const leaving = { id: 'a', removing: true };
  expect(withAnswer([{ id: 'a' }], effect('remove', 'a'), '')).toEqual([]);
  expect(withAnswer([{ id: 'a' }], effect('remove', 'a'), leaving)).toEqual([
    leaving,
  ]);
});
