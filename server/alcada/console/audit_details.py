"""Turns the stored details of an audit event into labelled text."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime

from alcada.audit.models import AuditEvent
from alcada.console.formatting import MISSING_VALUE, Formatter
from alcada.console.rendering import renderer
from alcada.core.i18n import load_messages
from alcada.leads.document_number import format_document_number
from alcada.leads.phone_number import format_phone_number
from alcada.scoring.schemas import FinancialFigures

AMOUNT_FIELDS = {"requested_amount", "approved_amount", *FinancialFigures.model_fields}


@dataclass(frozen=True)
class Detail:
    label: str
    old_text: str
    new_text: str


def split_change(value: object) -> tuple[object, object]:
    """Return the old and new values of a `FieldChange`. Any other value has no old one."""
    if isinstance(value, dict) and value.keys() == {"old", "new"}:
        return value["old"], value["new"]
    return None, value


@dataclass(frozen=True)
class DetailFormatter(Formatter):
    member_names: Mapping[str, str]

    def list_details(self, event: AuditEvent) -> list[Detail]:
        """A field without a label, such as a record id, is left out."""
        labels = load_messages("alcada.console", self.language)["fields"]
        field_values = event.details | (event.details.get("terms") or {})
        details = []
        for field_name, value in field_values.items():
            if field_name not in labels:
                continue
            old_text, new_text = (self.format_value(field_name, part) for part in split_change(value))
            if old_text or new_text:
                details.append(Detail(labels[field_name], old_text, new_text or MISSING_VALUE))
        return details

    def format_value(self, field_name: str, value: object) -> str:
        match value:
            case None:
                return ""
            case bool():
                return renderer.translate(self.language, "common.yes" if value else "common.no")
            case list():
                return ", ".join(self.format_value(field_name, element) for element in value)
            case dict():
                return renderer.translate(self.language, f"audit.{field_name}", **value)
            case int():
                return self.format_integer(field_name, value)
            case _:
                return self.format_text(field_name, str(value))

    def format_integer(self, field_name: str, value: int) -> str:
        if field_name in AMOUNT_FIELDS:
            return self.format_amount(value)
        if field_name == "monthly_rate_basis_points":
            return self.format_number(value / 10_000, "0.00%")
        return str(value)

    def format_text(self, field_name: str, text: str) -> str:
        match field_name:
            case "owner_id" | "attendee_ids":
                return self.member_names[text]
            case "scheduled_at" | "visited_at":
                return self.format_timestamp(datetime.fromisoformat(text))
            case "valid_until":
                return self.format_date(date.fromisoformat(text))
            case "document_number":
                return format_document_number(text)
            case "contact_phone":
                return format_phone_number(text)
            case "product":
                return self.format_product(text)
            case "stage":
                return self.format_stage(text)
            case (
                "category" | "choice" | "decision" | "kind" | "language" | "parent_type" | "result" | "roles"
            ):
                return renderer.translate(self.language, f"values.{field_name}.{text}")
            case _:
                return text
