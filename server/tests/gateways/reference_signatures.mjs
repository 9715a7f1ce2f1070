// Runs the Standard Webhooks reference library on a JSON request from standard input.
import { json } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';

const { secret, body, headers, webhookId, timestamp } = await json(process.stdin);
const webhook = new Webhook(secret);
const result =
  process.argv[2] === 'sign'
    ? webhook.sign(webhookId, new Date(timestamp * 1000), body)
    : webhook.verify(body, headers);
console.log(JSON.stringify(result));
