"""The hash under which random tokens and keys are stored."""

from hashlib import sha256


def hash_token(token: str) -> str:
    """Hash a token that is too long to guess, and so needs no salt."""
    return sha256(token.encode()).hexdigest()
