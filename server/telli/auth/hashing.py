import hmac
import unicodedata

from passlib.context import CryptContext

from telli.settings import Settings

# Plain bcrypt reads only 72 bytes, which is 36 Turkish letters.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    """Slow by design: call it outside transactions."""
    return password_context.hash(unicodedata.normalize("NFC", password))


def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Hashing takes as long as verifying, so the timing does not reveal a missing account.
        hash_password(password)
        return False
    return password_context.verify(unicodedata.normalize("NFC", password), password_hash)


def compute_keyed_hash(settings: Settings, *, namespace: str, value: str) -> str:
    """Hash a guessable `value` so that a copy of the database is not enough to recover it."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"{namespace}:{value}".encode(), "sha256").hexdigest()
