from sunporch.gateways.interfaces import Gateways
from tests.fakes import FakeMailer, FakePushSender, FakeTelephonyGateway


def create_fake_gateways() -> Gateways:
    return Gateways(FakeTelephonyGateway(), FakePushSender(), FakeMailer())
