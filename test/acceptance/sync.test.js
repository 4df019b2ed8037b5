import { act, screen, userEvent } from '@testing-library/react-native';

import { runWrite } from '../../src/database/changes';
import { getRow } from '../../src/database/rows';
import { createId } from '../../src/domain/ids';
import { RouteName } from '../../src/navigation/routeNames';
import { sellBatches } from '../support/billing';
import { addItemToBill, pressButton, saveOpenBill } from '../support/billingActions';
import { renderOwnerApp, renderSecondDevice } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { addTestStock } from '../support/stockFixtures';

const server = setUpTestServer();
const name = 'Iodine';

const renderStockedApp = controls =>
  renderOwnerApp(server, { controls, arrange: context => addTestStock(context, { name }) });

/** Saves a doctor whose phone number is longer than the server accepts, and opens Sync. */
const openRefusedChange = async () => {
  const app = await renderStockedApp();
  const doctor = { id: createId(), name: 'Dr Rao', phone: '9'.repeat(201) };
  await runWrite(app.context, write => write.commit('doctor.save', { doctors: [doctor] }));
  await app.navigate(RouteName.SYNC);
  await screen.findByText('Not accepted');
  return { app, doctor };
};

test('check 10: three bills made offline reach the server and a second device', async () => {
  const app = await renderStockedApp({ isOnline: false });
  for (let billCount = 0; billCount < 3; billCount += 1) {
    await pressButton('New Bill');
    await addItemToBill(name);
    await saveOpenBill();
  }
  await app.navigate(RouteName.SYNC);
  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  expect(await screen.findAllByText(/^Bill NM\w*-A2-00000[123]$/)).toHaveLength(3);

  await act(async () => app.controls.update({ isOnline: true }));
  await screen.findByText('Everything is synced');
  await renderSecondDevice(server, app);

  expect(await screen.findByText('3 bills')).toBeOnTheScreen();
  expect(await screen.findAllByText(/-A2-00000[123]/)).toHaveLength(3);
});

test('a bill appears on an open second device without any action there', async () => {
  const app = await renderStockedApp();
  await renderSecondDevice(server, app);

  await sellBatches(app.context, [{ batchId: app.arranged.batchId }]);

  expect(await screen.findByText('1 bill')).toBeOnTheScreen();
});

test('unsent bills survive a restart', async () => {
  const app = await renderStockedApp({ isOnline: false });
  await sellBatches(app.context, [{ batchId: app.arranged.batchId }]);

  await app.restart();

  expect(await screen.findByText('Offline · 1 to send')).toBeOnTheScreen();
});

test('a refused change shows its reason', async () => {
  await openRefusedChange();
  expect(screen.getByText('Doctor Dr Rao')).toBeOnTheScreen();
  expect(screen.getByText('The server did not accept one of its values.')).toBeOnTheScreen();
});

test('discarding a refused change removes its record', async () => {
  const { app, doctor } = await openRefusedChange();

  await pressButton('Discard');
  await screen.findByText('Discard “Doctor Dr Rao”?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  expect(await getRow(app.context.database, 'doctors', doctor.id)).toBeNull();
});
