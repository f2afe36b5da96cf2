import NativePointerInputView from './specs/PointerInputViewNativeComponent';

// PointerInputView.mm and PointerInputView.kt write samples in this layout, with these codes.
const VALUES_PER_SAMPLE = 11;
const POINTER_TYPES = ['touch', 'pen', 'mouse'];
const PHASES = ['down', 'move', 'up', 'cancel', 'hover', 'leave'];

function normalizeDegrees(degrees) {
  return ((degrees % 360) + 360) % 360;
}

function decodeSamples(values) {
  const samples = [];
  for (let offset = 0; offset < values.length; offset += VALUES_PER_SAMPLE) {
    samples.push({
      pointerId: values[offset],
      pointerType: POINTER_TYPES[values[offset + 1]],
      phase: PHASES[values[offset + 2]],
      x: values[offset + 3],
      y: values[offset + 4],
      pressure: Math.min(1, values[offset + 5]),
      tiltDeg: values[offset + 6],
      azimuthDeg: normalizeDegrees(values[offset + 7]),
      rollDeg: normalizeDegrees(values[offset + 8]),
      contactSize: values[offset + 9],
      time: values[offset + 10],
    });
  }
  return samples;
}

/** Calls `onSamples` with each batch of PointerSamples. */
export default function PointerInputView({onSamples, style}) {
  return (
    <NativePointerInputView
      testID="pointer-input"
      style={style}
      onSamples={({nativeEvent}) =>
        onSamples(decodeSamples(nativeEvent.values))
      }
    />
  );
}
