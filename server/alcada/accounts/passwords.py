import secrets
import unicodedata
from functools import cache

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

password_hasher = PasswordHasher()


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they send "ç" as one code point or two."""
    return unicodedata.normalize("NFC", password)


def hash_password(password: str) -> str:
    return password_hasher.hash(normalize_password(password))


@cache
def get_dummy_hash() -> str:
    return hash_password(secrets.token_urlsafe())


def verify_password(password: str, password_hash: str | None) -> bool:
    """With `password_hash` None, verify a dummy hash, so that timing does not reveal an unknown email."""
    dummy_hash = get_dummy_hash()
    try:
        return password_hasher.verify(password_hash or dummy_hash, normalize_password(password))
    except VerifyMismatchError:
        return False
