from typing import Annotated

from pydantic import Field

from telli.limits import MAX_CONTRACT_TERMS_LENGTH
from telli.schemas import ApiModel, TrimmedText


class ContractTerms(ApiModel):
    terms: Annotated[TrimmedText, Field(max_length=MAX_CONTRACT_TERMS_LENGTH)]


class HtmlDocument(ApiModel):
    html: str = Field(description="An A4 document with its fonts and images inlined")
