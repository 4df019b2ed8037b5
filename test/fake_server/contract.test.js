import Ajv from 'ajv/dist/2020';
import axios from 'axios';

import openApi from '../../server/openapi.json';
import { createId } from '../../src/domain/ids';

import { setUpFakeServer } from './setUpFakeServer';

const server = setUpFakeServer();
const schemaValidator = new Ajv({ strict: false, validateFormats: false }).addSchema(
  openApi,
  'api'
);

const CREDENTIALS = { name: 'Nirmal Shah', login: 'owner@example.com', password: 'test-password' };

const listSchemaErrors = (method, path, status, body) => {
  const { schema } = openApi.paths[path][method].responses[status].content['application/json'];
  return schemaValidator.validate({ $ref: `api${schema.$ref}` }, body)
    ? []
    : schemaValidator.errors;
};

const listOperations = ({ paths }) =>
  Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(method => `${method} ${path}`)
  );

const buildRequestBodies = ({ refreshToken }) => ({
  'post /auth/signup': CREDENTIALS,
  'post /auth/login': CREDENTIALS,
  'post /auth/refresh': { refreshToken },
  'post /stores': { id: createId(), name: 'Nirmal Medicals' },
  'post /stores/{store_id}/invites': {},
  'post /stores/{store_id}/devices': {},
  'post /sync': { changes: [{ id: createId(), payload: {} }] },
  'get /sync': undefined,
});
const OPERATIONS = Object.keys(buildRequestBodies({}));

test('every route of the fake is checked here', async () => {
  const { data } = await axios.get(`${server.url}/openapi.json`);
  expect(listOperations(data).sort()).toEqual([...OPERATIONS].sort());
});

test.each(OPERATIONS)("the fake's answer to %s matches the OpenAPI file", async operation => {
  const [method, path] = operation.split(' ');
  const { data: session } = await axios.post(`${server.url}/auth/signup`, CREDENTIALS);
  const { status, data } = await axios.request({
    method,
    url: server.url + path.replace('{store_id}', createId()),
    params: { since: 0 },
    data: buildRequestBodies(session)[operation],
    headers: { Authorization: `Bearer ${session.accessToken}` },
  });
  expect(listSchemaErrors(method, path, status, data)).toEqual([]);
});

test("the fake's refusal matches the OpenAPI file", async () => {
  const { data } = await axios.get(`${server.url}/sync?since=0`, { validateStatus: null });
  expect(listSchemaErrors('get', '/sync', '4XX', data)).toEqual([]);
});
