import sys
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from sqlalchemy import delete

from dawabahi.mail.delivery import send_due_mails
from dawabahi.mail.models import OutboxMail
from tests.outbox import list_mails
from tests.processes import find_free_port, run_process, run_redis
from tests.support import create_invite, create_owner, generate_email, wait_until


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def record_message(self, _server, _session, envelope):
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture(autouse=True)
def empty_outbox(session):
    session.execute(delete(OutboxMail))
    session.commit()


@pytest.fixture
def smtp_settings(settings):
    update = {"smtp_host": "127.0.0.1", "smtp_port": find_free_port(), "smtp_security": "none"}
    return settings.model_copy(update=update)


@pytest.fixture
def received_messages(smtp_settings):
    handler = RecordingHandler()
    handler.handle_DATA = handler.record_message
    controller = Controller(
        handler, "127.0.0.1", smtp_settings.smtp_port, ready_timeout=30, server_hostname="localhost"
    )
    controller.start()
    yield handler.messages
    controller.stop()


@pytest.fixture
def invite(owner):
    return create_invite(owner, email=generate_email())


def read_body(message):
    return message.get_body(["plain"]).get_content()


def run_worker(smtp_settings, directory, redis_url):
    command = [sys.executable, "-m", "celery", "--quiet", "--app", "dawabahi.worker", "worker"]
    options = ["--beat", "--pool", "solo", "--schedule", directory / "schedule"]
    environment = {
        "REDIS_URL": redis_url,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_settings.smtp_port),
        "SMTP_SECURITY": "none",
    }
    return run_process([*command, *options], environment)


def test_the_worker_sends_mail_queued_during_each_redis_outage(
    owner, smtp_settings, received_messages, tmp_path
):
    redis_port = find_free_port()
    with run_worker(smtp_settings, tmp_path, f"redis://127.0.0.1:{redis_port}"):
        for _outage in range(2):
            invite = create_invite(owner, email=generate_email())

            with run_redis(redis_port):
                wait_until(lambda: received_messages, timeout_seconds=90)

            message = received_messages.pop()
            assert message["To"].addresses[0].addr_spec == invite["email"]
            assert invite["code"] in read_body(message)


def test_a_mail_is_sent_once(invite, session, smtp_settings, received_messages):
    send_due_mails(session, smtp_settings)
    send_due_mails(session, smtp_settings)

    assert len(received_messages) == 1
    assert list_mails(session, invite["email"]) == []


@pytest.mark.usefixtures("invite")
def test_a_failed_mail_is_retried_after_a_delay(
    session, smtp_settings, received_messages, advance_clock
):
    send_due_mails(session, smtp_settings.model_copy(update={"smtp_port": find_free_port()}))
    send_due_mails(session, smtp_settings)
    assert received_messages == []

    advance_clock(seconds=10)
    send_due_mails(session, smtp_settings)

    assert len(received_messages) == 1


@pytest.mark.usefixtures("invite")
def test_a_mail_with_an_expired_code_is_not_sent(
    session, smtp_settings, received_messages, advance_clock
):
    advance_clock(days=8)

    send_due_mails(session, smtp_settings)

    assert received_messages == []


def test_a_store_name_stays_text_in_the_body(client, session, smtp_settings, received_messages):
    owner = create_owner(client, name="शर्मा {code}\r\nBcc: copy@example.com")
    create_invite(owner, email=generate_email())

    send_due_mails(session, smtp_settings)

    [message] = received_messages
    assert message["Bcc"] is None
    assert "शर्मा {code}" in read_body(message)


def test_mail_is_printed_without_an_smtp_server(invite, session, settings, capsys):
    send_due_mails(session, settings)

    assert invite["code"] in capsys.readouterr().out
