import { act, fireEvent, screen } from '@testing-library/react-native';

import { listInventory } from '../../src/database/inventory';
import { getBusinessDate } from '../../src/domain/dates';
import { RouteName } from '../../src/navigation/routeNames';

export const fillFields = async textsByLabel => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, text));
  }
};

export const listMedicines = ({ context }) =>
  listInventory(context.database, { today: getBusinessDate(Date.now()), limit: 10 });

export const openInventory = app => app.navigate(RouteName.TABS, { screen: RouteName.INVENTORY });
