const MAX_SEGMENT_STEP_COUNT = 12;
const PATH_STEP_COUNT = 36;

function interpolatePath(points) {
  const stepCount = Math.min(
    MAX_SEGMENT_STEP_COUNT,
    Math.round(PATH_STEP_COUNT / (points.length - 1)),
  );
  const steps = points
    .slice(1)
    .flatMap((end, index) =>
      Array.from({length: stepCount}, (_, step) =>
        Object.fromEntries(
          Object.keys(end).map((key) => [
            key,
            points[index][key] +
              ((end[key] - points[index][key]) * (step + 1)) / stepCount,
          ]),
        ),
      ),
    );
  return [points[0], ...steps];
}

/** Returns a clock that advances 10 ms a call, so that a slow machine does not turn a drag into a hold. */
function createGestureClock() {
  let timestamp = Date.now() / 1000;
  return () => {
    timestamp = Math.min(Date.now() / 1000, timestamp + 0.01);
    return timestamp;
  };
}

/** Sends real pen and touch input to a page. Points are in page coordinates. */
export async function createPointer(page) {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, touchPoints, timestamp) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: touchPoints.map((point, id) => ({...point, id})),
      timestamp,
    });
  const sendPen = (type, point, timestamp) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      pointerType: 'pen',
      button: 'left',
      buttons: type === 'mouseReleased' ? 0 : 1,
      clickCount: 1,
      force: 0.5,
      timestamp,
      ...point,
    });

  return {
    /** A point can also have `force`, `tiltX`, `tiltY` and `twist`. One point is a tap. */
    async dragPen(...points) {
      const [first, ...others] = interpolatePath(points);
      const getTimestamp = createGestureClock();
      await sendPen('mousePressed', first, getTimestamp());
      for (const point of others)
        await sendPen('mouseMoved', point, getTimestamp());
      await sendPen('mouseReleased', points.at(-1), getTimestamp());
    },
    /** One point is a tap. */
    async dragFinger(...points) {
      await this.dragFingers(points);
    },
    /** Each argument is the path of one finger. */
    async dragFingers(...paths) {
      const steps = paths.map(interpolatePath);
      const getTimestamp = createGestureClock();
      for (const index of steps[0].keys()) {
        await sendTouches(
          index === 0 ? 'touchStart' : 'touchMove',
          steps.map((path) => path[index]),
          getTimestamp(),
        );
      }
      await sendTouches('touchEnd', [], getTimestamp());
    },
    async tapFingers(...points) {
      await this.dragFingers(...points.map((point) => [point]));
    },
  };
}
