import {useState} from 'react';
import {FlatList, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ConfirmDialog, EmptyState, NameDialog} from '../../components';
import {getUserMessage} from '../../runtime';
import {useApp, useRouter, useShowMessage} from '../../stores';
import DocumentCard from './DocumentCard';

const GAP = 16;
const TARGET_CARD_WIDTH = 220;

const styles = {
  list: {padding: GAP, paddingBottom: 132, gap: GAP},
  row: {gap: GAP},
};

/** `onChange` is called after a document is renamed, duplicated or deleted. */
export default function DocumentGrid({summaries, onChange}) {
  const {repository} = useApp();
  const {pushRoute} = useRouter();
  const showMessage = useShowMessage();
  const insets = useSafeAreaInsets();
  const gridWidth = useWindowDimensions().width - insets.left - insets.right;
  const columnCount = Math.max(2, Math.round(gridWidth / TARGET_CARD_WIDTH));
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  async function changeDocument(promise) {
    closeDialog();
    await promise.catch((error) =>
      showMessage(
        getUserMessage(
          error,
          'That did not work. Check your free storage and try again.',
        ),
      ),
    );
    onChange();
  }

  const getActions = (summary) => [
    {
      label: 'Rename',
      icon: 'pencil-outline',
      onPress: () => setDialog({type: 'rename', summary}),
    },
    {
      label: 'Duplicate',
      icon: 'content-duplicate',
      onPress: () => changeDocument(repository.duplicateDocument(summary.id)),
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      onPress: () => setDialog({type: 'delete', summary}),
    },
  ];

  return (
    <>
      <FlatList
        key={columnCount}
        data={summaries}
        numColumns={columnCount}
        windowSize={5}
        contentContainerStyle={styles.list}
        columnWrapperStyle={styles.row}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No matches"
            message="Try another part of the name."
          />
        }
        renderItem={({item}) => (
          <DocumentCard
            summary={item}
            width={(gridWidth - GAP) / columnCount - GAP}
            onOpen={() => pushRoute('editor', {documentId: item.id})}
            getActions={() => getActions(item)}
          />
        )}
      />
      {dialog?.type === 'rename' && (
        <NameDialog
          title="Rename document"
          initialName={dialog.summary.name}
          onConfirm={(name) =>
            changeDocument(repository.renameDocument(dialog.summary.id, name))
          }
          onCancel={closeDialog}
        />
      )}
      {dialog?.type === 'delete' && (
        <ConfirmDialog
          title="Delete this document?"
          message={`“${dialog.summary.name}” will be removed from this device. This cannot be undone.`}
          confirmLabel="Delete"
          onConfirm={() =>
            changeDocument(repository.deleteDocument(dialog.summary.id))
          }
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
