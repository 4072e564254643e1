from alcada.accounts.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from alcada.pages.rendering import PageRenderer

renderer = PageRenderer("alcada.auth")
renderer.environment.globals.update(
    min_password_length=MIN_PASSWORD_LENGTH, max_password_length=MAX_PASSWORD_LENGTH
)
