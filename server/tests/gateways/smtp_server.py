"""npm's smtp-server in a child process, on loopback."""

import json
import subprocess
from pathlib import Path

from sunporch.gateways.smtp import SmtpMailer

SCRIPT_PATH = Path(__file__).with_name("smtp_server.mjs")
MAIL_FROM = "Sunporch <mail@sunporch.example.com>"


class SmtpServer:
    def __init__(self, options):
        command = ["node", SCRIPT_PATH, json.dumps(options)]
        self.process = subprocess.Popen(command, stdout=subprocess.PIPE, text=True)
        self.port = json.loads(self.process.stdout.readline())

    def create_mailer(self, url_prefix="smtp://", mail_from=MAIL_FROM):
        return SmtpMailer(f"{url_prefix}127.0.0.1:{self.port}", mail_from)

    def stop_and_read_events(self):
        self.process.terminate()
        return [json.loads(line) for line in self.process.stdout]
