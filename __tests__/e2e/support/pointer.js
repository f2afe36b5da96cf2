const STEP_COUNT = 12;

function interpolatePath(points) {
  const steps = points
    .slice(1)
    .flatMap((end, index) =>
      Array.from({length: STEP_COUNT}, (_, step) =>
        Object.fromEntries(
          Object.keys(end).map((key) => [
            key,
            points[index][key] +
              ((end[key] - points[index][key]) * (step + 1)) / STEP_COUNT,
          ]),
        ),
      ),
    );
  return [points[0], ...steps];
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
  const sendPen = (type, point) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      pointerType: 'pen',
      button: 'left',
      buttons: type === 'mouseReleased' ? 0 : 1,
      clickCount: 1,
      force: 0.5,
      ...point,
    });

  return {
    /** A point can also have `force`, `tiltX`, `tiltY` and `twist`. One point is a tap. */
    async dragPen(...points) {
      const [first, ...others] = interpolatePath(points);
      await sendPen('mousePressed', first);
      for (const point of others) await sendPen('mouseMoved', point);
      await sendPen('mouseReleased', points.at(-1));
    },
    /** One point is a tap. */
    async dragFinger(...points) {
      await this.dragFingers(points);
    },
    /** Each argument is the path of one finger. */
    async dragFingers(...paths) {
      const steps = paths.map(interpolatePath);
      for (const index of steps[0].keys()) {
        await sendTouches(
          index === 0 ? 'touchStart' : 'touchMove',
          steps.map((path) => path[index]),
        );
      }
      await sendTouches('touchEnd', []);
    },
    /** The timestamps are explicit, so that a slow machine does not turn the tap into a hold. */
    async tapFingers(...points) {
      const timestamp = Date.now() / 1000;
      await sendTouches('touchStart', points, timestamp);
      await sendTouches('touchEnd', [], timestamp + 0.05);
    },
  };
}
