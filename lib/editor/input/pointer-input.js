import {getDistance} from '../../geometry';
import {NavigationGesture} from './navigation-gesture';

/**
 * One sample from PointerInputView. Lengths are in points, and `time` is in milliseconds.
 * @typedef {object} PointerSample
 * @property {number} pointerId
 * @property {'pen' | 'touch' | 'mouse'} pointerType
 * @property {'down' | 'move' | 'up' | 'cancel' | 'hover' | 'leave'} phase
 * @property {number} x
 * @property {number} y
 * @property {number} pressure From 0 to 1, and 1 where unsupported.
 * @property {number} tiltDeg From 0, upright, to 90.
 * @property {number} azimuthDeg The direction in which the pen leans, clockwise from the x axis.
 * @property {number} rollDeg From 0 to 360.
 * @property {number} contactSize The diameter of a touch.
 * @property {number} time
 */

const MIN_PALM_SIZE = 90;
const PEN_UP_GUARD_MS = 300;
// A hovering pen can leave the screen without a last event.
const HOVER_TIMEOUT_MS = 1500;
// Until a finger stroke has lasted this long or moved this far, a second finger replaces it.
const SECOND_FINGER_DELAY_MS = 200;
const SECOND_FINGER_DISTANCE = 24;

/**
 * Turns pointer samples into tool input, navigation and taps, and rejects palms. `delegate` has
 * `canFingerDraw`, `onPenDown`, `onToolDown`, `onToolMove`, `onToolUp`, `onToolCancel`,
 * `onNavigate(matrix)`, `onNavigationEnd({isCancelled})` and `onTap(fingerCount, sample)`.
 */
export class PointerInput {
  constructor(delegate) {
    this.delegate = delegate;
    /** The pointer that drives the tool: `{first, last}` samples. */
    this.toolPointer = null;
    this.pendingMoves = [];
    this.gesture = null;
    this.rejectedTouchIds = new Set();
    this.penUpTime = -Infinity;
    this.hoverTime = -Infinity;
  }

  /** The moves of one batch reach the tool in one call. */
  handleSamples(samples) {
    samples.forEach((sample) => this.handleSample(sample));
    this.flushMoves();
  }

  handleSample(sample) {
    const {phase, pointerType, pointerId} = sample;
    if (phase === 'hover' || phase === 'leave') {
      if (pointerType === 'pen')
        this.hoverTime = phase === 'hover' ? sample.time : -Infinity;
    } else if (phase === 'down') {
      if (pointerType === 'touch') this.handleTouchDown(sample);
      else this.handlePenDown(sample);
    } else {
      if (
        pointerType === 'touch' &&
        this.isPalm(sample) &&
        !this.rejectedTouchIds.has(pointerId)
      )
        this.rejectTouches();
      if (this.toolPointer?.first.pointerId === pointerId)
        this.continueTool(sample);
      else if (this.gesture?.hasTouch(pointerId)) this.continueGesture(sample);
      else if (phase !== 'move') this.rejectedTouchIds.delete(pointerId);
    }
  }

  isPalm({contactSize, time}) {
    const isPenDown =
      this.toolPointer && this.toolPointer.first.pointerType !== 'touch';
    return (
      isPenDown ||
      contactSize >= MIN_PALM_SIZE ||
      time - this.penUpTime <= PEN_UP_GUARD_MS ||
      time - this.hoverTime <= HOVER_TIMEOUT_MS
    );
  }

  handlePenDown(sample) {
    this.rejectTouches();
    this.cancelTool();
    if (sample.pointerType === 'pen') this.delegate.onPenDown();
    this.beginTool(sample);
  }

  handleTouchDown(sample) {
    const {toolPointer} = this;
    const isStrokeEstablished =
      toolPointer &&
      sample.time - toolPointer.first.time > SECOND_FINGER_DELAY_MS &&
      toolPointer.distance > SECOND_FINGER_DISTANCE;
    this.rejectedTouchIds.delete(sample.pointerId);
    if (this.isPalm(sample) || isStrokeEstablished) {
      this.rejectedTouchIds.add(sample.pointerId);
      this.gesture?.preventTap();
    } else if (!toolPointer && !this.gesture && this.delegate.canFingerDraw()) {
      this.beginTool(sample);
    } else {
      this.gesture ??= new NavigationGesture(this.delegate);
      if (toolPointer) {
        this.cancelTool();
        this.gesture.addTouch(toolPointer.first, toolPointer.last);
      }
      this.gesture.addTouch(sample, sample);
      if (this.rejectedTouchIds.size > 0) this.gesture.preventTap();
    }
  }

  /** Undoes what the current touches did, and ignores them until they lift. */
  rejectTouches() {
    if (this.toolPointer?.first.pointerType === 'touch') {
      this.rejectedTouchIds.add(this.toolPointer.first.pointerId);
      this.cancelTool();
    }
    this.gesture?.getTouchIds().forEach((id) => this.rejectedTouchIds.add(id));
    this.gesture?.cancelGesture();
    this.gesture = null;
  }

  beginTool(sample) {
    this.toolPointer = {first: sample, last: sample, distance: 0};
    this.delegate.onToolDown(sample);
  }

  continueTool(sample) {
    if (sample.phase === 'move') {
      this.toolPointer.distance += getDistance(this.toolPointer.last, sample);
      this.toolPointer.last = sample;
      this.pendingMoves.push(sample);
      return;
    }
    if (sample.pointerType === 'pen') {
      this.penUpTime = sample.time;
      this.hoverTime = -Infinity;
    }
    if (sample.phase === 'cancel') {
      this.cancelTool();
      return;
    }
    // A pen reports no pressure or angles once it has lifted.
    const {pressure, tiltDeg, azimuthDeg, rollDeg} = this.toolPointer.last;
    this.flushMoves();
    this.toolPointer = null;
    this.delegate.onToolUp({...sample, pressure, tiltDeg, azimuthDeg, rollDeg});
  }

  /** Ends the tool's current gesture without a result. */
  cancelTool() {
    if (this.toolPointer) {
      this.toolPointer = null;
      this.pendingMoves = [];
      this.delegate.onToolCancel();
    }
  }

  flushMoves() {
    if (this.pendingMoves.length > 0) {
      this.delegate.onToolMove(this.pendingMoves.splice(0));
    }
  }

  continueGesture(sample) {
    this.gesture.updateTouch(sample);
    if (this.gesture.getTouchIds().length === 0) {
      this.gesture = null;
    }
  }
}
