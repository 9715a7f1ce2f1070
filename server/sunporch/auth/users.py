from sqlalchemy import select

from sunporch.auth.models import User
from sunporch.database import db
from sunporch.teams.models import Member


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).filter_by(email=email))


def find_active_member(email: str) -> Member | None:
    return db.session.scalar(select(Member).join(User).where(User.email == email, Member.active))


def verify_email_ownership(user: User) -> bool:
    """Verify the email for a caller who proved access to the mailbox but not to the account.

    Someone else may have registered an unverified address, so its password is revoked.
    Return whether the email was unverified.
    """
    if user.email_verified:
        return False
    user.email_verified = True
    user.password_hash = None
    return True
