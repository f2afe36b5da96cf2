import {useState} from 'react';
import {View} from 'react-native';

import {
  Button,
  Label,
  MenuButton,
  NameDialog,
  Row,
  Touchable,
} from '../../../components';
import {
  applyMaster,
  deleteMaster,
  getMasterSpreads,
  getShownMasterLayerIds,
  locatePage,
  overrideMasterLayers,
  updatePages,
} from '../../../document';
import {SpreadThumbnail, useEditor} from '../../../editor';
import {SelectField} from '../../../editor/text';
import {createMaster, editMaster, useActivePage} from './page-actions';

const THUMBNAIL_SIZE = 48;

const styles = {
  master: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12},
  thumbnail: {width: THUMBNAIL_SIZE, alignItems: 'center'},
  description: {flex: 1},
};

function MasterRow({spread}) {
  const editor = useEditor();
  const {
    document: {pages},
    pageIndex,
  } = useActivePage();
  const [isRenaming, setIsRenaming] = useState(false);
  const masterPageId = spread.id;
  const {name} = spread.pages[0].page;
  const sideIds = spread.pages.map(({page}) => page.id);
  const useCount = pages.filter((page) =>
    sideIds.includes(page.masterPageId),
  ).length;
  const scale = THUMBNAIL_SIZE / Math.max(spread.width, spread.height);
  const applyFrom = (index) =>
    editor.execute('Apply master', (draft) =>
      applyMaster(draft, {
        masterPageId,
        pageIndexes: [...pages.keys()].slice(index),
      }),
    );

  function renameMaster(value) {
    setIsRenaming(false);
    editor.execute('Rename master', (draft) =>
      updatePages(draft, {pageIds: sideIds, name: value}),
    );
  }

  const getItems = () => [
    {
      label: 'Apply to all pages',
      icon: 'file-multiple-outline',
      onPress: () => applyFrom(0),
    },
    pageIndex > 0 && {
      label: `Apply from page ${pageIndex + 1} on`,
      icon: 'file-move-outline',
      onPress: () => applyFrom(pageIndex),
    },
    {
      label: 'Rename',
      icon: 'pencil-outline',
      onPress: () => setIsRenaming(true),
    },
    {
      label: 'Delete master',
      icon: 'trash-can-outline',
      onPress: () =>
        editor.execute('Delete master', (draft) =>
          deleteMaster(draft, {masterPageId}),
        ),
    },
  ];
  return (
    <Row>
      <Touchable
        aria-label={`Edit ${name}`}
        onPress={() => editMaster(editor, masterPageId)}
        style={styles.master}>
        <View style={styles.thumbnail}>
          <SpreadThumbnail
            spread={spread}
            width={spread.width * scale}
            height={spread.height * scale}
          />
        </View>
        <View style={styles.description}>
          <Label numberOfLines={1}>{name}</Label>
          <Label variant="caption">
            On {useCount} of {pages.length}. Tap to edit.
          </Label>
        </View>
      </Touchable>
      <MenuButton label={`${name} options`} getItems={getItems} />
      {isRenaming && (
        <NameDialog
          title="Rename master"
          initialName={name}
          onConfirm={renameMaster}
          onCancel={() => setIsRenaming(false)}
        />
      )}
    </Row>
  );
}

function PageMasterControls() {
  const editor = useEditor();
  const {document, page, pageIndex} = useActivePage();
  const options = getMasterSpreads(document).map(({id, pages}) => ({
    value: id,
    label: pages[0].page.name,
  }));
  return (
    <>
      <SelectField
        label={`Page ${pageIndex + 1} uses`}
        value={locatePage(document, page.masterPageId)?.spread.id ?? null}
        options={[{value: null, label: 'No master'}, ...options]}
        onChange={(masterPageId) =>
          editor.execute('Apply master', (draft) =>
            applyMaster(draft, {masterPageId, pageIndexes: [pageIndex]}),
          )
        }
      />
      {getShownMasterLayerIds(document, page).length > 0 && (
        <Button
          variant="flat"
          label="Edit master items on this page"
          onPress={() =>
            editor.execute('Detach master items', (draft) =>
              overrideMasterLayers(draft, {pageIndex}),
            )
          }
        />
      )}
      {page.hiddenMasterLayerIds.length > 0 && (
        <Button
          variant="flat"
          label="Show the master’s items again"
          onPress={() =>
            editor.execute('Show master items', (draft) =>
              updatePages(draft, {
                pageIds: [page.id],
                hiddenMasterLayerIds: [],
              }),
            )
          }
        />
      )}
    </>
  );
}

export default function MasterList() {
  const editor = useEditor();
  const {document, pageIndex} = useActivePage();
  const spreads = getMasterSpreads(document);
  return (
    <>
      {spreads.length === 0 && (
        <Label variant="caption">
          A master holds what many pages share, such as a header or page
          numbers.
        </Label>
      )}
      {spreads.map((spread) => (
        <MasterRow key={spread.id} spread={spread} />
      ))}
      <Button
        variant="flat"
        icon="plus"
        label="New master"
        onPress={() => createMaster(editor)}
      />
      {spreads.length > 0 && pageIndex >= 0 && <PageMasterControls />}
    </>
  );
}
