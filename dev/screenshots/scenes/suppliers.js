import { RouteName } from '../../../src/navigation/routeNames';

export const scenes = [
  {
    name: 'new-store',
    start: 'emptyStore',
    async run({ press, waitForText, navigate, capture }) {
      await navigate(RouteName.EXPIRY_RETURNS);
      await waitForText('Nothing to return');
      await capture('returns');
      await navigate(RouteName.SUPPLIERS);
      await waitForText('No distributors yet');
      await capture('list');
      await press('Add distributor');
      await waitForText('Opening balance');
    },
  },
  {
    name: 'account',
    start: 'owner',
    async run({ press, waitForText, navigate, capture }) {
      await navigate(RouteName.SUPPLIERS);
      await waitForText('You owe in all');
      await capture('list');
      await press(/^Lotus Distributors/);
      await waitForText('Rate difference');
      await capture('statement');
      await press('Record payment');
      await waitForText('Paid by');
      await capture('payment');
      await press('Close');
      await press('More actions');
      await press('Add credit note');
      await waitForText('Save credit note');
    },
  },
  {
    name: 'return',
    start: 'owner',
    async run({ press, waitForText, navigate, capture }) {
      await navigate(RouteName.EXPIRY_RETURNS);
      await waitForText('at MRP');
      await capture('groups');
      await press(/^Deccan/);
      await waitForText('in stock');
      await capture('batches');
      await press(/^Return \d/);
      await waitForText('Credit you expect');
      await capture('confirm');
      await press('Save return');
      await waitForText('Share return note');
      await capture('note');
      await press('Reverse return');
      await waitForText('The stock comes back');
    },
  },
];
