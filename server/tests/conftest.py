import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings

from alcada.accounts.service import create_organization
from alcada.app import create_app
from alcada.core.actor import Role
from alcada.core.i18n import Language
from alcada.core.migration import migrate_database
from dev.certificates import ensure_certificates
from tests.support.clients import BASE_URL, create_member_client
from tests.support.leads import create_lead
from tests.support.mail import FakeMailer
from tests.support.settings import create_settings

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")
hypothesis_settings.register_profile("thorough", hypothesis_settings(), max_examples=2000)


@pytest.fixture(scope="session")
def migrated_database_path(tmp_path_factory):
    database_path = tmp_path_factory.mktemp("template") / "alcada.sqlite3"
    migrate_database(database_path)
    return database_path


@pytest.fixture(scope="session")
def certificate_paths(tmp_path_factory):
    return ensure_certificates(tmp_path_factory.mktemp("certificates"), ["127.0.0.1"])


@pytest.fixture
def settings(tmp_path, migrated_database_path):
    return create_settings(tmp_path / "data", migrated_database_path)


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture(scope="session")
def shared_app(tmp_path_factory, migrated_database_path):
    """FastAPI builds an app's routes on its first request, which takes longer than most tests."""
    data_directory = tmp_path_factory.mktemp("shared") / "data"
    return create_app(create_settings(data_directory, migrated_database_path), mailer=None)


@pytest.fixture
def app(shared_app, settings, mailer):
    """`shared_app` with this test's database, settings and mailer. Its scheduler is not running."""
    shared_app.state = create_app(settings, mailer).state
    yield shared_app
    shared_app.state.database.close()


@pytest.fixture
def database(app):
    return app.state.database


@pytest.fixture
def organization(database):
    with database.begin_write() as db_session:
        return create_organization(db_session, "Horizonte Securitizadora", Language.ENGLISH)


@pytest.fixture
def anonymous_client(app):
    return TestClient(app, base_url=BASE_URL, follow_redirects=False)


@pytest.fixture
def agent_client(app, organization):
    return create_member_client(app, organization, "Ana Souza", [Role.AGENT])


@pytest.fixture
def other_agent_client(app, organization):
    return create_member_client(app, organization, "Rafael Moura", [Role.AGENT])


@pytest.fixture
def voter_client(app, organization):
    return create_member_client(app, organization, "Bruno Lima", [Role.MEMBER], can_vote=True)


@pytest.fixture
def secretary_client(app, organization):
    return create_member_client(app, organization, "Clara Nunes", [Role.SECRETARY])


@pytest.fixture
def admin_client(app, organization):
    return create_member_client(app, organization, "Marina Costa", [Role.ADMIN])


@pytest.fixture
def other_organization_client(app, database):
    with database.begin_write() as db_session:
        other_organization = create_organization(db_session, "Aurora Crédito", Language.ENGLISH)
    return create_member_client(app, other_organization, "Tiago Ramos", list(Role), can_vote=True)


@pytest.fixture
def lead(agent_client):
    return create_lead(agent_client)
