import {IDENTITY_MATRIX, createBounds} from '../../geometry';
import {SurfacePool} from '../compositor/surface-pool';
import {
  AlphaType,
  BlendMode,
  ColorType,
  DisposalScope,
  FilterMode,
  createImageShader,
  createSkiaData,
  fillBounds,
  readImagePixels,
  runInScope,
} from '../skia';
import {createTableShader, getTableSource} from './table-shader';

const CHUNK_WIDTH = 512;
const CHUNK_HEIGHT = 256;
const ROW_BYTE_SIZE = 4 * CHUNK_WIDTH;

/**
 * `source` is SkSL that defines `float4 mapPixel(float4 pixel)`, with straight alpha in its result.
 * @typedef {{table: BakedTable, source: string}} PixelMapping
 */

const surfacePools = new WeakMap();

function getSurfacePool(graphics) {
  if (!surfacePools.has(graphics))
    surfacePools.set(graphics, new SurfacePool(graphics));
  return surfacePools.get(graphics);
}

function compileMapping(Skia, {table, source}) {
  const effect = Skia.RuntimeEffect.Make(`
    uniform shader pixels;
    ${getTableSource(table)}
    ${source}
    half4 main(float2 point) {
      float4 result = mapPixel(pixels.eval(point));
      return half4(result.rgb * result.a, result.a);
    }`);
  if (!effect) throw new Error('could not compile the pixel mapping');
  return effect;
}

/** Returns a shader whose four channels are the bytes of `chunk`, in rows of CHUNK_WIDTH pixels. */
function createChunkShader(Skia, chunk, height) {
  const bytes = new Uint8Array(height * ROW_BYTE_SIZE);
  bytes.set(chunk);
  return runInScope((scope) => {
    const image = Skia.Image.MakeImage(
      {
        width: CHUNK_WIDTH,
        height,
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Premul,
      },
      scope.add(createSkiaData(Skia, bytes)),
      ROW_BYTE_SIZE,
    );
    return createImageShader(Skia, scope.add(image), {
      matrix: IDENTITY_MATRIX,
      filterMode: FilterMode.Nearest,
    });
  });
}

/** A task that replaces each 4 bytes of `pixels` with their result under a PixelMapping, on the GPU. */
export function* mapPixels(graphics, pixels, mapping) {
  const {Skia} = graphics;
  const pool = getSurfacePool(graphics);
  const entry = pool.acquireSurface(CHUNK_WIDTH, CHUNK_HEIGHT);
  const taskScope = new DisposalScope();
  try {
    const effect = taskScope.add(compileMapping(Skia, mapping));
    const tableShader = taskScope.add(createTableShader(Skia, mapping.table));
    const mapChunk = (chunk) =>
      runInScope((scope) => {
        const height = Math.ceil(chunk.length / ROW_BYTE_SIZE);
        const chunkShader = scope.add(createChunkShader(Skia, chunk, height));
        fillBounds(
          Skia,
          entry.canvas,
          createBounds(0, 0, CHUNK_WIDTH, height),
          {
            shader: scope.add(
              effect.makeShaderWithChildren([], [chunkShader, tableShader]),
            ),
            blendMode: BlendMode.Src,
          },
        );
        entry.surface.flush();
        const snapshot = scope.add(
          scope.add(entry.surface.makeImageSnapshot()).makeNonTextureImage(),
        );
        chunk.set(
          readImagePixels(snapshot, {height}).subarray(0, chunk.length),
        );
      });
    const chunkByteSize = CHUNK_HEIGHT * ROW_BYTE_SIZE;
    for (let offset = 0; offset < pixels.length; offset += chunkByteSize) {
      mapChunk(pixels.subarray(offset, offset + chunkByteSize));
      yield;
    }
  } finally {
    taskScope.dispose();
    pool.releaseSurface(entry);
  }
}
