import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {createProofStore, openEditor} from '../../editor';
import {getUserMessage} from '../../runtime';
import {useApp} from '../../stores';
import {STUDIOS} from '../../studios';

/** Keeps a document open while the component is mounted, and saves it when the app leaves the foreground. */
export function useOpenEditor(documentId, layerId) {
  const app = useApp();
  const [state, setState] = useState({editor: null, errorMessage: null});

  useEffect(() => {
    const editorPromise = openEditor({app, documentId, studios: STUDIOS}).then(
      (editor) => {
        editor.getResource(createProofStore);
        if (layerId) editor.revealLayer(layerId);
        setState({editor, errorMessage: null});
        return editor;
      },
      (error) =>
        setState({
          editor: null,
          errorMessage: getUserMessage(
            error,
            'Restart Deckle and try again. The document was left unchanged.',
          ),
        }),
    );
    const subscription = AppState.addEventListener(
      'change',
      async (appState) => {
        if (appState !== 'active') (await editorPromise)?.persistence.saveNow();
      },
    );
    return () => {
      subscription.remove();
      editorPromise.then((editor) => editor?.close());
    };
  }, [app, documentId, layerId]);

  return state;
}
