from enum import StrEnum


class Channel(StrEnum):
    SMS = "sms"
    EMAIL = "email"
