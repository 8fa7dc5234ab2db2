import phonenumbers

DEFAULT_REGION = "TR"


def normalize_phone(text: str) -> str | None:
    """Return `text` in E.164 format, or None if it is not a valid phone number."""
    try:
        number = phonenumbers.parse(text, DEFAULT_REGION)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def format_phone(e164_phone: str) -> str:
    """Format a Turkish number nationally and any other number internationally."""
    number = phonenumbers.parse(e164_phone)
    if phonenumbers.region_code_for_number(number) == DEFAULT_REGION:
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.NATIONAL)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)
