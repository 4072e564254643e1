from fastapi import APIRouter

from alcada.console import analysis, audit, invitations, leads, members, organization, sign_in

router = APIRouter()
for module in (sign_in, invitations, members, leads, analysis, audit, organization):
    router.include_router(module.router)
