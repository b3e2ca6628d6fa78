/** A multiline TextInput grows with its text on a phone; a browser's textarea needs this rule. */
export function enableTextAreaAutoSizing(): void {
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content; }';
  document.head.append(style);
}
