/** From this window width, the full cart panel and three columns of tiles fit side by side. */
export const WIDE_WINDOW_WIDTH = 1100;

export function getPanelWidth(windowWidth: number): number {
  return windowWidth >= WIDE_WINDOW_WIDTH ? 372 : 340;
}
