import {useRef, useState} from 'react';
import {View} from 'react-native';

import {
  Button,
  ConfirmDialog,
  ErrorNotice,
  useBackHandler,
  useIsTablet,
} from '../../components';
import {CanvasView, useEditor, useEditorState} from '../../editor';
import {useRouter} from '../../stores';
import ContextToolbar from './ContextToolbar';
import DockedPanels from './DockedPanels';
import EditorErrorBoundary from './EditorErrorBoundary';
import EditorHeader from './EditorHeader';
import FloatingControls from './FloatingControls';
import PanelSheet from './PanelSheet';
import StudioTabs from './StudioTabs';
import ToolBar from './ToolBar';

const styles = {
  fill: {flex: 1},
  row: {flex: 1, flexDirection: 'row'},
};

/** Arranges the canvas, bars and panels for a phone or a tablet. */
export default function Workspace({isActive}) {
  const editor = useEditor();
  const isTablet = useIsTablet();
  const {popRoute} = useRouter();
  const [studio, toolDefinition, panel, dialog, hasSaveError] = useEditorState(
    (state) => [
      state.studio,
      state.toolDefinition,
      state.panel,
      state.dialog,
      state.hasSaveError,
    ],
  );
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const isLeaving = useRef(false);

  async function leaveEditor() {
    if (isLeaving.current) return;
    isLeaving.current = true;
    const isSaved = await editor.persistence.saveNow();
    isLeaving.current = false;
    if (isSaved) popRoute();
    else setIsConfirmingExit(true);
  }
  useBackHandler(() => (panel ? editor.closePanel() : leaveEditor()), isActive);

  const hasSheet = !isTablet && panel !== null;
  return (
    <View style={styles.fill}>
      <EditorHeader onBack={leaveEditor} />
      {hasSaveError && (
        <ErrorNotice message="Your latest edits are not saved. Free up some storage, then try again.">
          <Button label="Save now" onPress={editor.persistence.saveNow} />
        </ErrorNotice>
      )}
      <View style={styles.row}>
        {isTablet && <ToolBar isVertical />}
        <View style={styles.fill}>
          {isTablet && <ContextToolbar isAboveCanvas />}
          <CanvasView>
            <EditorErrorBoundary>
              {studio.CanvasOverlay && <studio.CanvasOverlay />}
              {editor.studios.map(
                ({id, SharedCanvasOverlay}) =>
                  SharedCanvasOverlay && <SharedCanvasOverlay key={id} />,
              )}
              {toolDefinition?.CanvasOverlay && (
                <toolDefinition.CanvasOverlay />
              )}
              {!hasSheet && <FloatingControls />}
            </EditorErrorBoundary>
          </CanvasView>
          <EditorErrorBoundary>
            {!hasSheet && studio.Footer && <studio.Footer />}
          </EditorErrorBoundary>
          {!isTablet && !hasSheet && <ContextToolbar />}
          {!isTablet && !hasSheet && <ToolBar />}
        </View>
        {isTablet && <DockedPanels panel={panel} />}
      </View>
      {hasSheet && <PanelSheet panel={panel} />}
      {!isTablet && <StudioTabs />}
      {dialog && (
        <EditorErrorBoundary>
          <dialog.Component
            {...dialog.props}
            onClose={() => editor.store.setState({dialog: null})}
          />
        </EditorErrorBoundary>
      )}
      {isConfirmingExit && (
        <ConfirmDialog
          title="Leave without saving?"
          message="This device may be out of storage. If you leave now, your latest edits may be lost."
          confirmLabel="Leave"
          onConfirm={popRoute}
          onCancel={() => setIsConfirmingExit(false)}
        />
      )}
    </View>
  );
}
