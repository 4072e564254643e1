"""Seeded synthetic companies for the training tests."""

import random

from alcada.scoring.ratio_definitions import RatioKey
from training.dataset import Company


def build_companies(count=300, separation=0.8, random_seed=0, noise_columns=()):
    """Every fourth company defaults, with ratios `separation` standard deviations riskier.

    `noise_columns` are extra inputs that are unrelated to the outcome.
    """
    generator = random.Random(random_seed)
    companies = []
    for index in range(count):
        defaulted = index % 4 == 0
        means = {key: 0.5 - 0.2 * separation * key.direction * defaulted for key in RatioKey}
        means |= dict.fromkeys(noise_columns, 0.5)
        ratios = {str(column): round(generator.gauss(mean, 0.2), 4) for column, mean in means.items()}
        companies.append(Company(ratios=ratios, defaulted=defaulted))
    return companies


def build_rows(companies):
    header = [*companies[0].ratios, "defaulted"]
    rows = [[*map(str, company.ratios.values()), str(int(company.defaulted))] for company in companies]
    return [header, *rows]


def format_csv(rows):
    return "".join(",".join(row) + "\n" for row in rows)
