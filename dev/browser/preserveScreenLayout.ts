/**
 * On a phone, a covered screen keeps its layout. In a browser, React Navigation gives it `display: none`,
 * so FlashList measures every row as 0 high, renders all of them and loses its scroll position.
 */
export function preserveScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
