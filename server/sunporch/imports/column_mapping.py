"""Recognizes the headers of SalesRabbit, SPOTIO, Pipedrive, HubSpot and Sunporch exports."""

import re
from enum import StrEnum


class ImportField(StrEnum):
    NAME = "name"
    FIRST_NAME = "firstName"
    LAST_NAME = "lastName"
    PHONE = "phone"
    ALTERNATE_PHONE = "alternatePhone"
    EMAIL = "email"
    ALTERNATE_EMAIL = "alternateEmail"
    HOUSE_NUMBER = "houseNumber"
    ADDRESS = "address"
    UNIT = "unit"
    CITY = "city"
    STATE = "state"
    POSTAL_CODE = "postalCode"
    STAGE = "stage"
    LOST_REASON = "lostReason"
    SYSTEM_KW = "systemKw"
    DEAL_VALUE = "dealValue"
    NOTE = "note"
    SOURCE = "source"
    OWNER_EMAIL = "ownerEmail"
    SMS_CONSENT = "smsConsent"
    OPTED_OUT_SMS = "optedOutSms"
    OPTED_OUT_EMAIL = "optedOutEmail"


# The headers of each field, in order of preference.
_HEADERS_BY_FIELD = {
    ImportField.NAME: "name, full name, homeowner, homeowner name, customer, contact",
    ImportField.FIRST_NAME: "first name, first, given name",
    ImportField.LAST_NAME: "last name, last, surname, family name",
    ImportField.PHONE: (
        "primary phone, phone mobile, mobile phone, mobile phone number, mobile, mobile number, "
        "cell phone, cell, phone, phone number, phone 1, telephone, tel, phone home, home phone, "
        "phone work, work phone, alternate phone, secondary phone, phone 2, phone other"
    ),
    ImportField.EMAIL: (
        "email, email address, primary email, email home, home email, email work, work email, "
        "alternate email, email other"
    ),
    ImportField.HOUSE_NUMBER: "house number, house no, house, street number, street no",
    ImportField.ADDRESS: (
        "address 1, address line 1, street address, street address 1, street 1, address, "
        "full address, property address, home address, postal address, street, street name"
    ),
    ImportField.UNIT: (
        "address 2, address line 2, street address 2, street 2, unit, unit number, apt, "
        "apartment, suite"
    ),
    ImportField.CITY: "city, town",
    ImportField.STATE: "state, state/region, state/province, region, province",
    ImportField.POSTAL_CODE: "postal code, zip, zip code, zip/postal code, postcode",
    ImportField.STAGE: "stage, stage name, status, disposition",
    ImportField.LOST_REASON: "lost reason, closed lost reason",
    ImportField.SYSTEM_KW: "system size (kw), system size, system kw, kw",
    ImportField.DEAL_VALUE: "value, amount, contract value",
    ImportField.NOTE: "notes, note, comments, comment, description",
    ImportField.SOURCE: "source",
    ImportField.OWNER_EMAIL: "owner email, rep email",
    ImportField.SMS_CONSENT: "ok to text, sms consent",
    ImportField.OPTED_OUT_SMS: "opted out of texts, opted out sms, sms opt out, do not text",
    ImportField.OPTED_OUT_EMAIL: (
        "opted out of email, opted out email, email opt out, unsubscribed from all email, "
        "unsubscribed, do not email"
    ),
}
_ALTERNATE_FIELDS = {
    ImportField.PHONE: ImportField.ALTERNATE_PHONE,
    ImportField.EMAIL: ImportField.ALTERNATE_EMAIL,
}
_ENTITY_PREFIX = re.compile(r"^(?:person|contact|customer|lead|deal)(?=.)")


def _normalize_header(header: str) -> str:
    return re.sub(r"[\W_]", "", header.casefold())


_FIELD_AND_RANK_BY_HEADER = {
    _normalize_header(header): (field, rank)
    for field, headers in _HEADERS_BY_FIELD.items()
    for rank, header in enumerate(headers.split(","))
}


def _find_field_and_rank(header: str) -> tuple[ImportField, int] | None:
    return _FIELD_AND_RANK_BY_HEADER.get(_ENTITY_PREFIX.sub("", _normalize_header(header)))


def count_known_headers(cells: list[str]) -> int:
    return sum(_find_field_and_rank(cell) is not None for cell in cells)


def suggest_column_mapping(columns: list[str], rows: list[list[str]]) -> dict[ImportField, int]:
    """Map each recognized field to a column index. A column with values precedes an empty one."""
    candidates = []
    for index, header in enumerate(columns):
        if match := _find_field_and_rank(header):
            field, rank = match
            is_empty = not any(row[index] for row in rows)
            candidates.append((is_empty, rank, index, field))

    mapping: dict[ImportField, int] = {}
    for is_empty, _, index, field in sorted(candidates):
        if field not in mapping:
            mapping[field] = index
        elif field in _ALTERNATE_FIELDS and not is_empty:
            mapping.setdefault(_ALTERNATE_FIELDS[field], index)
    return mapping
