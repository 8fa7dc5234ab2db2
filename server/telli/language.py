from enum import StrEnum


class Language(StrEnum):
    TURKISH = "tr"
    ENGLISH = "en"
