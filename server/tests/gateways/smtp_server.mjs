// A loopback SMTP server. Takes smtp-server options as JSON, prints its port, then prints one
// JSON line for each authentication attempt and each accepted message.
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const RECIPIENT_RESPONSE_CODES = {
  'unknown@example.com': 550,
  'busy@example.com': 451,
  'private@example.com': 530,
};
const DATA_RESPONSE_CODES = { 'filtered@example.com': 554 };
const SENDER_RESPONSE_CODES = { 'blocked@example.com': 550 };

function printJson(value) {
  console.log(JSON.stringify(value));
}

function createRefusal(responseCode) {
  return responseCode && Object.assign(new Error('Refused'), { responseCode });
}

function createAddressHandler(responseCodes) {
  return ({ address }, _session, callback) => callback(createRefusal(responseCodes[address]));
}

const server = new SMTPServer({
  authOptional: true,
  allowInsecureAuth: true,
  disableReverseLookup: true,
  ...JSON.parse(process.argv[2]),
  onAuth({ username, password }, session, callback) {
    printJson({ type: 'auth', username, password, secure: session.secure });
    callback(null, { user: username });
  },
  onMailFrom: createAddressHandler(SENDER_RESPONSE_CODES),
  onRcptTo: createAddressHandler(RECIPIENT_RESPONSE_CODES),
  async onData(stream, session, callback) {
    const recipients = session.envelope.rcptTo.map(({ address }) => address);
    printJson({ type: 'message', recipients, source: await text(stream) });
    callback(createRefusal(DATA_RESPONSE_CODES[recipients[0]]));
  },
});

// A client that rejects the certificate aborts the handshake, which must not end the process.
server.on('error', (error) => console.error(error.message));
const listener = server.listen(0, '127.0.0.1', () => printJson(listener.address().port));
