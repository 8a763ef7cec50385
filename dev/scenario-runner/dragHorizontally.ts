import { waitMs } from "./scenarioActions";

const MOVE_COUNT = 8;
const MOVE_INTERVAL_MS = 30;
const ANIMATION_DURATION_MS = 500;

/** Drags the mouse across `element`, between two fractions of its width. */
export const dragHorizontally = async (
  element: HTMLElement,
  startFraction: number,
  endFraction: number,
) => {
  const { left, top, width, height } = element.getBoundingClientRect();
  const dispatchPointerEvent = (type: string, fraction: number) => {
    const position = { clientX: left + fraction * width, clientY: top + height / 2 };
    element.dispatchEvent(
      new PointerEvent(type, {
        ...position,
        bubbles: true,
        pointerId: 1,
        pointerType: "mouse",
        buttons: 1,
      }),
    );
    return waitMs(MOVE_INTERVAL_MS);
  };

  await dispatchPointerEvent("pointerdown", startFraction);
  for (let moveNumber = 1; moveNumber <= MOVE_COUNT; moveNumber++) {
    await dispatchPointerEvent(
      "pointermove",
      startFraction + ((endFraction - startFraction) * moveNumber) / MOVE_COUNT,
    );
  }
  await dispatchPointerEvent("pointerup", endFraction);
  await waitMs(ANIMATION_DURATION_MS);
};
