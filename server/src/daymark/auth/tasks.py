from aiosmtplib import SMTPException
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from daymark.auth.password_reset import CODE_LIFETIME_MINUTES, create_reset_code
from daymark.database import open_session
from daymark.mail import send_mail
from daymark.users.models import User
from daymark.worker import celery_app

RESET_SUBJECT = "Your Daymark code"
RESET_BODY = """\
Hello {name},

Enter this code in the Daymark app to choose a new password:

    {code}

It works once, for the next {minutes} minutes.

If you didn't ask for it, you can ignore this message.
Your password stays the same.
"""


@celery_app.task(
    autoretry_for=(SMTPException, OSError, OperationalError),
    retry_backoff=2,
    retry_backoff_max=60,
    max_retries=60,
)
def send_password_reset(email: str) -> None:
    """Mail a new code to the user with `email`, if there is one.

    The lookup happens here, so that the request takes the same time for any address, and the code
    never passes through the broker. A failed delivery rolls back and leaves an earlier code valid.
    """
    with open_session() as session:
        user = session.scalar(select(User).where(User.email == email))
        if user is None:
            return
        code = create_reset_code(session, user)
        body = RESET_BODY.format(name=user.display_name, code=code, minutes=CODE_LIFETIME_MINUTES)
        send_mail(user.email, RESET_SUBJECT, body)
