"""Serializes rows inside SQLite, which is much faster than loading them into Python."""

from typing import Any

from pydantic import BaseModel
from sqlalchemy import Boolean, ColumnElement, Select, case, func

from alcada.core.orm import UtcDateTime


def select_json_array(statement: Select[Any], record_type: type[BaseModel]) -> Select[str]:
    """Select the rows of `statement` as a JSON array of `record_type`, whose fields are scalar columns."""
    keys_and_values: list[object] = []
    for field_name, field in record_type.model_fields.items():
        keys_and_values += [field.alias, convert_to_json_value(statement.selected_columns[field_name])]
    return statement.with_only_columns(func.json_group_array(func.json_object(*keys_and_values)))


def convert_to_json_value(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Format the stored value of `column` as Pydantic would."""
    if isinstance(column.type, Boolean):
        return func.json(case((column, "true"), (~column, "false")))
    if isinstance(column.type, UtcDateTime):
        return func.replace(func.replace(column, ".000000", ""), "+00:00", "Z")
    return column
