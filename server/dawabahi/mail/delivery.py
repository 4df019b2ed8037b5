import asyncio
import logging

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from sqlalchemy import select
from sqlalchemy.orm import Session

from dawabahi.core.clock import get_current_instant
from dawabahi.core.config import Settings
from dawabahi.mail.models import OutboxMail

SMTP_TIMEOUT_SECONDS = 15
FIRST_RETRY_MILLISECONDS = 10_000
MAX_RETRY_MILLISECONDS = 60 * 60_000

logger = logging.getLogger(__name__)


def send_mail(mail: OutboxMail, settings: Settings) -> None:
    if settings.smtp_host is None:
        print(f"To: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.body}", flush=True)
        return
    config = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="DawaBahi",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    message = MessageSchema(
        recipients=[mail.recipient], subject=mail.subject, body=mail.body, subtype=MessageType.plain
    )
    asyncio.run(FastMail(config).send_message(message))


def lock_next_due_mail(session: Session) -> OutboxMail | None:
    now = get_current_instant()
    return session.scalar(
        select(OutboxMail)
        .where(OutboxMail.next_attempt_at <= now, OutboxMail.expires_at > now)
        .order_by(OutboxMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def send_due_mails(session: Session, settings: Settings) -> None:
    """Send each due mail in its own transaction. A failed one is retried with backoff."""
    while mail := lock_next_due_mail(session):
        try:
            send_mail(mail, settings)
        except Exception:
            logger.exception("Sending mail %s failed", mail.id)
            delay = min(FIRST_RETRY_MILLISECONDS * 2**mail.attempt_count, MAX_RETRY_MILLISECONDS)
            mail.attempt_count += 1
            mail.next_attempt_at = get_current_instant() + delay
        else:
            session.delete(mail)
        session.commit()
