import { getDefaultSettings } from './stationForm';

it('suggests the device’s currency and time zone', () => {
  const region = { currency: 'XOF', timezone: 'Africa/Dakar' };

  expect(getDefaultSettings(region)).toMatchObject(region);
});

it('suggests nothing for unknown device values', () => {
  expect(
    getDefaultSettings({ currency: 'XXX', timezone: 'GMT+01:00' }),
  ).toMatchObject({ currency: '', timezone: '' });
});
