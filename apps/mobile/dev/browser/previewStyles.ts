/** react-native-web ignores thumbColor while a switch is on, and draws a teal thumb. */
const PREVIEW_STYLES = `
  div:has(+ input[role='switch']) { background-color: white !important; }
`;

export function addPreviewStyles(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = PREVIEW_STYLES;
  document.head.append(styleElement);
}
