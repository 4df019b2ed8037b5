import re

from sqlalchemy import select

from dawabahi.mail.models import OutboxMail


def list_mails(session, recipient):
    return session.scalars(select(OutboxMail).filter_by(recipient=recipient)).all()


def read_mailed_code(session, recipient):
    [mail] = list_mails(session, recipient)
    return re.search(r"code: (\S+)", mail.body)[1]
