from sunporch.gateways.http import HttpPushSender, HttpTelephonyGateway
from sunporch.gateways.interfaces import Gateways
from sunporch.gateways.smtp import SmtpMailer
from sunporch.settings import Settings


def create_gateways(settings: Settings) -> Gateways:
    return Gateways(
        telephony=HttpTelephonyGateway(settings.telephony_url, settings.gateway_secret),
        push_sender=HttpPushSender(settings.push_url, settings.gateway_secret),
        mailer=SmtpMailer(settings.smtp_url, settings.mail_from),
    )
