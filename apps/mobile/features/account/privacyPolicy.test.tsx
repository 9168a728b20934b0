import { Linking } from 'react-native';

import { renderApp } from '@/test/renderApp';
import { pressButton } from '@/test/userActions';

const POLICY_URL = 'https://forecount.test/privacy';

it.each([
  { login: null, route: '/sign-in' },
  { login: 'clerk', route: '/settings' },
] as const)('opens the privacy policy from $route', async (options) => {
  const openUrl = jest
    .spyOn(Linking, 'openURL')
    .mockClear()
    .mockResolvedValue();
  await renderApp({
    ...options,
    beforeLaunch({ device }) {
      device.services.privacyPolicyUrl = POLICY_URL;
    },
  });

  await pressButton('Privacy policy');

  expect(openUrl).toHaveBeenCalledWith(POLICY_URL);
});
