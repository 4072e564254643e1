from itertools import count

from alcada.leads.document_number import append_check_digits
from tests.support.clients import read_json

company_numbers = count(40_000_001)


def build_lead_payload(**overrides):
    return {
        "companyName": "Metalúrgica Serra Azul",
        "documentNumber": append_check_digits(f"{next(company_numbers)}9901"),
        "contactName": "Paulo Teles",
        "contactPhone": "+5531998760003",
        "requestedAmount": 2_400_000_00,
        "product": "CCB",
    } | overrides


def create_lead(client, **overrides):
    return read_json(client.post("/leads", json=build_lead_payload(**overrides)))


def patch_lead(client, lead, **field_values):
    return client.patch(f"/leads/{lead['id']}", json={"version": lead["version"]} | field_values)
