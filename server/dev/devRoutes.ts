import express, { type Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../src/http/parseInput.js';
import type { FakePush } from './fakePush.js';
import { postJson } from './postJson.js';

const pushMessagesBodySchema = z.object({ pushToken: z.string() });

/** Lists the recorded messages for the app's fake `PushService`. */
export function createPushMessageRouter(fakePush: FakePush): Router {
  return express.Router().post('/dev/push-messages', express.json(), (request, response) => {
    const { pushToken } = parseInput(pushMessagesBodySchema, request.body, 400);
    response.json({ messages: fakePush.listMessages(pushToken) });
  });
}

/** Makes the commands of the loopback simulator available on the server's own port. */
export function createSimulatorRouter(simulatorUrl: string): Router {
  return express
    .Router()
    .post('/dev/simulator/:command', express.json(), async (request, response) => {
      const command = encodeURIComponent(request.params.command);
      const answer = await postJson(`${simulatorUrl}/commands/${command}`, request.body);
      const body = await answer.text();
      response.status(answer.status).type('json').send(body);
    });
}
