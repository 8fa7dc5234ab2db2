"""The halls and menus of the demo business."""

from dataclasses import dataclass

from dev.seed.builder import DatasetBuilder
from telli.halls.models import Hall
from telli.packages.models import Package


@dataclass(frozen=True)
class Venue:
    large_hall: Hall
    medium_hall: Hall
    small_hall: Hall
    gold_package: Package
    silver_package: Package
    cocktail_package: Package
    henna_package: Package


def add_venue(builder: DatasetBuilder) -> Venue:
    return Venue(
        large_hall=builder.add_hall("Kristal", capacity=600),
        medium_hall=builder.add_hall("Bahçe", capacity=400),
        small_hall=builder.add_hall("Teras", capacity=150),
        gold_package=builder.add_package(
            "Altın Menü",
            items=[
                "Ordövr tabağı",
                "Su böreği",
                "Kuzu tandır, iç pilav",
                "Mevsim salatası",
                "Düğün pastası",
                "Sınırsız meşrubat",
            ],
            lira_per_guest=950,
        ),
        silver_package=builder.add_package(
            "Gümüş Menü",
            items=["Ordövr tabağı", "Tavuk sarma, pilav", "Düğün pastası", "Meşrubat"],
            lira_per_guest=700,
        ),
        cocktail_package=builder.add_package(
            "Kokteyl Menü",
            items=["Kanepe çeşitleri", "Sigara böreği", "Kuru pasta", "Yaş pasta", "Limonata"],
            lira_per_guest=400,
            notes="Bistro masalarda, ayakta servis edilir.",
        ),
        henna_package=builder.add_package(
            "Kına Menüsü",
            items=["Yaprak sarma", "Kısır", "Peynirli börek", "Kına çerezi", "Gül şerbeti"],
            lira_per_guest=450,
            notes="Kına tahtı ve kına tepsisi dahildir.",
        ),
    )
