"""The metadata of every table. Importing a feature's models registers them with it."""

from dawabahi.accounts import models as account_models
from dawabahi.billing import models as billing_models
from dawabahi.core.models import Base
from dawabahi.customers import models as customer_models
from dawabahi.doctors import models as doctor_models
from dawabahi.files import models as file_models
from dawabahi.mail import models as mail_models
from dawabahi.orders import models as order_models
from dawabahi.purchases import models as purchase_models
from dawabahi.reports import models as report_models
from dawabahi.stock import models as stock_models
from dawabahi.stores import models as store_models
from dawabahi.sync import models as sync_models

MODEL_MODULES = (
    account_models,
    billing_models,
    customer_models,
    doctor_models,
    file_models,
    mail_models,
    order_models,
    purchase_models,
    report_models,
    stock_models,
    store_models,
    sync_models,
)

metadata = Base.metadata
