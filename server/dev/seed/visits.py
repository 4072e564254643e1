from random import Random

from alcada.documents.models import DocumentCategory
from alcada.leads.document_number import format_document_number
from alcada.visits.schemas import VisitCreate
from alcada.visits.service import create_visit
from dev.seed.context import SeedContext, read_rows
from dev.seed.files import attach_pdf, attach_photo
from dev.seed.pictures import SCENE_DRAWERS, render_picture


def seed_visits(context: SeedContext) -> None:
    for row in read_rows("visits.csv"):
        lead = context.leads[row["company_name"]]
        random = Random(lead.company_name)
        visited_at = context.compute_time(random.randint(-13, -10), "09:40")
        payload = VisitCreate.model_validate(
            {**row, "lead_id": lead.id, "visited_at": visited_at, "accuracy_meters": random.randint(5, 25)}
        )
        registration_rows = [
            ("CNPJ", format_document_number(lead.document_number)),
            ("Address", row["address"]),
        ]

        with context.backdate_writes(visited_at):
            visit = create_visit(context.db_session, context.get_owner(lead), payload)
            for file_name, draw_scene in SCENE_DRAWERS.items():
                attach_photo(context, lead, visit.id, file_name, render_picture(draw_scene, random))
            attach_pdf(
                context, lead, DocumentCategory.REGISTRATION, "Articles of association", registration_rows
            )
