import pytest

from sunporch.leads.models import Lead


@pytest.mark.parametrize(
    ("name", "address", "phone", "expected"),
    [
        ("Elena Brooks", "12 Oak St, Mesa", "+15205550177", "Elena Brooks"),
        ("", "12 Oak St, Mesa", "+15205550177", "12 Oak St"),
        ("", "", "+15205550177", "(520) 555-0177"),
        ("", "", "+442079460177", "+442079460177"),
        ("", "", None, "Unnamed lead"),
    ],
)
def test_display_name_prefers_name_then_street_then_phone(name, address, phone, expected):
    assert Lead(name=name, address=address, phone=phone).display_name == expected
