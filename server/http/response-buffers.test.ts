import { EventEmitter } from 'node:events';
import { expect, test } from 'vitest';
import { RESPONSE_BUFFER_BYTES, ResponseBufferPool } from './response-buffers';

const createResponse = () => Object.assign(new EventEmitter(), { writableFinished: true });

test('the body of an open response is not overwritten', () => {
  const pool = new ResponseBufferPool();
  const body = pool.encodeBody(['Müsli', ' €'], createResponse());
  pool.encodeBody(['another response'], createResponse());
  expect(body.toString()).toBe('Müsli €');
});

test("a closed response's buffer is reused without its content", () => {
  const pool = new ResponseBufferPool();
  const response = createResponse();
  const firstBody = pool.encodeBody(['a longer body'], response);
  response.emit('close');
  const secondBody = pool.encodeBody(['short'], createResponse());
  expect(secondBody.buffer).toBe(firstBody.buffer);
  expect(secondBody.toString()).toBe('short');
});

test('a body that is larger than a pooled buffer is complete', () => {
  const text = 'ü'.repeat(RESPONSE_BUFFER_BYTES / 2 + 1);
  expect(new ResponseBufferPool().encodeBody([text], createResponse()).toString()).toBe(text);
});
