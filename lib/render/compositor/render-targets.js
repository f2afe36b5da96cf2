import {createTranslation, toRect} from '../../geometry';
import {
  BlendMode,
  DisposalScope,
  FilterMode,
  TRANSPARENT,
  TileMode,
  beginLayer,
  clipToBounds,
  createImageShader,
  fillBounds,
  toSkiaMatrix,
} from '../skia';

// A shader can sample at most 16 textures, and an adjustment adds up to two.
const MAX_FUSED_SHADER_COUNT = 7;

/** Wraps a canvas as the target of layers that do not read their backdrop through a shader. */
export function createCanvasTarget(canvas, bounds) {
  return {bounds, getCanvas: () => canvas};
}

/**
 * A region of device space that layers are composited into. Its canvas and shaders use device
 * coordinates. A shader from setShader is drawn only when something is drawn over it, so that
 * consecutive adjustments run in one pass, without rounding to 8 bits between them.
 */
class RenderTarget {
  constructor(context, bounds) {
    this.context = context;
    this.bounds = bounds;
    this.scope = new DisposalScope();
    this.pendingShader = null;
    this.fusedShaderCount = 0;
  }

  getCanvas() {
    if (this.pendingShader) {
      fillBounds(this.context.Skia, this.canvas, this.bounds, {
        shader: this.pendingShader,
        blendMode: BlendMode.Src,
      });
      this.pendingShader = null;
      this.fusedShaderCount = 0;
    }
    return this.canvas;
  }

  /** Returns the content as a shader to evaluate once per pixel. setShader must follow. */
  getShader() {
    return this.pendingShader && this.fusedShaderCount < MAX_FUSED_SHADER_COUNT
      ? this.pendingShader
      : this.takeSnapshot();
  }

  /** Replaces the content with `shader`, and takes ownership of it. */
  setShader(shader) {
    this.pendingShader = this.scope.add(shader);
    this.fusedShaderCount += 1;
  }
}

/** Composites on an offscreen surface. */
export class SurfaceTarget extends RenderTarget {
  constructor(context, bounds) {
    super(context, bounds);
    this.rect = {...toRect(bounds), x: 0, y: 0};
    this.poolEntry = context.surfacePool.acquireSurface(
      this.rect.width,
      this.rect.height,
    );
    this.canvas = this.poolEntry.canvas;
    this.canvas.translate(-bounds.minX, -bounds.minY);
    clipToBounds(this.canvas, bounds);
  }

  takeImage() {
    this.getCanvas();
    this.poolEntry.surface.flush();
    return this.scope.add(this.poolEntry.surface.makeImageSnapshot(this.rect));
  }

  /** Returns the content as a rasterized shader, which is cheap to sample many times. */
  takeSnapshot(filterMode = FilterMode.Nearest) {
    const matrix = createTranslation(this.bounds.minX, this.bounds.minY);
    return this.scope.add(
      createImageShader(this.context.Skia, this.takeImage(), {
        matrix,
        filterMode,
      }),
    );
  }

  drawTo(canvas) {
    canvas.drawImage(this.takeImage(), this.bounds.minX, this.bounds.minY);
  }

  /** Returns the content as a raster image, which can cross threads. The caller owns it. */
  readImage() {
    const image = this.takeImage().makeNonTextureImage();
    if (!image) {
      throw new Error(
        `could not read a surface of ${this.rect.width} × ${this.rect.height} pixels`,
      );
    }
    return image;
  }

  dispose() {
    this.scope.dispose();
    this.context.surfacePool.releaseSurface(this.poolEntry);
  }
}

/**
 * Composites into a picture. A snapshot is a picture shader, which the view rasterizes on its own
 * thread, so a live frame reads no pixels back.
 */
export class PictureTarget extends RenderTarget {
  constructor(context, bounds, onSnapshot) {
    super(context, bounds);
    this.onSnapshot = onSnapshot;
    this.beginRecording();
  }

  beginRecording() {
    this.recorder = this.scope.add(this.context.Skia.PictureRecorder());
    this.canvas = this.recorder.beginRecording(toRect(this.bounds));
    // Skia skips any drawing whose shader samples a picture without commands.
    this.canvas.drawColor(TRANSPARENT);
  }

  takePicture() {
    this.getCanvas();
    const picture = this.scope.add(this.recorder.finishRecordingAsPicture());
    this.beginRecording();
    return picture;
  }

  takeSnapshot(filterMode = FilterMode.Nearest) {
    this.onSnapshot?.();
    const matrix = this.scope.add(
      this.context.Skia.Matrix(
        toSkiaMatrix(createTranslation(this.bounds.minX, this.bounds.minY)),
      ),
    );
    const shader = this.takePicture().makeShader(
      TileMode.Clamp,
      TileMode.Clamp,
      filterMode,
      matrix,
      toRect(this.bounds),
    );
    // The new recording is empty, so the snapshot is also its pending content.
    this.pendingShader = this.scope.add(shader);
    return shader;
  }

  drawTo(canvas) {
    const {Skia} = this.context;
    if (this.pendingShader) {
      fillBounds(Skia, canvas, this.bounds, {shader: this.pendingShader});
      return;
    }
    const saveCount = beginLayer(Skia, canvas, this.bounds);
    canvas.drawPicture(this.takePicture());
    canvas.restoreToCount(saveCount);
  }

  dispose() {
    this.scope.dispose();
  }
}
