import { fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

/** Of several matches the last is pressed, because a sheet renders after its screen's controls. */
async function pressByRole(role: string, name: Name) {
  const elements = await screen.findAllByRole(role, { name });
  await fireEvent.press(elements.at(-1)!);
}

export function pressButton(name: Name) {
  return pressByRole('button', name);
}

export function pressTab(name: Name) {
  return pressByRole('tab', name);
}

/** Presses an option of an open picker, a segment or a chip. */
export function pressOption(name: Name) {
  return pressByRole('radio', name);
}

export async function selectOption(fieldLabel: Name, optionName: Name) {
  await pressButton(fieldLabel);
  await pressOption(optionName);
}

export async function selectDate(fieldLabel: Name, date: string) {
  await pressButton(fieldLabel);
  await fireEvent.changeText(screen.getByTestId('date-picker'), date);
}

export async function selectTime(fieldLabel: Name, time: string) {
  await pressButton(fieldLabel);
  await fireEvent.changeText(screen.getByTestId('time-picker'), time);
}

export async function fillField(label: Name, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
