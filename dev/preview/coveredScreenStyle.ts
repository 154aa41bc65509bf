const COVERED_SCREEN_STYLE = `<style>
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }
</style>`;

/**
 * A phone keeps the layout of a covered screen, but the browser's stack sets `display: none`.
 * A virtualized list would then measure its rows as 0 high, and stop rendering further ones.
 */
export function addCoveredScreenStyle(): void {
  document.head.insertAdjacentHTML('beforeend', COVERED_SCREEN_STYLE);
}
