import {expect, onTestFinished, test} from 'vitest';
import {startTestServer} from '../../../test/support/startTestServer';

test('the OpenAPI document describes bodies, replies, errors and authentication', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const {paths} = await (await fetch(`${server.url}/openapi.json`)).json();
  const describeBody = (mediaType, schema) => ({
    content: {[mediaType]: {schema}},
  });

  expect(paths['/analyze'].post).toMatchObject({
    security: [{session: []}],
    parameters: [{in: 'header', name: 'idempotency-key'}],
    requestBody: describeBody('application/json', {
      required: ['kind', 'imageIds'],
    }),
    responses: {
      default: describeBody('application/json', {required: ['error']}),
    },
  });
  expect(paths['/images'].post).toMatchObject({
    requestBody: describeBody('multipart/form-data', {
      properties: {front: {format: 'binary'}, back: {format: 'binary'}},
      required: ['front'],
    }),
    responses: {
      200: describeBody('application/json', {required: ['imageIds']}),
    },
  });
  expect(paths['/images/{id}/content'].get).toMatchObject({
    security: [],
    responses: {200: describeBody('image/*', {format: 'binary'})},
  });
  expect(Object.keys(paths['/cards/{id}'].delete.responses[204])).toEqual([
    'description',
  ]);
});
