import axios from 'axios';
import { expirePlan, stageTestPhotos } from '../../../test/support/builders';
import { createReadingDevice, startReadingStandIn } from '../../../test/support/readingStandIn';
import { updateSettings } from '../../database/settings';
import { ReadOnlyError } from '../editingRights';
import { extractPhotoFields } from './extractPhotoFields';

let device;
let standIn;
let request;

beforeEach(async () => {
  standIn = await startReadingStandIn();
  device = await createReadingDevice(standIn.baseUrl);
  const [photo] = await stageTestPhotos(device, 'draft', ['label']);
  request = { photo, consentedPhotoIds: [photo.id], signal: new AbortController().signal };
});

afterEach(() => {
  jest.restoreAllMocks();
  standIn.stopServer();
});

it('sends nothing with consent for another photo only', async () => {
  request.consentedPhotoIds = ['another-photo'];

  await expect(extractPhotoFields(device, request)).rejects.toThrow('consentedPhotoIds lacks');

  expect(standIn.requests).toEqual([]);
});

it('sends any photo until "always allow" is revoked', async () => {
  request.consentedPhotoIds = [];
  await updateSettings(device.database, { aiAlwaysAllow: true });
  await extractPhotoFields(device, request);

  await updateSettings(device.database, { aiAlwaysAllow: false });

  await expect(extractPhotoFields(device, request)).rejects.toThrow('aiAlwaysAllow is false');
  expect(standIn.requests).toHaveLength(1);
});

it('sends nothing in read-only mode', async () => {
  await expirePlan(device);

  await expect(extractPhotoFields(device, request)).rejects.toThrow(ReadOnlyError);

  expect(standIn.requests).toEqual([]);
});

it('sends nothing when it is cancelled before the request starts', async () => {
  const controller = new AbortController();
  const result = extractPhotoFields(device, { ...request, signal: controller.signal });

  controller.abort();

  await expect(result).rejects.toThrow(axios.CanceledError);
  expect(standIn.requests).toEqual([]);
});

it('passes a file URI body to the HTTP stack without serializing it', async () => {
  const body = { uri: 'file:///documents/photo.jpg' };
  const adapter = jest.fn().mockResolvedValue({ data: { fields: [] } });
  jest.spyOn(device.readingEndpoint, 'createRequestBody').mockResolvedValue(body);
  jest.replaceProperty(axios.defaults, 'adapter', adapter);

  await extractPhotoFields(device, request);

  expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ data: body }));
});
