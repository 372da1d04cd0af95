/** Lets a multiline input grow with its text, as it does on a phone. */
export function enableTextInputGrowth(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('textarea { field-sizing: content }');
  document.adoptedStyleSheets.push(styleSheet);
}
