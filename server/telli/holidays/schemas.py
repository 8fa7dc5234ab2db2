import datetime as dt

from telli.schemas import ApiModel


class Holiday(ApiModel):
    date: dt.date
    name: str
