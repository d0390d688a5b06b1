import { languageFor } from '@solferd/rules/languages.js';
import express from 'express';

import { parseInput } from '../refusal.js';
import { admit } from './access.js';

function sendJson(response, json) {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Content-Length', Buffer.byteLength(json));
  response.end(json);
}

/** Turns one entry of the route table (see `routes/index.js`) into Express handlers. */
export function createRouteHandlers(context, route) {
  async function checkAccess(request, response, next) {
    response.locals.session = await admit(context, route.access, request.headers.authorization);
    next();
  }

  async function handleRequest(request, response) {
    const call = {
      session: response.locals.session,
      language: languageFor(request.headers['accept-language']),
      address: response.locals.address,
    };
    for (const part of ['params', 'query', 'headers', 'body']) {
      if (route[part]) call[part] = parseInput(route[part], request[part]);
    }

    response.setHeader('Cache-Control', 'no-store');
    if (route.version) {
      const etag = `W/"${route.version(context, call)}"`;
      response.setHeader('ETag', etag);
      // Not `request.fresh`: fetch adds "no-cache" to a conditional request, which turns that off.
      if (request.headers['if-none-match'] === etag) return response.status(304).end();
    }

    const result = await route.handle(context, call);
    if (route.file) return response.attachment(result.name).type(route.file).send(result.content);
    if (result === undefined) return response.status(204).end();
    return sendJson(response, typeof result === 'string' ? result : JSON.stringify(result));
  }

  // Access is checked first, so that an unauthorised request's body is never parsed.
  return [
    route.access !== 'public' && checkAccess,
    route.body && express.json({ limit: route.bodyLimit ?? '32kb' }),
    handleRequest,
  ].filter(Boolean);
}
