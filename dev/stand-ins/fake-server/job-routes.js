import {
  BlendMode,
  createPaint,
  createSkiaData,
  decodeImage,
  drawRasterImage,
  runInScope,
} from '../../../lib/render';
import {createId} from '../../../lib/runtime';

/** Returns an oval mask for a cutout, and otherwise the image with 100 added to each channel. */
function createCannedResult(graphics, tool, bytes) {
  const {Skia} = graphics;
  return runInScope((scope) => {
    const image = scope.add(
      decodeImage(graphics, scope.add(createSkiaData(Skia, bytes))),
    );
    const size = {width: image.width(), height: image.height()};
    const result = drawRasterImage(graphics, size, (canvas) => {
      if (tool === 'cutout') {
        canvas.clear(Skia.Color('black'));
        canvas.drawOval(
          {x: 0, y: 0, ...size},
          scope.add(createPaint(Skia, {color: 'white'})),
        );
      } else {
        canvas.drawImage(image, 0, 0);
        canvas.drawColor(Skia.Color('rgb(100, 100, 100)'), BlendMode.Plus);
      }
    });
    return scope.add(result).encodeToBytes();
  });
}

export function createJobRoutes(server, graphics) {
  function getJobState({startTime, isCancelled}) {
    const duration = Date.now() - startTime;
    if (isCancelled) return 'cancelled';
    if (duration < server.jobDurationMs / 2) return 'queued';
    if (duration < server.jobDurationMs || server.mode === 'hangJobs')
      return 'processing';
    return server.mode === 'failJobs' ? 'failed' : 'done';
  }

  function createReply(id) {
    const job = server.jobs.get(id);
    const state = getJobState(job);
    return {
      id,
      state,
      tool: job.tool,
      strength: job.strength,
      error: state === 'failed' ? 'internal' : null,
      resultUrl: state === 'done' ? `/ai/jobs/${id}/result` : null,
    };
  }

  return {
    'POST /ai/jobs': async ({account, body}) => {
      const id = createId();
      const tool = body.get('tool');
      const upload = new Uint8Array(await body.get('image').arrayBuffer());
      server.jobs.set(id, {
        account,
        tool,
        upload,
        strength: Number(body.get('strength')),
        result: createCannedResult(graphics, tool, upload),
        startTime: Date.now(),
      });
      return [201, createReply(id)];
    },
    'GET /ai/jobs/{id}': ({jobId}) => [200, createReply(jobId)],
    'GET /ai/jobs/{id}/result': ({jobId}) => [
      200,
      server.jobs.get(jobId).result,
    ],
    'DELETE /ai/jobs/{id}': ({jobId}) => {
      server.jobs.get(jobId).isCancelled = true;
      return [204];
    },
  };
}
