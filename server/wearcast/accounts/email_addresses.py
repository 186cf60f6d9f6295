"""The stored and the transmitted form of an email address."""

import unicodedata

from email_validator import ValidatedEmail, validate_email

# Phone keyboards substitute these. The lower case of the Turkish letter would be two code points.
KEYBOARD_SUBSTITUTIONS = str.maketrans({"’": "'", "İ": "i"})


def parse_email(address: str) -> ValidatedEmail:
    # test_environment only admits the reserved .test domain, which staging mail servers use.
    return validate_email(address, check_deliverability=False, test_environment=True)


def normalize_email(address: str) -> str:
    """Return the form that identifies an account, or raise `ValueError`."""
    # NFKC converts the full-width characters of East Asian keyboards.
    address = unicodedata.normalize("NFKC", address).translate(KEYBOARD_SUBSTITUTIONS)
    return parse_email(address.lower()).normalized


def encode_email(address: str) -> str:
    """Return `address` with a Punycode domain, which a server without SMTPUTF8 also accepts."""
    return parse_email(address).ascii_email or address
