"""Writes rationales and the methodology in the organization's language."""

from babel.numbers import format_decimal, format_percent

from alcada.core.i18n import Language, load_messages
from alcada.scoring.grading import ATTENTION_PERCENT, MIN_SCORE_BY_BAND, PASS_PERCENT
from alcada.scoring.ratio_definitions import RatioKey, round_ratio
from alcada.scoring.ratios import RatiosByYear, UnavailableReason
from alcada.scoring.scorecard import PointsTable, Scorecard


def get_messages(section: str, language: Language) -> dict[str, str]:
    messages: dict[str, str] = load_messages("alcada.scoring", language)[section]
    return messages


def format_ratio(key: RatioKey, value: float, language: Language) -> str:
    rounded_value = round_ratio(key, value)
    if key.is_percentage:
        return format_percent(rounded_value, "#,##0.0%", locale=language.babel_locale)
    return format_decimal(rounded_value, "#,##0.00", locale=language.babel_locale)


def build_rationale(table: PointsTable, ratios_by_year: RatiosByYear, points: int, language: Language) -> str:
    """Explain the `points` that the latest year of `ratios_by_year` earned in `table`."""
    fiscal_year = max(ratios_by_year)
    value = ratios_by_year[fiscal_year][table.key]
    if isinstance(value, UnavailableReason):
        return get_messages("unavailable", language)[value.value].format(
            year=fiscal_year, previous_year=fiscal_year - 1, points=points, max_points=table.max_points
        )

    templates = get_messages("rationale", language)
    sentences = [
        templates[table.key].format(
            value=format_ratio(table.key, value, language),
            trend=describe_trend(table.key, value, ratios_by_year, language),
        ),
        templates["points"].format(points=points, max_points=table.max_points),
    ]
    if next_bin := table.find_next_bin(points):
        template = templates["higher_target" if table.key.direction > 0 else "lower_target"]
        threshold = format_ratio(table.key, next_bin.threshold, language)
        sentences.append(template.format(threshold=threshold, extra_points=next_bin.points - points))
    return " ".join(sentences)


def describe_trend(key: RatioKey, value: float, ratios_by_year: RatiosByYear, language: Language) -> str:
    """Compare `value` with the nearest earlier statement; return "" when that has no such ratio."""
    *earlier_years, _latest_year = sorted(ratios_by_year)
    earlier_value = ratios_by_year[earlier_years[-1]][key] if earlier_years else None
    if not isinstance(earlier_value, float):
        return ""

    # Rounded values are compared, so the text never reads "9.4%, up from 9.4%".
    change = round_ratio(key, value) - round_ratio(key, earlier_value)
    if change > 0:
        trend = "up"
    elif change < 0:
        trend = "down"
    else:
        trend = "unchanged"
    template = get_messages("trend", language)[trend]
    return template.format(value=format_ratio(key, earlier_value, language), year=earlier_years[-1])


def build_methodology(scorecard: Scorecard, fiscal_year: int, language: Language) -> str:
    templates = get_messages("methodology", language)
    paragraphs = [
        templates["method"].format(year=fiscal_year),
        templates["grading"].format(
            pass_percent=PASS_PERCENT, attention_percent=ATTENTION_PERCENT, min_score=MIN_SCORE_BY_BAND
        ),
        get_messages("data_source", language)[scorecard.training.source].format(
            company_count=format_decimal(scorecard.training.company_count, locale=language.babel_locale),
            default_count=format_decimal(scorecard.training.default_count, locale=language.babel_locale),
        ),
        templates["decision"],
    ]
    return "\n\n".join(paragraphs)
