"""The Jinja2 environment of every page and document."""

from jinja2 import Environment, PackageLoader, StrictUndefined

environment = Environment(
    loader=PackageLoader("telli", "."),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(template_path: str, /, **variables: object) -> str:
    """Render `template_path`, which is relative to the package: "offer_page/templates/x.html"."""
    return environment.get_template(template_path).render(variables)
