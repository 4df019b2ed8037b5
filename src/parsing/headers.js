// Header names by field, as `getHeaderKey` spells them. Where a table has two headers for one
// field, the earlier name wins: New MRP over MRP.
const HEADER_NAMES_BY_FIELD = {
  serialNo: 'sn sno sr srno sl slno serialno si sino no s #',
  itemCode: 'itemcode productcode prodcode pcode code',
  name: `productname itemname itemdescription productdescription descriptionofgoods medicinename
    nameofproduct nameofitem nameoftheproduct descriptionofgoodsservices goodsdescription drugname
    prodname itemdesc productdetails itemdetails productnamepack itemnamepacking productpack product
    products item items medicine particulars particular description materialdescription name`,
  manufacturer: `manufacturer manufacturername mfgcomp mfacmktby mfgby mktby mfdby mfrname mfgname mfr
    mfgr mfac mfg mkt mktd mf cmpny companyname company comp com co make mnf manf manu`,
  pack: 'packname packing packsize pack pkg pkng pck packg pak unitpack',
  unit: 'unit units uom baseunit per',
  hsn: 'hsnsaccode hsncode hsnsac hsnno hsn',
  batchNo:
    'batchno batchnumber productbatchno batch bno btno batchlot batchlotno lotno lot batch# lot#',
  expiry: 'expirydate expdate expdt expirydt expiry exp exdt expd edate usebefore',
  manufactureDate: 'mfgdate mfgdt mfddate mfddt mfd manufacturingdate',
  quantity: `invqty quantitybilled billedqty billqty qtybilled qty+free qty+fr qty+sch qty+f qty+fqty
    qty+deal qty+scheme qty+scm quantity+free saleqty currentstock closingstock openingstockquantity currentstockquantity
    stockquantity stockqty closingqty openingstock quantity qty qnty qnt stock balance pcs nos strips billed`,
  freeQuantity: `invscqty freeqty freequantity quantityfree qtyfree fqty schqty schemeqty free fr fq
    discqty bonusqty bonus offer deal sch scheme scm`,
  totalQuantity: 'totalqty totqty',
  mrp: 'newmrp nmrp revisedmrp itemmrp mrp defaultmrp mrprs maximumretailprice maxretailprice retailprice retail',
  oldMrp: 'oldmrp omrp vatmrp',
  rate: `purchaserate purchaseprice purrate prate costprice costrate cost billrate rate salerate
    sellingrate srate tradeprice traderate trate unitprice unitrate priceunit rateunit raters price ptr pts`,
  otherRate: 'netrate nrate netprice landingcost effrate',
  discount: `invdisc discount% disc% dis% td% cd% discper disper discountper tradedisc% cashdisc% d%
    discount disc dis dis1 disc1 td cd`,
  schemeDiscount:
    'schper sch% scm% scheme% schdisc% schdis% schdisc schdis spldisc% spldis% sd% dis2 disc2',
  discountAmount: `discountamount discountamt discamt disamt discamount disamount discvalue discrs
    schamt scmamt schemeamt tdamt cdamt`,
  gstRate:
    'gst% gstrate gstrate% gstper taxrate taxrate% tax% taxper vat% cgst+sgst sgst+cgst gst tax vat',
  cgstRate: 'cgstper cgst% cgstrate cgstrate% cgst',
  sgstRate: 'sgstper sgst% sgstrate sgstrate% sgstutgst% sgstutgst utgst% sgst utgst',
  igstRate: 'igstper igst% igstrate igstrate% igst',
  taxAmount: `gstamt gstamount gstvalue taxamt taxamount vatamt cgstamt cgstamount cgstvalue sgstamt
    sgstamount sgstvalue igstamt igstamount igstvalue`,
  amount: `taxablevalue taxableamount taxableamt taxableval assessablevalue taxable amount amt amountrs value
    grossamount grossamt grossvalue gross goodsvalue`,
  netAmount: 'netamount netamt netvalue totalamount totalamt totalvalue linetotal total net',
  invoiceNo: 'invno invoiceno invoicenumber billno billnumber',
  invoiceDate: 'invdate invoicedate billdate',
  invoiceTotal: 'invamt invoiceamount invoicetotal billamount billamt',
  supplierName: 'suppliername supplier distributor distributorname',
  barcode: 'barcode ean eancode gtin',
  rack: 'rack rackno shelf location itemlocation loc',
  composition: 'composition salt saltname genericname generic',
  schedule: 'schedule drugschedule',
  reorderLevel: 'reorderlevel minimumstockquantity minstock minqty',
};

/** Every known header key, with its `field` and its `rank` within that field; 0 is the best. */
export const HEADERS_BY_KEY = new Map(
  Object.entries(HEADER_NAMES_BY_FIELD).flatMap(([field, names]) =>
    names.split(/\s+/).map((name, rank) => [name, { field, rank }])
  )
);

/** Returns a header without case, spaces or punctuation. `%` and `+` change its meaning and stay. */
export const getHeaderKey = text =>
  String(text ?? '')
    .toLowerCase()
    .replace(/[^a-z0-9%+#]/g, '');
