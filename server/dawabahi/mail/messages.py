"""The text of each mail. Mail is plain text, and no subject contains users' text."""

from sqlalchemy.orm import Session

from dawabahi.mail.models import OutboxMail

INVITE_BODY = """\
{owner_name} has invited you to work at {store_name} on DawaBahi.

Your invite code: {code}

Open the DawaBahi app, tap "Create account" and enter the code. If you already have an account,
sign in and choose "Join a store". The code works once, within {day_count} days.

DawaBahi ऐप खोलें, "नया खाता बनाएँ" दबाएँ और ऊपर का कोड डालें।
यह कोड {day_count} दिन के अंदर एक बार चलेगा।
"""

RESET_BODY = """\
Your DawaBahi password reset code: {code}

Enter it in the app within {minute_count} minutes. Do not tell it to anyone.
If you did not ask for it, ignore this mail. Your password stays the same.

नया पासवर्ड बनाने के लिए ऊपर का कोड {minute_count} मिनट के अंदर ऐप में डालें। यह कोड किसी को न बताएँ।
"""


def queue_invite_mail(
    session: Session,
    recipient: str,
    owner_name: str,
    store_name: str,
    code: str,
    day_count: int,
    expires_at: int,
) -> None:
    body = INVITE_BODY.format(
        owner_name=owner_name, store_name=store_name, code=code, day_count=day_count
    )
    subject = "You are invited to a store on DawaBahi"
    session.add(OutboxMail(recipient=recipient, subject=subject, body=body, expires_at=expires_at))


def queue_reset_mail(
    session: Session, recipient: str, code: str, minute_count: int, expires_at: int
) -> None:
    body = RESET_BODY.format(code=code, minute_count=minute_count)
    subject = "Reset your DawaBahi password"
    session.add(OutboxMail(recipient=recipient, subject=subject, body=body, expires_at=expires_at))
