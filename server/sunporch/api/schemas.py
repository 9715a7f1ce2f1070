"""Base classes of request and response bodies."""

from typing import Any

from pydantic import AliasGenerator, BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

from sunporch.api.validation import FieldValueError


class RequestSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        allow_inf_nan=False,
        str_strip_whitespace=True,
        use_attribute_docstrings=True,
        hide_input_in_errors=True,
    )

    @field_validator("*")
    @classmethod
    def reject_nul_characters(cls, value: object) -> object:
        """PostgreSQL cannot store U+0000 in a text or JSONB value."""
        items = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and "\x00" in item for item in items):
            raise FieldValueError(
                "Retype this: it has a character that can’t be saved.",
                detail="must not contain U+0000",
            )
        return value

    def get_changes(self, *, exclude: set[str] | None = None) -> dict[str, Any]:
        """Return the fields that the client sent, by attribute name."""
        return {name: getattr(self, name) for name in self.model_fields_set - (exclude or set())}


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=AliasGenerator(serialization_alias=to_camel),
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
        use_attribute_docstrings=True,
        hide_input_in_errors=True,
    )


class ErrorResponse(ResponseSchema):
    code: str
    message: str
    """Text for the user."""
    detail: str
    """Text for the developer."""
    fields: dict[str, str]
    """Text for the user, by request field. A nested field is named like `steps.0.body`."""
