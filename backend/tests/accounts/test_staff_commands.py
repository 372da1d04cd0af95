from unittest.mock import Mock

from sqlalchemy.exc import OperationalError


def test_grant_creates_staff_account(run_command, anonymous_client):
    run_command("staff", "grant", "+44 7400 123456")

    assert anonymous_client.sign_in_by_sms("+447400123456").get("/staff/tickets").status_code == 200


def test_revoke_removes_staff_access(run_command, staff_client):
    run_command("staff", "revoke", staff_client.user.phone)

    assert staff_client.sign_in_by_sms(staff_client.user.phone).get("/staff/tickets").status_code == 403


def test_role_change_revokes_tokens(run_command, staff_client):
    run_command("staff", "revoke", staff_client.user.phone)

    assert staff_client.get("/staff/tickets").status_code == 401
    assert staff_client.refresh_tokens(staff_client.tokens.refresh_token).status_code == 401


def test_repeated_grant_keeps_tokens(run_command, staff_client):
    run_command("staff", "grant", staff_client.user.phone)

    assert staff_client.get("/me").status_code == 200


def test_revoke_reports_unknown_account(run_command):
    result = run_command("staff", "revoke", "+447400123456")

    assert (result.exit_code, result.output) == (1, "Error: Account +447400123456 not found.\n")


def test_grant_reports_invalid_number(run_command):
    result = run_command("staff", "grant", "07400123456")

    assert result.exit_code == 1
    assert "country code" in result.output


def test_database_outage_is_reported_in_one_line(run_command, monkeypatch):
    outage = OperationalError(None, None, ConnectionError("connection refused\nIs the server running?"))
    monkeypatch.setattr("liftelier.services.accounts.users.set_staff_role", Mock(side_effect=outage))

    result = run_command("staff", "grant", "+447400123456")

    (line,) = result.output.splitlines()
    assert "check DATABASE_URL" in line
    assert result.exit_code == 1
