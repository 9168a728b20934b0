import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { fillField, pressButton } from '@/test/userActions';

import { DenominationSheet } from './DenominationSheet';

async function renderDenominationSheet() {
  const onConfirm = jest.fn();
  await renderApp({
    component: () => (
      <DenominationSheet
        currency="MAD"
        onConfirm={onConfirm}
        onClose={jest.fn()}
      />
    ),
  });
  return onConfirm;
}

it('confirms the total of notes and coins in minor units', async () => {
  const onConfirm = await renderDenominationSheet();

  await fillField('200 MAD notes', '13');
  await fillField('0.50 MAD coins', '٣');
  await pressButton(/^Use 2,601.50/);

  expect(onConfirm).toHaveBeenCalledWith(260150);
});

it('refuses a count that is not a whole number', async () => {
  const onConfirm = await renderDenominationSheet();

  await fillField('200 MAD notes', '1.5');
  await pressButton(/^Use/);

  expect(
    screen.getByText('Enter a whole number from 0 to 99,999'),
  ).toBeOnTheScreen();
  expect(onConfirm).not.toHaveBeenCalled();
});
