from typing import Annotated

from fastapi import Query, Response

from alcada.accounts.members import list_members
from alcada.console.audit_details import DetailFormatter
from alcada.console.audit_query import AuditQuery, fetch_audit_page
from alcada.console.context import Console, create_section_router

router = create_section_router("audit")


@router.get("")
def show_audit_log(console: Console, query: Annotated[AuditQuery, Query()]) -> Response:
    time_zone = console.formatter.time_zone
    member_names = {member.id: member.name for member in console.run_query(list_members)}
    context = {
        "query": query,
        "audit_page": console.run_query(fetch_audit_page, query, time_zone),
        "member_names": member_names,
        "detail_formatter": DetailFormatter(console.language, time_zone, member_names),
    }
    return console.render_page("audit.html", context)
