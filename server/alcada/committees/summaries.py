"""The labelled fields that the minutes, the extracts and the mail share."""

from collections.abc import Mapping
from decimal import Decimal

from babel.numbers import format_percent

from alcada.committees.agenda_schemas import Terms
from alcada.committees.localizer import Localizer
from alcada.committees.models import AgendaItem
from alcada.committees.schemas import Quorum
from alcada.committees.snapshot import ItemSnapshot
from alcada.core.i18n import format_amount
from alcada.leads.document_number import CPF_LENGTH, format_document_number

# Pairs of label and value.
Fields = list[tuple[str, str]]


def build_fields(localizer: Localizer, values_by_label_key: Mapping[str, str | None]) -> Fields:
    """Translate the labels and omit the empty values."""
    return [
        (localizer.translate(f"labels.{key}"), value) for key, value in values_by_label_key.items() if value
    ]


def build_request_fields(localizer: Localizer, item: ItemSnapshot) -> Fields:
    document_label = "CPF" if len(item.document_number) == CPF_LENGTH else "CNPJ"
    return [
        (document_label, format_document_number(item.document_number)),
        (localizer.translate("labels.request"), format_request(localizer, item)),
    ]


def build_decision_fields(localizer: Localizer, item: ItemSnapshot) -> Fields:
    """Agents receive these fields, so none may name a voter."""
    return build_fields(
        localizer,
        {
            "tally": localizer.translate("values.tally", **item.tally.model_dump()),
            "decision": format_outcome(localizer, item),
            **(format_terms(localizer, item.terms) if item.terms else {}),
            "reason": item.reason,
        },
    )


def format_request(localizer: Localizer, item: AgendaItem | ItemSnapshot) -> str:
    product = localizer.translate(f"products.{item.product}")
    return f"{format_amount(item.requested_amount, localizer.language)} · {product}"


def format_outcome(localizer: Localizer, item: ItemSnapshot) -> str:
    return localizer.translate(f"outcomes.{item.decision or 'withdrawn'}")


def format_quorum(localizer: Localizer, quorum: Quorum) -> str:
    key = "values.quorum_met" if quorum.is_met else "values.quorum_not_met"
    return localizer.translate(key, **quorum.model_dump())


def format_terms(localizer: Localizer, terms: Terms) -> dict[str, str | None]:
    locale = localizer.language.babel_locale
    values = {"approved_amount": format_amount(terms.approved_amount, localizer.language)}
    if terms.monthly_rate_basis_points is not None:
        rate = format_percent(Decimal(terms.monthly_rate_basis_points) / 10_000, "0.00%", locale)
        values["monthly_rate"] = localizer.translate("values.monthly_rate", rate=rate)
    if terms.term_months is not None:
        key = "values.one_month" if terms.term_months == 1 else "values.months"
        values["term"] = localizer.translate(key, count=terms.term_months)
    if terms.valid_until is not None:
        values["valid_until"] = localizer.format_date(terms.valid_until)
    return {**values, "guarantees": terms.guarantees, "conditions": terms.conditions}
