from sqlalchemy import delete
from sqlalchemy.orm import Session

from dawabahi.accounts.models import AuthSession, RateLimitCounter
from dawabahi.accounts.tokens import SECONDS_PER_DAY
from dawabahi.core.clock import get_current_instant
from dawabahi.core.config import get_settings
from dawabahi.mail.models import OutboxMail
from dawabahi.stores.models import Invite


def delete_expired_rows(session: Session) -> None:
    now = get_current_instant()
    session_lifetime = get_settings().refresh_token_days * SECONDS_PER_DAY * 1000
    session.execute(delete(AuthSession).where(AuthSession.refreshed_at < now - session_lifetime))
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.window_ends_at < now))
    session.execute(delete(Invite).where(Invite.expires_at < now))
    session.execute(delete(OutboxMail).where(OutboxMail.expires_at < now))
