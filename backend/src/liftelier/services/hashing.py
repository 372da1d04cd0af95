import hashlib
import hmac

from liftelier.config import get_config


def compute_keyed_hash(*parts: str) -> str:
    """Hash values with too little entropy for a plain hash, such as codes and phone numbers."""
    return hmac.new(get_config().secret_key.encode(), "\0".join(parts).encode(), hashlib.sha256).hexdigest()


def compute_hash(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()
