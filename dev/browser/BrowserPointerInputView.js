import {useEffect, useRef} from 'react';
import {View} from 'react-native';

import {toDegrees, toRadians} from '../../lib/geometry';

const PHASES = {
  pointerdown: 'down',
  pointermove: 'move',
  pointerup: 'up',
  pointercancel: 'cancel',
  pointerleave: 'leave',
};

const styles = {
  view: {touchAction: 'none', userSelect: 'none'},
};

function createSample(event, phase, origin) {
  const slopeX = Math.tan(toRadians(event.tiltX));
  const slopeY = Math.tan(toRadians(event.tiltY));
  return {
    pointerId: event.pointerId,
    pointerType: event.pointerType,
    phase,
    x: event.clientX - origin.left,
    y: event.clientY - origin.top,
    pressure: event.pointerType === 'pen' ? event.pressure : 1,
    tiltDeg: toDegrees(Math.atan(Math.hypot(slopeX, slopeY))),
    azimuthDeg: (toDegrees(Math.atan2(slopeY, slopeX)) + 360) % 360,
    rollDeg: event.twist,
    contactSize: Math.max(event.width, event.height),
    time: event.timeStamp,
  };
}

/** Forwards DOM pointer events in the shape of the phone's PointerInputView. */
export default function BrowserPointerInputView({onSamples, style}) {
  const viewRef = useRef(null);

  useEffect(() => {
    const element = viewRef.current;
    const controller = new AbortController();
    function handleEvent(event) {
      const phase =
        event.type === 'pointermove' && event.buttons === 0
          ? 'hover'
          : PHASES[event.type];
      if (phase === 'down') element.setPointerCapture(event.pointerId);
      const coalescedEvents =
        phase === 'move' ? event.getCoalescedEvents() : [];
      const origin = element.getBoundingClientRect();
      onSamples(
        (coalescedEvents.length > 0 ? coalescedEvents : [event]).map((source) =>
          createSample(source, phase, origin),
        ),
      );
    }
    Object.keys(PHASES).forEach((type) =>
      element.addEventListener(type, handleEvent, {signal: controller.signal}),
    );
    // As on the phone, touching the canvas leaves the focus in a text input.
    element.addEventListener('mousedown', (event) => event.preventDefault(), {
      signal: controller.signal,
    });
    return () => controller.abort();
  }, [onSamples]);

  return (
    <View ref={viewRef} testID="pointer-input" style={[styles.view, style]} />
  );
}
