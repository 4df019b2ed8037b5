from dawabahi.billing.changes import BILL_CHANGE_TYPES
from dawabahi.billing.return_changes import RETURN_CHANGE_TYPES
from dawabahi.customers.changes import CUSTOMER_CHANGE_TYPES
from dawabahi.doctors.changes import DOCTOR_CHANGE_TYPES
from dawabahi.importing.changes import IMPORT_CHANGE_TYPES
from dawabahi.orders.changes import ORDER_CHANGE_TYPES
from dawabahi.purchases.changes import PURCHASE_CHANGE_TYPES
from dawabahi.purchases.supplier_changes import SUPPLIER_CHANGE_TYPES
from dawabahi.reports.changes import REPORT_CHANGE_TYPES
from dawabahi.stock.changes import STOCK_CHANGE_TYPES
from dawabahi.stores.changes import STORE_CHANGE_TYPES

CHANGE_TYPES = {
    change_type.name: change_type
    for change_type in (
        *BILL_CHANGE_TYPES,
        *CUSTOMER_CHANGE_TYPES,
        *DOCTOR_CHANGE_TYPES,
        *IMPORT_CHANGE_TYPES,
        *ORDER_CHANGE_TYPES,
        *PURCHASE_CHANGE_TYPES,
        *REPORT_CHANGE_TYPES,
        *RETURN_CHANGE_TYPES,
        *STOCK_CHANGE_TYPES,
        *STORE_CHANGE_TYPES,
        *SUPPLIER_CHANGE_TYPES,
    )
}
