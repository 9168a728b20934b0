import { buildClose } from '@forecount/domain/test/stationFixture';
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { TODAY } from '@/test/renderApp';
import type { TestApp } from '@/test/TestApp';

import { buildSavedSteps, getWizardPath, renderWizard } from './wizardFixture';

const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

async function pressSystemBack(app: TestApp) {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await app.waitUntilIdle();
}

describeOnAndroid('the system back button', () => {
  it.each([
    ['review', 'expenses'],
    ['expenses', 'stock'],
    ['stock', 'sales'],
  ])('goes from %s to %s', async (step, expectedStep) => {
    const app = await renderWizard({ step });

    await pressSystemBack(app);

    expect(app.getPathname()).toBe(getWizardPath(expectedStep));
  });

  it('leaves the wizard from the first step', async () => {
    const app = await renderWizard({ step: 'sales' });

    await pressSystemBack(app);

    expect(app.getPathname()).toBe('/');
  });

  it('leaves a closed day', async () => {
    const app = await renderWizard({
      step: 'review',
      edits: [...buildSavedSteps(), buildClose(TODAY)],
    });

    await pressSystemBack(app);

    expect(app.getPathname()).toBe('/');
  });

  it('returns to the step from a screen that covers it', async () => {
    const app = await renderWizard({ step: 'stock' });
    await app.navigate('/late-entries');

    await pressSystemBack(app);

    expect(app.getPathname()).toBe(getWizardPath('stock'));
  });
});
