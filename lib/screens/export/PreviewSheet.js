import {useCallback} from 'react';
import {ActivityIndicator} from 'react-native-paper';
import Svg, {Defs, Image, Path, Pattern, Rect} from 'react-native-svg';

import {createColorTransforms} from '../../color';
import {CANVAS_COLORS, Label} from '../../components';
import {loadProofTable} from '../../editor';
import {getExportedLayerIds, getPrinterMarks} from '../../formats';
import {createBounds, expandBounds, toRect} from '../../geometry';
import {ImageFormat, renderSpreadImage} from '../../render';
import {loadChosenProfile} from '../../storage';
import {useAsyncResult} from './use-async-result';

const IMAGE_SIZE_PX = 512;
const CHECKER_COUNT = 16;

async function loadProof(editor, profileId) {
  const {document, colorTransforms} = editor.context;
  const transforms =
    profileId === document.iccProfile
      ? colorTransforms
      : createColorTransforms(
          await loadChosenProfile(editor, document, profileId),
          document,
        );
  return {
    table: await loadProofTable(transforms),
    showsPrintColors: true,
    warningColor: null,
  };
}

async function renderPreviewUri(
  editor,
  {region, bleed, isSelection, pressProfileId},
  signal,
) {
  const {context, store} = editor;
  const bounds = expandBounds(region.bounds, bleed);
  const {width, height} = toRect(bounds);
  const exportedIds =
    isSelection &&
    getExportedLayerIds(context.document, store.getState().selectedLayerIds);
  const image = await renderSpreadImage(context, {
    spread: region.spread,
    bounds,
    scale: IMAGE_SIZE_PX / Math.max(width, height),
    proof: pressProfileId && (await loadProof(editor, pressProfileId)),
    getDisplayOpacity: exportedIds
      ? ({id}) => Number(exportedIds.has(id))
      : null,
    signal,
  });
  const uri = `data:image/png;base64,${image.encodeToBase64(ImageFormat.PNG)}`;
  image.dispose();
  return uri;
}

/** Shows one ExportRegion as it will be exported, with its bleed and crop marks. */
export default function PreviewSheet({editor, region, options}) {
  const {width, height} = toRect(region.bounds);
  const {bleed, margin, lines} = getPrinterMarks(
    {width, height},
    options,
    editor.getDocument().dpi,
  );
  const isSelection = Boolean(options.layerIds);
  const pressProfileId = options.isPrint ? options.profile : null;
  const {value: uri, errorMessage} = useAsyncResult(
    useCallback(
      (signal) =>
        renderPreviewUri(
          editor,
          {region, bleed, isSelection, pressProfileId},
          signal,
        ),
      [editor, region, bleed, isSelection, pressProfileId],
    ),
  );
  if (!uri)
    return errorMessage ? (
      <Label variant="caption">{errorMessage}</Label>
    ) : (
      <ActivityIndicator />
    );

  const getRect = (distance) =>
    toRect(expandBounds(createBounds(0, 0, width, height), distance));
  const sheet = getRect(margin);
  const checkerSize = Math.max(width, height) / CHECKER_COUNT;
  return (
    <Svg
      role="img"
      aria-label="Export preview"
      width="100%"
      height="100%"
      viewBox={`${sheet.x} ${sheet.y} ${sheet.width} ${sheet.height}`}>
      <Defs>
        <Pattern
          id="transparency"
          width={checkerSize}
          height={checkerSize}
          viewBox="0 0 2 2"
          patternUnits="userSpaceOnUse">
          <Rect width={2} height={2} fill={CANVAS_COLORS.paper} />
          <Path d="M0 0h1v2h1v-1h-2z" fill={CANVAS_COLORS.transparencyGrid} />
        </Pattern>
      </Defs>
      <Rect
        {...sheet}
        fill={
          options.isTransparent ? 'url(#transparency)' : CANVAS_COLORS.paper
        }
      />
      <Image {...getRect(bleed)} href={uri} preserveAspectRatio="none" />
      {lines.length > 0 && (
        <Path
          d={lines.map((line) => `M${line.join(' ')}`).join('')}
          stroke={CANVAS_COLORS.cropMark}
          strokeWidth={sheet.height / 300}
        />
      )}
    </Svg>
  );
}
