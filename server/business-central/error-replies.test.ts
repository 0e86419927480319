import { expect, test } from 'vitest';
import { classifyErrorReply } from './error-replies';

const CORRELATION_ID = '  CorrelationId:  0b6a2d94-8c1b-4e57-b3a0-7d5e9c41f833.';
const DEADLOCK = 'The activity was deadlocked with another user who was modifying the Item table.';
const LOCK_TIMEOUT = 'A record in table Item is being updated in a transaction done by another session.';

const classifyODataError = (status, code, message = 'The text.') =>
  classifyErrorReply(status, { error: { code, message: message + CORRELATION_ID } }, 'Sandbox');

test.each([
  [400, 'Application_DialogException'],
  [400, 'Application_FieldValidationException'],
  [400, 'Application_StringExceededLength'],
  [400, 'Application_FilterErrorException'],
  [400, 'Application_CallbackNotAllowed'],
  [400, 'Internal_InvalidTableRelation'],
  [400, 'BadRequest'],
  [400, 'Internal_RecordNotFound'],
  [404, 'Internal_RecordNotFound'],
])('%i %s is a rejection with the text but not the correlation id', (status, code) => {
  expect(classifyODataError(status, code)).toMatchObject({ kind: 'rejected', message: 'The text.' });
});

test.each([
  [401, 'Authentication_InvalidCredentials', 'noConsent'],
  [403, 'Authentication_InvalidCredentials', 'noConsent'],
  [403, 'Authorization_InsufficientPermissions', 'missingPermission'],
  [404, 'BadRequest_NotFound', 'extensionMissing'],
  [404, 'BadRequest_ResourceNotFound', 'extensionMissing'],
  [404, 'Internal_CompanyNotFound', 'unknownCompany'],
  [404, 'NoEnvironment', 'unknownEnvironment'],
])('%i %s is the setup fault %s', (status, code, findingCode) => {
  expect(classifyODataError(status, code)).toMatchObject({ kind: 'setup', advice: { finding: { code: findingCode } } });
});

test('a permission error that AL code raises with status 400 is a setup fault', () => {
  const message = 'Sorry, the current permissions prevented the action. (TableData 39 Purchase Line Modify)';
  expect(classifyODataError(400, 'Internal_ServerError', message).advice.finding).toMatchObject({
    code: 'missingPermission',
    detail: message,
  });
});

test.each([
  [409, 'Internal_ServerError', DEADLOCK],
  [409, 'Internal_ServerError', LOCK_TIMEOUT],
  [400, 'Internal_ServerError', DEADLOCK],
  [400, 'Application_DialogException', LOCK_TIMEOUT],
  [409, 'Request_EntityChanged', 'Another user has changed the record.'],
  [400, 'Request_EntityChanged', 'Another user has changed the record.'],
  [409, 'Internal_EntityWithSameKeyExists', 'The record already exists.'],
  [400, 'Internal_EntityWithSameKeyExists', 'The record already exists.'],
  [429, 'Application_TooManyRequests', 'Too many requests.'],
  [408, 'RequestTimeout', 'The operation exceeded its time limit.'],
  [500, 'Unknown', 'An error occurred.'],
  [502, 'BadGateway', 'Bad gateway.'],
  [503, 'ServiceUnavailable', 'Service unavailable.'],
  [504, 'GatewayTimeout', 'Gateway timeout.'],
])('%i %s "%s" can be retried', (status, code, message) => {
  expect(classifyODataError(status, code, message)).toMatchObject({ kind: 'unavailable', message });
});

test.each([400, 403, 404, 413, 502])('status %i without an OData error body is not a rejection', (status) => {
  expect(classifyErrorReply(status, undefined, 'Sandbox')).toMatchObject({
    kind: 'unavailable',
    message: `Business Central answered with status ${status}.`,
  });
});

test.each(['stale', 'partialNotApproved', 'idReused'])('the mark of %s becomes the kind of the fault', (kind) => {
  const fault = classifyODataError(400, 'Application_DialogException', `[dockbeam:${kind}] The text.`);
  expect(fault).toMatchObject({ kind, message: 'The text.' });
});

test('a mark inside the text, such as in a lot number, is not interpreted', () => {
  expect(classifyODataError(400, 'Application_DialogException', 'Lot [dockbeam:stale] is blocked.').kind).toBe(
    'rejected',
  );
});
