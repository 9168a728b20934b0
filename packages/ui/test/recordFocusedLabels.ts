import { TextInput, type TextInputProps } from 'react-native';

/** Returns an array that receives the label of each TextInput whose focus() is called. */
export function recordFocusedLabels() {
  const labels: (string | undefined)[] = [];
  jest.spyOn(TextInput.prototype, 'focus').mockImplementation(function (this: {
    props: TextInputProps;
  }) {
    labels.push(this.props['aria-label']);
  });
  return labels;
}
