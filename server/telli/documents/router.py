from uuid import UUID

from fastapi import APIRouter

from telli.auth.access import Owner
from telli.documents import service
from telli.documents.schemas import ContractTerms, HtmlDocument
from telli.language import Language

router = APIRouter(tags=["documents"])


@router.get("/business/contract-terms")
def get_contract_terms(caller: Owner) -> ContractTerms:
    with caller.begin_read() as scope:
        return ContractTerms(terms=service.get_contract_terms(scope))


@router.put("/business/contract-terms")
def set_contract_terms(caller: Owner, body: ContractTerms) -> ContractTerms:
    with caller.begin_write() as scope:
        scope.business.contract_terms = body.terms
    return body


@router.get("/bookings/{id}/contract")
def get_contract(caller: Owner, id: UUID, language: Language = Language.TURKISH) -> HtmlDocument:
    with caller.begin_read() as scope:
        html = service.render_contract(scope, caller.context.settings, id, language)
    return HtmlDocument(html=html)


@router.get("/payments/{id}/receipt")
def get_receipt(caller: Owner, id: UUID, language: Language = Language.TURKISH) -> HtmlDocument:
    with caller.begin_read() as scope:
        html = service.render_receipt(scope, caller.context.settings, id, language)
    return HtmlDocument(html=html)
