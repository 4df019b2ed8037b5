/** Every route. The comment beside a name lists its parameters; `?` marks an optional one. */
export const RouteName = {
  // Before a store is open
  SIGN_IN: 'SignIn',
  SIGN_UP: 'SignUp', // login?
  RESET_PASSWORD: 'ResetPassword', // login?
  CREATE_STORE: 'CreateStore',
  JOIN_STORE: 'JoinStore',

  // Tabs, reached with navigate(RouteName.TABS, { screen, params })
  TABS: 'Tabs',
  HOME: 'Home',
  BILLS: 'Bills', // date? (null: all dates)
  INVENTORY: 'Inventory', // filter?: 'all' | 'low' | 'expired' | 'expiring', dayCount?
  CUSTOMERS: 'Customers',
  MENU: 'Menu',

  // Billing
  NEW_BILL: 'NewBill', // repeatBillId?, addedMedicineId?
  INVOICE: 'Invoice', // billId, isJustSaved?
  SALE_RETURN: 'SaleReturn', // billId
  CREDIT_NOTE: 'CreditNote', // saleReturnId, isJustSaved?

  // Stock
  ADD_STOCK: 'AddStock', // medicineId?, name?, barcode?, scannedPack?, isForBill?
  MEDICINE: 'Medicine', // medicineId
  MEDICINE_FORM: 'MedicineForm', // medicineId
  BATCH: 'Batch', // batchId
  BULK_TAX: 'BulkTax', // filter?: 'missing' | 'superseded'
  ALERT_SETTINGS: 'AlertSettings',

  // Purchases, suppliers and orders
  PURCHASES: 'Purchases',
  PURCHASE_EDITOR: 'PurchaseEditor', // purchaseId?, draftId?, orderId?, supplierId?, parsedBill?
  SUPPLIERS: 'Suppliers',
  SUPPLIER: 'Supplier', // supplierId
  SUPPLIER_FORM: 'SupplierForm', // supplierId?
  EXPIRY_RETURNS: 'ExpiryReturns', // supplierId? (null: stock without a supplier), dayCount?
  ORDERS: 'Orders',
  ORDER: 'Order', // orderId
  REORDER_SUGGESTIONS: 'ReorderSuggestions',

  // Customers and doctors
  CUSTOMER: 'Customer', // customerId
  CUSTOMER_FORM: 'CustomerForm', // customerId?
  APPOINTMENT_FORM: 'AppointmentForm', // appointmentId?, customerId?, date?
  DOCTORS: 'Doctors',
  DOCTOR_FORM: 'DoctorForm', // doctorId?

  // Scanning and importing
  SCAN_FOR_BILL: 'ScanForBill', // mode: 'barcode' | 'pack'
  SCAN_FOR_STOCK: 'ScanForStock', // mode: 'barcode' | 'pack'
  SCAN_PURCHASE: 'ScanPurchase',
  IMPORT: 'Import', // kind?: 'stock' | 'customers' | 'catalogue'
  IMPORT_PURCHASE: 'ImportPurchase',

  // Reports
  REPORTS: 'Reports',
  REPORT_LIST: 'ReportList', // list: 'items' | 'bills' | 'unsold', options
  DASHBOARD: 'Dashboard',
  DAY_END: 'DayEnd',
  ACTIVITY: 'Activity',
  EXPORTS: 'Exports',

  // Settings
  SETTINGS: 'Settings',
  STORE_PROFILE: 'StoreProfile',
  INVOICE_SETTINGS: 'InvoiceSettings',
  PRINTER_SETTINGS: 'PrinterSettings',
  STAFF: 'Staff',
  ACCOUNT: 'Account',
  SYNC: 'Sync',
};
