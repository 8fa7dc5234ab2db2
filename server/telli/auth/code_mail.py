from telli.auth.challenges import CODE_LIFETIME_MINUTES
from telli.language import Language
from telli.mail.mailer import Mail

SUBJECT_TEMPLATES = {
    Language.TURKISH: "Telli doğrulama kodunuz: {code}",
    Language.ENGLISH: "Your Telli verification code: {code}",
}

# Anyone can have this mail sent to any address, so it quotes nothing that the requester typed.
BODY_TEMPLATES = {
    Language.TURKISH: (
        "Merhaba,\n\n"
        "Telli doğrulama kodunuz:\n\n"
        "{code}\n\n"
        "Kod {minute_count} dakika geçerlidir ve yalnızca bir kez kullanılabilir. "
        "Kimseyle paylaşmayın.\n\n"
        "Bu kodu siz istemediyseniz bir şey yapmanıza gerek yok.\n"
    ),
    Language.ENGLISH: (
        "Hello,\n\n"
        "Your Telli verification code is:\n\n"
        "{code}\n\n"
        "It is valid for {minute_count} minutes and works only once. "
        "Do not share it with anyone.\n\n"
        "If you did not ask for this code, you can ignore this message.\n"
    ),
}


def build_code_mail(*, recipient: str, code: str, language: Language) -> Mail:
    return Mail(
        recipient=recipient,
        subject=SUBJECT_TEMPLATES[language].format(code=code),
        body=BODY_TEMPLATES[language].format(code=code, minute_count=CODE_LIFETIME_MINUTES),
    )
