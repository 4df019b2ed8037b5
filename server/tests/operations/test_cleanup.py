import pytest
from sqlalchemy import func, select

from dawabahi.accounts.models import AuthSession, RateLimitCounter
from dawabahi.mail.models import OutboxMail
from dawabahi.operations.cleanup import delete_expired_rows
from dawabahi.stores.models import Invite
from tests.support import create_invite, generate_email

EXPIRING_MODELS = [AuthSession, RateLimitCounter, Invite, OutboxMail]


@pytest.fixture(autouse=True)
def create_rows(advance_clock, owner):
    create_invite(owner, email=generate_email())


def count_rows(session, model):
    return session.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize("model", EXPIRING_MODELS)
def test_current_rows_are_kept(session, model):
    delete_expired_rows(session)

    assert count_rows(session, model) > 0


@pytest.mark.parametrize("model", EXPIRING_MODELS)
def test_expired_rows_are_deleted(session, advance_clock, model):
    advance_clock(days=365)

    delete_expired_rows(session)

    assert count_rows(session, model) == 0
