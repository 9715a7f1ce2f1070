from datetime import time
from decimal import Decimal

import pytest
from pydantic import Field, ValidationError

from sunporch.api.fields import Email, Money, Name, Omittable, Phone, TimeOfDay, Timestamp
from sunporch.api.schemas import RequestSchema
from sunporch.api.validation import convert_validation_error


class SampleRequest(RequestSchema):
    name: Omittable[Name] = None
    phone: Phone | None = None
    email: Email | None = None
    password: str | None = Field(default=None, min_length=8)
    deal_value: Money | None = None
    due_at: Timestamp | None = None
    work_start: TimeOfDay | None = None
    delay_hours: int = Field(default=0, le=720)


def get_api_error(body):
    with pytest.raises(ValidationError) as exception_info:
        SampleRequest.model_validate(body)
    return convert_validation_error(exception_info.value)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", None),
        ("name", "   "),
        ("name", "Elena\x00"),
        ("phone", "480-555-0142"),
        ("email", "elena@"),
        ("dealValue", -1),
        ("dealValue", "NaN"),
        ("dealValue", 1e300),
        ("dueAt", "2027-01-12T10:00:00"),
        ("dueAt", "9999-12-31T23:59:59-12:00"),
        ("workStart", "09:00+02:00"),
    ],
)
def test_invalid_value_is_named_in_fields(field_name, value):
    assert list(get_api_error({field_name: value}).fields) == [field_name]


@pytest.mark.parametrize(
    ("attribute_name", "value", "expected"),
    [
        ("email", " Elena@Example.COM ", "elena@example.com"),
        ("deal_value", 30000.005, Decimal("30000.01")),
        ("work_start", "09:30", time(9, 30)),
    ],
)
def test_valid_value_is_normalized(attribute_name, value, expected):
    request = SampleRequest.model_validate({attribute_name: value})

    assert request.get_changes() == {attribute_name: expected}


def test_detail_names_parameter_and_value():
    error = get_api_error({"delayHours": 900})

    assert error.detail == "delayHours: Input should be less than or equal to 720, got 900"


def test_message_labels_field_for_user():
    assert get_api_error({"delayHours": 900}).message == "Delay hours: Enter 720 or less."


def test_detail_omits_password_value():
    assert "hunter2" not in get_api_error({"password": "hunter2"}).detail
