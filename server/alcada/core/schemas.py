from datetime import UTC, datetime
from typing import Annotated, Any

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from alcada.core.changes import DeletableCollection

MAX_AMOUNT_CENTS = 1_000_000_000_00
UUID_PATTERN = r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$"

# The default of a field that a request may omit but not set to null. Pydantic does not validate defaults.
OMITTED: Any = None


def convert_to_utc(value: datetime) -> datetime:
    if not 2000 <= value.year <= 2100:
        raise ValueError("The year must be between 2000 and 2100.")
    return value.astimezone(UTC)


def remove_duplicates(record_ids: list[str]) -> list[str]:
    return list(dict.fromkeys(record_ids))


RecordId = Annotated[str, StringConstraints(pattern=UUID_PATTERN, to_lower=True)]
RecordIds = Annotated[list[RecordId], Field(max_length=1000), AfterValidator(remove_duplicates)]
Version = Annotated[int, Field(strict=True, ge=0)]
Amount = Annotated[int, Field(strict=True, gt=0, le=MAX_AMOUNT_CENTS, description="Cents of BRL.")]
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
RequiredShortText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200)]
MediumText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=1000)]
LongText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=10_000)]


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class SyncedRecord(ApiModel):
    # A record is read from a row, where each camelCase lookup would raise and discard an AttributeError.
    model_config = ConfigDict(validate_by_alias=False)

    id: str
    change_sequence: int = Field(description="Of two copies of a record, the higher value is the newer.")


class UpdateModel(ApiModel):
    version: Version

    def get_field_values(self) -> dict[str, Any]:
        """Return the fields that the request sent, other than `version`."""
        return self.model_dump(exclude_unset=True, exclude={"version"})


class Deletion(ApiModel):
    collection: DeletableCollection
    id: str = Field(validation_alias="record_id")
