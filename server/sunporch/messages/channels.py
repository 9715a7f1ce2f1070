from enum import StrEnum


class Channel(StrEnum):
    SMS = "sms"
    EMAIL = "email"


# Carriers accept 1,600 characters in a text, and the opt-out notice may be appended.
MAX_BODY_LENGTHS = {Channel.SMS: 1400, Channel.EMAIL: 10_000}
