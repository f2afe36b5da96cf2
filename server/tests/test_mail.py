import email
import email.policy
import re
import socket

import pytest
from aiosmtpd.controller import Controller

from app.mail import SmtpMailer
from app.settings import SmtpSettings
from tests.support.api import EMAIL, verify_code


class Inbox:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_server():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    controller = Controller(Inbox(), hostname="127.0.0.1", port=port)
    controller.start()
    yield controller
    controller.stop()


def create_mailer(smtp_server, **settings):
    sender = "Deckle <sign-in@example.com>"
    return SmtpMailer(
        SmtpSettings(host="127.0.0.1", port=smtp_server.port, sender=sender, **settings)
    )


def test_mailed_code_signs_in(start_client, smtp_server):
    client = start_client(mailer=create_mailer(smtp_server, security="none"))

    client.post("/auth/code", json={"email": EMAIL})

    (envelope,) = smtp_server.handler.envelopes
    body = email.message_from_bytes(envelope.content, policy=email.policy.default).get_content()
    assert envelope.rcpt_tos == [EMAIL]
    assert verify_code(client, re.search(r"\d{6}", body)[0]).status_code == 200


def test_mail_is_not_sent_without_tls_by_default(start_client, smtp_server):
    client = start_client(mailer=create_mailer(smtp_server))

    assert client.post("/auth/code", json={"email": EMAIL}).status_code == 503
    assert smtp_server.handler.envelopes == []
