import { HEADERS_BY_KEY, getHeaderKey } from './headers';

// Header names that only files have, or that mean something else there. Where a table has two
// headers for one field, the earlier name wins, and `*` stands for the names of a printed bill.
const ITEM_HEADER_NAMES = {
  name: '* pname itname itemnm prodnm drug brandname tradename',
  manufacturer:
    'manufacturer manufacturername companyname company * mktgcomp compname mfgcompany brand',
  pack: '* packingsize unitsperpack stripsize packof',
  batchNo: '* batchcode batchname batchnum bt',
  expiry: '* expires expireson expirationdate expiration bestbefore',
  expiryMonth: 'expmonth expirymonth',
  expiryYear: 'expyear expiryyear',
  hsn: '* hsncd hsnnumber',
  gstRate: '* gstpercent gstpercentage taxpercent gstslab taxslab vatper',
};

const HEADER_NAMES_BY_FILE_KIND = {
  purchase: {
    ...ITEM_HEADER_NAMES,
    quantity: '* purchaseqty purqty',
    freeQuantity: '* scqty frqty',
    rate: '* sellingprice itemptr ftrate',
    discountAmount: '* discountrs',
    supplierGstin: 'suppliergstin suppliergstno sellergstin fromgstno',
    supplierCode: 'c2code suppliercode',
  },
  stock: {
    ...ITEM_HEADER_NAMES,
    quantity: `currentstock currentstockquantity currentquantity currentqty closingstock closingqty
      closingquantity closingbalance clstock clqty closing availablequantity availableqty
      availablestock balanceqty balqty stockinhand instock stockquantity stockqty stock quantity qty
      balance qnty totalstock totalqty openingstockquantity openingstock openingqty`,
    rate: 'costprice costrate cost purchaseprice purchaserate purrate purprice prate buyingprice ptr rate',
    sellingPrice: 'saleprice salesprice sellingprice salerate salesrate sellingrate srate price',
    includesTax: 'inclusiveoftax taxinclusive taxincluded',
    unit: '* baseunitx',
    reorderLevel: '* minimumstock minimumqty reorderqty',
  },
  customers: {
    name: `customername partyname buyername patientname ledgername accountname nameofparty name
      customer party buyer patient ledger account particulars`,
    phone: `mobile mobileno mobilenumber mob mobno phone phoneno phonenumber phone1 phno contact
      contactno contactnumber whatsapp whatsappno telephone tel`,
    dues: `receivablebalance receivable closingbalance currentbalance outstanding outstandingamount
      dues due dueamount pendingdues pendingamount pending balance balanceamount bal openingdues
      openingbalance udhar debit dr amount`,
    advance: 'payablebalance payable advance',
    balanceSide: 'drcr crdr',
    address: 'address billingaddress address1 addr area city',
    gstin: 'gstin gstno gstinno gstnumber gstinuin gst',
    discount: 'discount% disc% discount disc',
  },
};

const listPrintedNames = field =>
  [...HEADERS_BY_KEY].filter(([, header]) => header.field === field).map(([key]) => key);

const createHeaderTable = (namesByField, printedHeaders) =>
  new Map([
    ...printedHeaders.filter(([, { field }]) => !(field in namesByField)),
    ...Object.entries(namesByField).flatMap(([field, names]) =>
      [
        ...new Set(
          names.split(/\s+/).flatMap(name => (name === '*' ? listPrintedNames(field) : name))
        ),
      ].map((name, rank) => [name, { field, rank }])
    ),
  ]);

const HEADER_TABLES = {
  purchase: createHeaderTable(HEADER_NAMES_BY_FILE_KIND.purchase, [...HEADERS_BY_KEY]),
  stock: createHeaderTable(HEADER_NAMES_BY_FILE_KIND.stock, [...HEADERS_BY_KEY]),
  customers: createHeaderTable(HEADER_NAMES_BY_FILE_KIND.customers, []),
};

// A header may state its unit or format: `MRP (₹)`, `Expiry [MM/YY]`, `Rate Rs.`
const REMARK_PATTERN = /[([].*|\b(?:in )?(?:rs|inr)\b\.?\s*$/i;

/**
 * Maps the cells of a header row to `{field: columnIndex}`. Unknown headers are left out.
 *
 * @param {'purchase'|'stock'|'customers'} fileKind
 */
export const mapFileHeaders = (cells, fileKind) => {
  const headersByKey = HEADER_TABLES[fileKind];
  const columnIndexes = {};
  const ranks = {};
  cells.forEach((cell, columnIndex) => {
    const header =
      headersByKey.get(getHeaderKey(cell)) ??
      headersByKey.get(getHeaderKey(cell.replace(REMARK_PATTERN, '')));
    if (header && header.rank < (ranks[header.field] ?? Infinity)) {
      ranks[header.field] = header.rank;
      columnIndexes[header.field] = columnIndex;
    }
  });
  return columnIndexes;
};
