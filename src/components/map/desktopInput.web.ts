// Neither react-native-gesture-handler nor React Native's event types cover wheel and key input.
import type { FocusEvent, View } from 'react-native';
import { getDistance, type Point } from '@/utils/map/geometry';
import type { DesktopInputHandlers } from './desktopInput';

const WHEEL_PIXELS_PER_DOUBLING = 240;
/** Browsers report a pinch on a trackpad as small wheel steps with `ctrlKey`. */
const PINCH_PIXELS_PER_DOUBLING = 70;

const MAX_CLICK_DISTANCE = 12;

const PAN_STEP = 80;
const PAN_KEYS: Partial<Record<string, Point>> = {
  ArrowLeft: { x: PAN_STEP, y: 0 },
  ArrowRight: { x: -PAN_STEP, y: 0 },
  ArrowUp: { x: 0, y: PAN_STEP },
  ArrowDown: { x: 0, y: -PAN_STEP },
};
const ZOOM_KEYS: Partial<Record<string, number>> = { '+': 2, '-': 0.5 };

export function canPinch(): boolean {
  return window.matchMedia('(pointer: coarse)').matches;
}

export function isKeyboardFocus({ target }: FocusEvent): boolean {
  return target instanceof Element && target.matches(':focus-visible');
}

export function subscribeToDesktopInput(
  view: View & HTMLElement,
  { onZoom, onPan }: DesktopInputHandlers,
): () => void {
  function handleWheel(event: WheelEvent): void {
    event.preventDefault();
    const { left, top } = view.getBoundingClientRect();
    const pixelsPerDoubling = event.ctrlKey ? PINCH_PIXELS_PER_DOUBLING : WHEEL_PIXELS_PER_DOUBLING;
    onZoom(2 ** (-event.deltaY / pixelsPerDoubling), {
      x: event.clientX - left,
      y: event.clientY - top,
    });
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.altKey || event.ctrlKey || event.metaKey) return;
    const offset = PAN_KEYS[event.key];
    const factor = ZOOM_KEYS[event.key];
    if (offset) onPan(offset);
    if (factor) onZoom(factor, null);
  }

  const abortController = new AbortController();
  const { signal } = abortController;
  view.addEventListener('wheel', handleWheel, { passive: false, signal });
  view.addEventListener('keydown', handleKeyDown, { signal });
  return () => abortController.abort();
}

export function subscribeToWheel(view: View & HTMLElement, onWheel: () => void): () => void {
  view.addEventListener('wheel', onWheel, { passive: true });
  return () => view.removeEventListener('wheel', onWheel);
}

/** A row or marker that moves along with the mouse would receive a click when the drag ends. */
export function suppressClickAfterDrag(view: View & HTMLElement): () => void {
  let startPoint: Point | null = null;

  function handlePointerDown({ x, y, pointerType }: PointerEvent): void {
    startPoint = pointerType === 'mouse' ? { x, y } : null;
  }

  function handleClick(event: MouseEvent): void {
    // `detail` is 0 for a click by keyboard.
    if (event.detail > 0 && startPoint && getDistance(startPoint, event) > MAX_CLICK_DISTANCE) {
      event.stopPropagation();
    }
    startPoint = null;
  }

  const abortController = new AbortController();
  const options = { capture: true, signal: abortController.signal };
  view.addEventListener('pointerdown', handlePointerDown, options);
  view.addEventListener('click', handleClick, options);
  return () => abortController.abort();
}
