import { buildExpense, MONDAY } from '@forecount/domain/test/stationFixture';
import { screen, waitFor } from '@testing-library/react-native';

import { createDownloadInterrupter } from '@/test/interruptDownload';
import { TODAY } from '@/test/renderApp';
import { pressButton } from '@/test/userActions';

import { buildSalesDay, renderReports } from './reportsFixture';

it('shares a French file while offline', async () => {
  const app = await renderReports(
    [buildExpense(MONDAY, { amount: 1250, note: 'Dépôt' })],
    { language: 'fr' },
  );
  await app.setOnline(false);

  await screen.findByTestId('report-total-MAD');
  await pressButton('Exporter en CSV');
  await pressButton(/^Dépenses Chaque/);

  await waitFor(() =>
    expect(app.device.sharedFiles).toEqual([
      {
        fileName: 'Dépenses-North-2027-01-01_2027-01-09.csv',
        content: expect.stringContaining(
          '\r\nNorth;MAD;2027-01-04;Sans bilan;Fournitures;12,50;Dépôt;',
        ),
      },
    ]),
  );
});

it('says when the file could not be shared', async () => {
  const app = await renderReports([buildExpense(MONDAY)]);
  jest
    .spyOn(app.device.services.sharing, 'shareTextFile')
    .mockRejectedValue(new Error('no space left'));

  await screen.findByTestId('report-total-MAD');
  await pressButton('Export CSV');
  await pressButton(/^Summary/);

  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});

it('offers no export while a download is unfinished', async () => {
  const { beforeLaunch, interruptDownload } = createDownloadInterrupter();
  const app = await renderReports(buildSalesDay(MONDAY, '10'), {
    beforeLaunch,
  });
  await app.pushEdits([buildExpense(TODAY)]);

  interruptDownload();
  await app.waitForSync();

  expect(screen.getByRole('button', { name: /^Export/ })).toBeDisabled();
});
