"""Generation of the OpenAPI document from the declared operations."""

import inspect
import re
from http import HTTPStatus
from types import NoneType
from typing import Any

from openapi_pydantic import OpenAPI
from pydantic.alias_generators import to_camel
from pydantic.json_schema import JsonSchemaMode, models_json_schema

from sunporch.api.operation import JSON_MEDIA_TYPE, Access, Operation
from sunporch.api.routing import ApiBlueprint
from sunporch.api.schemas import ErrorResponse

JsonObject = dict[str, Any]
SchemaKey = tuple[Any, JsonSchemaMode]
SchemaReferences = dict[SchemaKey, JsonObject]

API_VERSION = "1.0.0"
REFERENCE_TEMPLATE = "#/components/schemas/{model}"
RULE_VARIABLE_PATTERN = re.compile(r"<(?:(\w+):)?(\w+)>")
UUID_SCHEMA = {"type": "string", "format": "uuid"}
FILE_UPLOAD_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}},
}
WRITE_HEADERS = [
    {
        "name": "Idempotency-Key",
        "in": "header",
        "description": "A repeated key returns the first response and changes nothing.",
        "schema": UUID_SCHEMA,
    },
    {
        "name": "X-Client-Time",
        "in": "header",
        "description": "The device's clock at sending, used to correct the body's timestamps.",
        "schema": {"type": "string", "format": "date-time"},
    },
]
SECURITY_SCHEMES = {
    "bearerToken": {"type": "http", "scheme": "bearer"},
    "gatewaySignature": {"type": "apiKey", "in": "header", "name": "webhook-signature"},
}
SECURITY_BY_ACCESS: dict[Access, list[JsonObject]] = {
    Access.PUBLIC: [],
    Access.MEMBER: [{"bearerToken": []}],
    Access.MANAGER: [{"bearerToken": ["manager"]}],
    Access.GATEWAY: [{"gatewaySignature": []}],
}


def render_openapi_document(blueprints: list[ApiBlueprint]) -> str:
    operations = [operation for blueprint in blueprints for operation in blueprint.operations]
    references, definitions = models_json_schema(
        list_schema_keys(operations), ref_template=REFERENCE_TEMPLATE
    )
    paths: dict[str, JsonObject] = {}
    for blueprint in blueprints:
        for operation in blueprint.operations:
            path = RULE_VARIABLE_PATTERN.sub(r"{\2}", operation.rule)
            description = describe_operation(operation, references) | {"tags": [blueprint.name]}
            paths.setdefault(path, {})[operation.method.lower()] = description
    document = OpenAPI.model_validate(
        {
            "openapi": "3.1.0",
            "info": {"title": "Sunporch API", "version": API_VERSION},
            "paths": paths,
            "components": {"schemas": definitions["$defs"], "securitySchemes": SECURITY_SCHEMES},
        }
    )
    return document.model_dump_json(by_alias=True, exclude_unset=True, indent=2) + "\n"


def list_schema_keys(operations: list[Operation]) -> list[SchemaKey]:
    schema_keys: list[SchemaKey] = [(ErrorResponse, "serialization")]
    for operation in operations:
        annotations = operation.annotations
        schema_keys += [
            (annotations[name], "validation") for name in ("body", "query") if name in annotations
        ]
        if annotations["return"] is not NoneType and operation.media_type == JSON_MEDIA_TYPE:
            schema_keys.append((annotations["return"], "serialization"))
    return schema_keys


def describe_operation(operation: Operation, references: SchemaReferences) -> JsonObject:
    description: JsonObject = {
        "operationId": to_camel(operation.view.__name__),
        "description": inspect.getdoc(operation.view) or "",
        "security": SECURITY_BY_ACCESS[operation.access],
        "parameters": [
            *describe_path_parameters(operation),
            *describe_query_parameters(operation),
            *(WRITE_HEADERS if operation.is_member_write else []),
        ],
        "responses": {
            **describe_success_response(operation, references),
            "default": {
                "description": "Error",
                **describe_content(JSON_MEDIA_TYPE, references[ErrorResponse, "serialization"]),
            },
        },
    }
    if "body" in operation.annotations:
        body_schema = references[operation.annotations["body"], "validation"]
        description["requestBody"] = describe_content(JSON_MEDIA_TYPE, body_schema)
    if "file" in operation.annotations:
        description["requestBody"] = describe_content("multipart/form-data", FILE_UPLOAD_SCHEMA)
    return description


def describe_path_parameters(operation: Operation) -> list[JsonObject]:
    return [
        {
            "name": name,
            "in": "path",
            "required": True,
            "schema": UUID_SCHEMA if converter == "uuid" else {"type": "string"},
        }
        for converter, name in RULE_VARIABLE_PATTERN.findall(operation.rule)
    ]


def describe_query_parameters(operation: Operation) -> list[JsonObject]:
    if "query" not in operation.annotations:
        return []
    query_schema = operation.annotations["query"].model_json_schema(ref_template=REFERENCE_TEMPLATE)
    required_names = query_schema.get("required", [])
    return [
        {"name": name, "in": "query", "required": name in required_names, "schema": schema}
        for name, schema in query_schema["properties"].items()
    ]


def describe_success_response(operation: Operation, references: SchemaReferences) -> JsonObject:
    return_type = operation.annotations["return"]
    if return_type is NoneType:
        return {"204": {"description": HTTPStatus.NO_CONTENT.phrase}}
    schema = references.get((return_type, "serialization"), {"type": "string"})
    return {
        str(operation.status): {
            "description": HTTPStatus(operation.status).phrase,
            **describe_content(operation.media_type, schema),
        }
    }


def describe_content(media_type: str, schema: JsonObject) -> JsonObject:
    return {"content": {media_type: {"schema": schema}}}
