from fastapi import APIRouter

from telli.auth.access import AnyMember, Owner
from telli.auth.principal import CurrentPrincipal
from telli.auth.schemas import TokenResponse
from telli.auth.tokens import encode_token
from telli.auth.users import begin_user_write
from telli.businesses import service
from telli.businesses.models import Business
from telli.businesses.schemas import BusinessCreate, BusinessRecord, BusinessUpdate
from telli.context import Context
from telli.tenancy.records import apply_patch

router = APIRouter(tags=["businesses"])


@router.post("/businesses", status_code=201)
def create_business(
    context: Context, principal: CurrentPrincipal, body: BusinessCreate
) -> TokenResponse:
    with begin_user_write(context, principal) as (db_session, user):
        owner = service.create_business(context, db_session, user=user, name=body.name)
    token = encode_token(context.settings, auth_session_id=principal.auth_session.id, member=owner)
    return TokenResponse(token=token)


@router.get("/business")
def get_business(caller: AnyMember) -> BusinessRecord:
    with caller.begin_read() as scope:
        return BusinessRecord.model_validate(scope.db_session.get_one(Business, scope.business_id))


@router.patch("/business")
def update_business(caller: Owner, body: BusinessUpdate) -> BusinessRecord:
    with caller.begin_write() as scope:
        apply_patch(scope.business, body)
    return BusinessRecord.model_validate(scope.business)
