/** Slightly shorter than the delay after which Pressable reports a long press. */
const LONG_PRESS_DELAY_MS = 400;

/** Chromium clicks where a long press ends, which would close the menu that the press opened. */
export function cancelLongPressClicks(): void {
  let startTimeMs = 0;
  document.addEventListener('touchstart', ({ timeStamp }) => {
    startTimeMs = timeStamp;
  });
  document.addEventListener('touchend', (event) => {
    const isLongPress = event.timeStamp - startTimeMs >= LONG_PRESS_DELAY_MS;
    const dialog = document.querySelector('[role="dialog"]');
    if (isLongPress && dialog && !event.composedPath().includes(dialog)) event.preventDefault();
  });
}
