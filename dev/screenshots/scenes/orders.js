import { RouteName } from '../../../src/navigation/routeNames';

export const scenes = [
  {
    name: 'new-store',
    start: 'emptyStore',
    async run({ press, waitForText, navigate, capture }) {
      await navigate(RouteName.ORDERS);
      await waitForText('No open orders');
      await capture('list');
      await press(/^Reorder levels/);
      await waitForText('No levels to suggest');
    },
  },
  {
    name: 'generate',
    start: 'owner',
    async run({ press, waitForText, navigate, capture }) {
      await navigate(RouteName.ORDERS);
      await waitForText('need ordering');
      await capture('before');
      await press(/customers asked for/);
      await waitForText('Knee Cap Large');
      await capture('shortages');
      await press('Close');
      await press('Generate');
      await waitForText('Unassigned');
      await capture('after');
      await press(/^Lotus Distributors/);
      await press(/^Increase Quantity/);
      await waitForText('Save draft');
      await capture('draft');
      await press('Send on WhatsApp');
      await waitForText('Mark received');
      await capture('sent');
      await press('Mark received');
      await waitForText('Enter the bill');
      await capture('receive');
      await press(/^Enter the bill/);
      await waitForText('New purchase');
    },
  },
  {
    name: 'received',
    start: 'owner',
    async run({ press, waitForText, navigate }) {
      await navigate(RouteName.ORDERS);
      await press('Received');
      await press(/^Lotus Distributors.*Received/);
      await waitForText('Delivered');
    },
  },
  {
    name: 'suggestions',
    start: 'owner',
    async run({ waitForText, navigate }) {
      await navigate(RouteName.REORDER_SUGGESTIONS);
      await waitForText('suggestions');
    },
  },
];
