import {useState} from 'react';

import {
  LengthField,
  NumberField,
  Section,
  SwitchField,
} from '../../../components';
import {
  MAX_PAGE_SIZE_PX,
  isLeftOfSpine,
  mirrorMargins,
  setFacingPages,
  setFirstPageSide,
  updatePages,
} from '../../../document';
import {useEditor} from '../../../editor';
import {FieldGrid, SelectField, getBodyFontSize} from '../../../editor/text';
import {convertToPixels} from '../../../geometry';
import {useActivePage} from './page-actions';

const MAX_BLEED_MM = 10;
const MAX_COLUMN_COUNT = 20;
const SCOPE_OPTIONS = [
  {value: 'all', label: 'All pages'},
  {value: 'page', label: 'This page'},
];

/** The margins, columns, size and bleed of the active page, or of all pages and masters. */
export default function PageSetup() {
  const editor = useEditor();
  const {document, page} = useActivePage();
  const [scope, setScope] = useState('all');
  const {unit, dpi, facingPages} = document;
  const margins = isLeftOfSpine(document, page.id)
    ? mirrorMargins(page.margins)
    : page.margins;
  const marginLabels = {
    top: 'Top',
    bottom: 'Bottom',
    left: facingPages ? 'Inside' : 'Left',
    right: facingPages ? 'Outside' : 'Right',
  };
  const lengthProps = {unit, dpi, min: 0, max: MAX_PAGE_SIZE_PX};

  function changeSetup(...recipes) {
    if (editor.execute('Page setup', ...recipes)) editor.viewport.fitSpread();
  }

  function updateSetup(fields, ...recipes) {
    const pages =
      scope === 'all' ? [...document.pages, ...document.masterPages] : [page];
    changeSetup(
      (draft) =>
        updatePages(draft, {pageIds: pages.map(({id}) => id), ...fields}),
      ...recipes,
    );
  }

  const resizePages = (size) =>
    updateSetup(size, (draft) => scope === 'all' && Object.assign(draft, size));
  const setColumnCount = (count) =>
    updateSetup({
      columnCount: Math.round(count),
      columnGutter: page.columnGutter || getBodyFontSize(document),
    });
  return (
    <>
      <SelectField
        label="Apply to"
        value={scope}
        options={SCOPE_OPTIONS}
        onChange={setScope}
      />
      <Section title="Margins and columns">
        <FieldGrid>
          {Object.entries(marginLabels).map(([side, label]) => (
            <LengthField
              key={side}
              {...lengthProps}
              label={label}
              value={margins[side]}
              onCommit={(length) =>
                updateSetup({margins: {...margins, [side]: length}})
              }
            />
          ))}
          <NumberField
            label="Columns"
            min={1}
            max={MAX_COLUMN_COUNT}
            value={page.columnCount}
            onCommit={setColumnCount}
          />
          <LengthField
            {...lengthProps}
            label="Gutter"
            value={page.columnGutter}
            onCommit={(columnGutter) => updateSetup({columnGutter})}
          />
        </FieldGrid>
      </Section>
      <Section title="Size">
        <FieldGrid>
          <LengthField
            {...lengthProps}
            label="Width"
            min={1}
            value={page.width}
            onCommit={(width) => resizePages({width})}
          />
          <LengthField
            {...lengthProps}
            label="Height"
            min={1}
            value={page.height}
            onCommit={(height) => resizePages({height})}
          />
          <LengthField
            {...lengthProps}
            label="Bleed"
            max={convertToPixels(MAX_BLEED_MM, 'mm', dpi)}
            value={page.bleed}
            onCommit={(bleed) => updateSetup({bleed})}
          />
        </FieldGrid>
        <SwitchField
          label="Facing pages"
          value={facingPages}
          onChange={(value) =>
            changeSetup((draft) => setFacingPages(draft, {facingPages: value}))
          }
        />
        {facingPages && (
          <SwitchField
            label="Start on a left page"
            value={document.startsOnLeftPage}
            onChange={(startsOnLeftPage) =>
              changeSetup((draft) =>
                setFirstPageSide(draft, {startsOnLeftPage}),
              )
            }
          />
        )}
      </Section>
    </>
  );
}
