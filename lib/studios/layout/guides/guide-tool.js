import {locatePage} from '../../../document';
import {createDragTool, findHandleAt} from '../../../editor';
import GuideOptions from './GuideOptions';
import {startGuideDrag} from './guide-actions';
import {createGuideStore} from './guide-store';

function findGuideAt(editor, event) {
  const document = editor.getDocument();
  const handles = [...document.guides.values()]
    .filter(({pageId}) => pageId === event.pageId)
    .map((guide) =>
      guide.axis === 'x'
        ? {
            guide,
            x: locatePage(document, guide.pageId).x + guide.position,
            y: event.y,
          }
        : {guide, x: event.x, y: guide.position},
    );
  return findHandleAt(handles, event)?.guide;
}

function createGuideTool(editor) {
  const store = editor.getResource(createGuideStore);
  const tool = createDragTool(editor, {
    onTap: (event) =>
      store.setState({selectedGuideId: findGuideAt(editor, event)?.id ?? null}),
    startDrag(event) {
      const guide = findGuideAt(editor, event);
      return guide ? startGuideDrag(editor, guide) : null;
    },
  });
  return {
    ...tool,
    onCancel() {
      tool.onCancel();
      store.setState({draggedGuide: null});
    },
  };
}

export const guideTool = {
  id: 'guide',
  label: 'Guides',
  icon: 'ruler-square',
  acceptsFingerTap: true,
  Options: GuideOptions,
  createTool: createGuideTool,
};
