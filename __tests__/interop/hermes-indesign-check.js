import {readFileSync} from 'node:fs';

import {
  createIdml,
  describeIdmlBook,
  formatStory,
  formatText,
} from '../../dev/fixtures/idml';
import {createInddBook} from '../../dev/fixtures/indd';
import {runOnHermes} from './support/hermes';

it('imports IDML and INDD on Hermes', () => {
  const text = 'Café “one”\nTwo';
  const expected = {pageCount: 3, texts: ['\ufdd0', '\ufdd0', text]};

  expect(
    runOnHermes('indesign', {
      'book.idml': createIdml(
        describeIdmlBook({
          pageCount: 3,
          story: formatStory('body', formatText(text)),
        }),
      ),
      'book.indd': createInddBook({runs: [{text}]}),
      'fonts/Cousine-400.ttf': readFileSync('assets/fonts/Cousine-400.ttf'),
    }),
  ).toEqual([expected, expected]);
});
