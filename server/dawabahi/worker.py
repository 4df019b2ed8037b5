"""Background jobs: `celery --app dawabahi.worker worker --beat`.

The API never calls the broker. It writes mail to the outbox table, which a scheduled task sends.
"""

import logging

from celery import Celery, signals
from sqlalchemy.orm import Session

from dawabahi.core.clock import get_business_date, get_current_instant
from dawabahi.core.config import get_settings
from dawabahi.core.database import get_engine
from dawabahi.mail.delivery import send_due_mails
from dawabahi.operations.cleanup import delete_expired_rows
from dawabahi.operations.logs import configure_logging
from dawabahi.reports.stock_alerts import refresh_outdated_summaries

OUTBOX_INTERVAL_SECONDS = 5
CLEANUP_INTERVAL_SECONDS = 60 * 60
STOCK_ALERT_INTERVAL_SECONDS = 60

settings = get_settings()

app = Celery("dawabahi", broker=settings.redis_url)
app.conf.update(
    broker_transport_options={"global_keyprefix": settings.redis_prefix},
    broker_connection_max_retries=None,
    task_ignore_result=True,
    worker_enable_remote_control=False,
)


def set_up_logging(**_signal_arguments: object) -> None:
    configure_logging(settings.log_level)
    # At INFO, Celery logs three lines for each run of the outbox task.
    logging.getLogger("celery").setLevel(logging.WARNING)


def send_outbox() -> None:
    with Session(get_engine()) as session:
        send_due_mails(session, settings)


def clean_up_database() -> None:
    with Session(get_engine()) as session, session.begin():
        delete_expired_rows(session)


def recount_stock_alerts() -> None:
    with Session(get_engine()) as session:
        refresh_outdated_summaries(session, get_business_date(get_current_instant()))


signals.setup_logging.connect(set_up_logging)
for job, interval_seconds in (
    (send_outbox, OUTBOX_INTERVAL_SECONDS),
    (clean_up_database, CLEANUP_INTERVAL_SECONDS),
    (recount_stock_alerts, STOCK_ALERT_INTERVAL_SECONDS),
):
    # With `expires`, runs do not accumulate in Redis while no worker is up.
    app.add_periodic_task(interval_seconds, app.task(job).s(), expires=interval_seconds)
