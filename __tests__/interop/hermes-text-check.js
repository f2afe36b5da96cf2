import {readFileSync} from 'node:fs';

import {createDocx} from '../support/docx';
import {runOnHermes} from './support/hermes';

it('reads, shapes, hyphenates, reorders and searches text on Hermes', () => {
  const result = runOnHermes('text', {
    'story.docx': createDocx('<w:p><w:r><w:t>a hyphenation</w:t></w:r></w:p>'),
    'story.txt': Buffer.from('\ufeffאבג', 'utf16le'),
    'fonts/Cousine-400.ttf': readFileSync('assets/fonts/Cousine-400.ttf'),
  });

  expect(result).toEqual({
    runTexts: ['a hyphen-', 'ation', 'גבא'],
    matchCount: 1,
  });
});
