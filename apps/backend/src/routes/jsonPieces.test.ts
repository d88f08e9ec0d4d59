import { jsonPieces } from './jsonPieces';

const long = Array.from({ length: 50_001 }, (_, index) => index);

test.each([
  ['nothing', {}],
  ['short lists', { list: [1], none: [], missing: undefined }],
  ['only long lists', { long, again: long }],
  ['both', { long, text: '"}', list: [{ id: 1 }] }],
])('the pieces of an answer with %s join up to its JSON', (_, answer) => {
  expect(JSON.parse([...jsonPieces(answer)].join(''))).toEqual(answer);
});
