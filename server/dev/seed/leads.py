from random import Random

from alcada.leads.document_number import append_check_digits
from alcada.leads.schemas import LeadCreate, LeadUpdate
from alcada.leads.service import create_lead, update_lead
from alcada.tasks.schemas import TaskCreate
from alcada.tasks.service import create_task
from dev.seed.context import SeedContext, read_rows


def seed_leads(context: SeedContext) -> None:
    for row in read_rows("leads.csv"):
        owner = context.actors[row["owner"]]
        random = Random(row["company_name"])
        with context.backdate_writes(context.compute_time(random.randint(-60, -30))):
            lead = create_lead(context.db_session, owner, build_lead_payload(row, random))
        with context.backdate_writes(context.compute_time(random.randint(-28, -14), "15:20")):
            stage_fields = {
                "version": lead.version,
                "stage": row["stage"],
                "lost_reason": row["lost_reason"] or None,
            }
            update_lead(context.db_session, owner, lead.id, LeadUpdate.model_validate(stage_fields))
        context.leads[lead.company_name] = lead


def build_lead_payload(row: dict[str, str], random: Random) -> LeadCreate:
    return LeadCreate.model_validate(
        {
            "company_name": row["company_name"],
            "document_number": append_check_digits(f"{random.randrange(10**7, 10**8)}0001"),
            "contact_name": row["contact_name"],
            "contact_phone": f"+551195550{random.randrange(10_000):04}",
            "requested_amount": int(row["amount_reais"]) * 100,
            "product": row["product"],
        }
    )


def seed_tasks(context: SeedContext) -> None:
    for row in read_rows("tasks.csv"):
        lead_id = context.leads[row["company_name"]].id if row["company_name"] else None
        due_at = context.compute_time(int(row["day_offset"]), row["local_time"])
        payload = TaskCreate.model_validate({**row, "lead_id": lead_id, "due_at": due_at})
        create_task(context.db_session, context.actors[row["owner"]], payload)
