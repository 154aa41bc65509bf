const COVERED_SCREEN_STYLE = `<style>
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }
</style>`;

/**
 * A phone keeps the layout of a covered screen, but the browser's stack sets `display: none`.
 * FlashList would then measure every card as 0 high, and mount all of them.
 */
export function addCoveredScreenStyle(): void {
  document.head.insertAdjacentHTML('beforeend', COVERED_SCREEN_STYLE);
}
