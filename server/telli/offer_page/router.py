from fastapi import APIRouter

router = APIRouter(tags=["offer_page"])
