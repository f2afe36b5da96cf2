import {useEffect, useState} from 'react';
import Svg, {Path} from 'react-native-svg';

import {useColors} from '../../../components';
import {getTextEngine} from '../../../render';
import {CancellationError, runTask} from '../../../runtime';
import {useEditor} from '../../editor-context';

const SAMPLE_TEXT = 'Aa Gg';
const WIDTH = 76;
const HEIGHT = 32;
const FONT_SIZE = 22;
const BASELINE = 23;

function createSamplePath({source}) {
  const {glyphs, positions} = source.layout(SAMPLE_TEXT);
  const scale = FONT_SIZE / source.unitsPerEm;
  let x = 0;
  return glyphs
    .map(({path}, index) => {
      const pathData = path.transform(scale, 0, 0, -scale, x, BASELINE).toSVG();
      x += positions[index].xAdvance * scale;
      return pathData;
    })
    .join('');
}

/** Shows a few letters in a FontFace. */
export default function FontSample({face}) {
  const {context} = useEditor();
  const colors = useColors();
  const [pathData, setPathData] = useState('');
  useEffect(() => {
    const controller = new AbortController();
    runTask(getTextEngine(context).fontLoader.loadFont(face), controller.signal)
      .then((font) => setPathData(createSamplePath(font)))
      .catch(
        (error) => error instanceof CancellationError || console.error(error),
      );
    return () => controller.abort();
  }, [context, face]);
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Path d={pathData} fill={colors.text} />
    </Svg>
  );
}
