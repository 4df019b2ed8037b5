/** Returns the credit notes of a bill, oldest first. */
export const listCreditNotes = (database, { billId }) =>
  database.all(
    'SELECT id, number, createdAt, totalPaise FROM saleReturns WHERE billId = ? ORDER BY createdAt',
    [billId]
  );

/**
 * Returns a `saleReturns` row with its `bill`, and `lines`: the bill's lines with the returned
 * quantities and figures. Returns null until both documents are on this device.
 */
export const getCreditNote = async (database, { saleReturnId }) => {
  const saleReturn = await database.get('SELECT * FROM saleReturns WHERE id = ?', [saleReturnId]);
  const bill =
    saleReturn && (await database.get('SELECT * FROM bills WHERE id = ?', [saleReturn.billId]));
  if (!bill) {
    return null;
  }
  const lines = await database.all(
    `SELECT sold.position, sold.name, sold.manufacturer, sold.hsn, sold.schedule, sold.batchNo,
       sold.expiry, sold.unitsPerPack, sold.packUnit, sold.looseUnit, sold.mrpPaise,
       sold.discountBasisPoints, sold.gstRate, returned.quantity, returned.grossPaise,
       returned.taxablePaise, returned.cgstPaise, returned.sgstPaise
     FROM saleReturnLines AS returned JOIN billLines AS sold ON sold.id = returned.billLineId
     WHERE returned.saleReturnId = ? ORDER BY sold.position`,
    [saleReturnId]
  );
  return lines.length > 0 ? { ...saleReturn, bill, lines } : null;
};
