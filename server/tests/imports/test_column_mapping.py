import pytest

from sunporch.imports.column_mapping import suggest_column_mapping

FIELDS_BY_HEADER_BY_PRODUCT = {
    "salesrabbit": {
        "First Name": "firstName",
        "Last Name": "lastName",
        "Primary Phone": "phone",
        "Address 1": "address",
        "Address 2": "unit",
        "City": "city",
        "State": "state",
        "Postal Code": "postalCode",
        "Lead Status": "stage",
        "Notes": "note",
    },
    "spotio": {
        "House Number": "houseNumber",
        "Street": "address",
        "Zip": "postalCode",
        "Owner Email": "ownerEmail",
        "Stage": "stage",
    },
    "pipedrive": {
        "Person - Name": "name",
        "Person - Phone - Work": "alternatePhone",
        "Person - Phone - Mobile": "phone",
        "Person - Email - Home": "email",
        "Person - Postal address": "address",
        "Deal - Value": "dealValue",
    },
    "hubspot": {
        "Phone Number": "phone",
        "Email": "email",
        "Street Address": "address",
        "State/Region": "state",
        "Unsubscribed from all email": "optedOutEmail",
    },
}


@pytest.mark.parametrize("product", FIELDS_BY_HEADER_BY_PRODUCT)
@pytest.mark.parametrize("convert_case", [str, str.upper, str.lower])
def test_suggest_column_mapping_recognizes_headers(product, convert_case):
    fields_by_header = FIELDS_BY_HEADER_BY_PRODUCT[product]
    columns = [convert_case(header) for header in fields_by_header]

    mapping = suggest_column_mapping(columns, [["value"] * len(columns)])

    assert mapping == {field: index for index, field in enumerate(fields_by_header.values())}


def test_suggest_column_mapping_prefers_column_with_values():
    assert suggest_column_mapping(["Mobile", "Home Phone"], [["", "4805550117"]]) == {"phone": 1}


def test_suggest_column_mapping_ignores_unrelated_headers():
    assert suggest_column_mapping(["Record ID", "Company Name", "Lead Owner"], [["a"] * 3]) == {}
