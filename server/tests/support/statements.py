from tests.support.clients import read_json

STATEMENT_FIGURES = {
    "netSales": 10_000_000_00,
    "operatingProfit": 940_000_00,
    "netProfit": 900_000_00,
    "depreciation": 442_000_00,
    "currentAssets": 4_320_000_00,
    "totalAssets": 10_000_000_00,
    "currentLiabilities": 4_000_000_00,
    "totalLiabilities": 6_100_000_00,
    "retainedEarnings": 1_200_000_00,
}


def put_statement(client, lead, fiscal_year=2024, **overrides):
    url = f"/leads/{lead['id']}/financial-statements/{fiscal_year}"
    return client.put(url, json=STATEMENT_FIGURES | overrides)


def save_statement(client, lead, fiscal_year=2024, **overrides):
    return read_json(put_statement(client, lead, fiscal_year, **overrides))
