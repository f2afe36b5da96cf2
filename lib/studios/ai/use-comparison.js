import {useEffect, useState} from 'react';

import {locatePage} from '../../document';
import {useEditor} from '../../editor';
import ComparisonDivider from './ComparisonDivider';
import {Comparison} from './comparison';
import {getJobResult} from './job-runner';

/** Returns the definition of a tool that draws `comparison`, and pans with one pointer. */
function createComparisonTool(comparison, onDeselect) {
  return {
    id: 'comparison',
    label: 'Before and after',
    CanvasOverlay: () => <ComparisonDivider comparison={comparison} />,
    createTool(editor) {
      let previousPoint;
      return {
        onPointerDown({screenPoint}) {
          previousPoint = screenPoint;
        },
        onPointerMove({screenPoint}) {
          editor.viewport.panBy(
            screenPoint.x - previousPoint.x,
            screenPoint.y - previousPoint.y,
          );
          previousPoint = screenPoint;
        },
        drawOverlay: (canvas) => comparison.drawOverlay(canvas),
        dispose: onDeselect,
      };
    },
  };
}

/** Compares the result of `runner` on the canvas while mounted. Choosing a tool closes the panel. */
export function useComparison(runner) {
  const editor = useEditor();
  const [currentComparison, setCurrentComparison] = useState(null);

  useEffect(() => {
    const job = runner.getJob();
    const {document, toolDefinition: previousTool} = editor.store.getState();
    const {pageId} = document.layers.get(job.layerId);
    if (locatePage(document, pageId).spread !== editor.getActiveSpread())
      editor.viewport.showPage(pageId);

    let isMounted = true;
    const comparison = new Comparison(editor, getJobResult(job), job.strength);
    const tool = createComparisonTool(
      comparison,
      () => isMounted && editor.closePanel(),
    );
    editor.selectTool(tool);
    comparison.waitUntilReady();
    setCurrentComparison(comparison);
    return () => {
      isMounted = false;
      if (editor.store.getState().toolDefinition === tool)
        editor.selectTool(previousTool);
      comparison.dispose();
    };
  }, [editor, runner]);

  return currentComparison;
}
