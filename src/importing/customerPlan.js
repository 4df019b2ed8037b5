import { deriveId } from '../domain/ids';
import { normalizeSearchText } from '../domain/searchText';

import { listUnreadableNotes } from './importPlan';

const getNameKey = name => normalizeSearchText(name) || name;

const createPayload = (id, { name, phone, gstin, address, discountBasisPoints, duesPaise }) => ({
  customers: [
    {
      id,
      name,
      phone,
      gstin,
      address,
      defaultDiscountBasisPoints: discountBasisPoints,
      openingDuesPaise: duesPaise,
    },
  ],
  // A customer is imported once, so the opening entry shares their id.
  duesEntries:
    duesPaise === 0
      ? []
      : [{ id, customerId: id, amountPaise: duesPaise, kind: 'opening', sourceId: id }],
});

/**
 * Plans a customer list. A stored customer is never changed: a name alone is too weak a match to
 * put dues on someone's account.
 */
export const createCustomerPlanner = storeId => {
  const storedById = new Map();
  const storedByName = new Map();
  const rowNumbersById = new Map();

  const findStoredCustomer = (id, { name, phone }) =>
    storedById.get(id) ??
    storedByName
      .get(getNameKey(name))
      ?.find(customer => !phone || !customer.phone || customer.phone === phone);

  const findSkipNote = (id, line) => {
    if ('duesPaise' in line.reasons) {
      return { key: 'customerNotAdded' };
    }
    if (rowNumbersById.has(id)) {
      return { key: 'repeatedCustomer', rowNumber: rowNumbersById.get(id) };
    }
    const storedCustomer = findStoredCustomer(id, line);
    if (!storedCustomer) {
      return null;
    }
    return line.duesPaise === 0 || line.duesPaise === storedCustomer.openingDuesPaise
      ? { key: 'storedCustomer' }
      : { key: 'duesNotAdded', duesPaise: line.duesPaise };
  };

  return {
    addStoredCustomer(customer) {
      const nameKey = getNameKey(customer.name);
      storedById.set(customer.id, customer);
      storedByName.set(nameKey, [...(storedByName.get(nameKey) ?? []), customer]);
    },

    /** @returns {import('./importPlan').PlannedRow} */
    planRow(rowNumber, line) {
      const { name, phone, address, duesPaise } = line;
      const contact = phone ?? normalizeSearchText(address ?? '');
      const id = deriveId(storeId, 'importedCustomer', getNameKey(name), contact);
      const skipNote = findSkipNote(id, line);
      const notes = listUnreadableNotes(line);
      if (skipNote) {
        return {
          rowNumber,
          outcome: 'skipped',
          title: name,
          notes: [...notes, skipNote],
          details: { phone },
        };
      }
      rowNumbersById.set(id, rowNumber);
      return {
        rowNumber,
        outcome: 'created',
        title: name,
        notes: [
          ...notes,
          duesPaise < 0 && { key: 'advance' },
          line.isRejoined && { key: 'rejoined' },
        ].filter(Boolean),
        details: { phone, duesPaise },
        valuePaise: duesPaise,
        payload: createPayload(id, line),
      };
    },
  };
};
