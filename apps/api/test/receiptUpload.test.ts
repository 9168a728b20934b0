import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';

import { MAX_PHOTO_BYTE_COUNT } from '@forecount/domain';
import sharp from 'sharp';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { createImage } from './support/images';
import { createOrganisationFixture } from './support/organisationFixture';
import { getOutcome } from './support/responses';
import { startTestServer, type TestUser } from './support/testServer';

const server = await startTestServer();
afterAll(server.stop);

const { organisationId, stationId, otherStationId, owner, addMember } =
  await createOrganisationFixture(server);
const jpeg = await createImage().jpeg().toBuffer();

let photoId: string;
beforeEach(() => {
  photoId = randomUUID();
});

function postReceipt(user: TestUser = owner, query = {}) {
  return user.api
    .post('/receipts')
    .query({ organisationId, stationId, id: photoId, ...query });
}

function uploadPhoto(file: Buffer, user?: TestUser, query?: object) {
  return postReceipt(user, query).attach('file', file, 'photo.jpg');
}

async function downloadMetadata() {
  const { body } = await owner.api
    .get(`/receipts/${photoId}`)
    .query({ organisationId })
    .expect('Content-Type', 'image/jpeg');
  return sharp(body).metadata();
}

it.each(['jpeg', 'png'] as const)(
  'serves an uploaded %s as a JPEG',
  async (format) => {
    await uploadPhoto(await createImage().toFormat(format).toBuffer()).expect(
      200,
    );

    expect(await downloadMetadata()).toMatchObject({
      format: 'jpeg',
      width: 40,
      height: 20,
    });
  },
);

it('strips metadata', async () => {
  const file = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg()
    .toBuffer();

  await uploadPhoto(file).expect(200);

  expect((await sharp(file).metadata()).exif).toBeDefined();
  expect((await downloadMetadata()).exif).toBeUndefined();
});

it('applies the EXIF orientation to the pixels', async () => {
  await uploadPhoto(
    await createImage(40, 20)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer(),
  );

  expect(await downloadMetadata()).toMatchObject({ width: 20, height: 40 });
});

it('scales a photo down to 4096 pixels', async () => {
  await uploadPhoto(await createImage(8192, 20).jpeg().toBuffer());

  expect(await downloadMetadata()).toMatchObject({ width: 4096, height: 10 });
});

it('accepts concurrent repeats of an upload', async () => {
  const responses = await Promise.all([uploadPhoto(jpeg), uploadPhoto(jpeg)]);

  expect(responses.map(getOutcome)).toEqual(['200', '200']);
});

it('does not replace a stored photo', async () => {
  await uploadPhoto(jpeg).expect(200);

  await uploadPhoto(await createImage(8, 8).jpeg().toBuffer()).expect(200);

  expect((await downloadMetadata()).width).toBe(40);
});

it("refuses the id of another member's photo", async () => {
  await uploadPhoto(jpeg).expect(200);

  expect(getOutcome(await uploadPhoto(jpeg, await addMember('clerk')))).toBe(
    '409 receipt_conflict',
  );
});

it('refuses an unknown station', async () => {
  const response = await uploadPhoto(jpeg, owner, { stationId: randomUUID() });

  expect(getOutcome(response)).toBe('404 station_not_found');
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  [
    'SVG',
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>',
    ),
  ],
  ['WebP', await createImage().webp().toBuffer()],
])('refuses %s that is declared as a JPEG', async (_label, file) => {
  expect(getOutcome(await uploadPhoto(file))).toBe(
    '415 unsupported_media_type',
  );
});

it.each([
  ['header', 20],
  ['pixel data', -500],
])('refuses a JPEG that is truncated in its %s', async (_label, endIndex) => {
  const file = await createImage(800, 800).jpeg().toBuffer();

  expect(getOutcome(await uploadPhoto(file.subarray(0, endIndex)))).toBe(
    '400 invalid_image',
  );
});

it.each([
  [MAX_PHOTO_BYTE_COUNT, '200'],
  [MAX_PHOTO_BYTE_COUNT + 1, '413 payload_too_large'],
])('responds to a file of %d bytes with %s', async (byteCount, expected) => {
  expect(getOutcome(await uploadPhoto(Buffer.concat([jpeg], byteCount)))).toBe(
    expected,
  );
});

it('refuses a photo whose header declares more than 50 megapixels', async () => {
  const file = Buffer.from(jpeg);
  const frameHeaderIndex = file.indexOf(Buffer.from('ffc0', 'hex'));
  file.writeUInt16BE(8000, frameHeaderIndex + 5);
  file.writeUInt16BE(8000, frameHeaderIndex + 7);

  expect(getOutcome(await uploadPhoto(file))).toBe('413 payload_too_large');
});

it.each([
  ['no body', () => postReceipt()],
  ['a JSON body', () => postReceipt().send({ file: 'text' })],
  ['another part name', () => postReceipt().attach('image', jpeg, 'photo.jpg')],
  ['two files', () => uploadPhoto(jpeg).attach('file', jpeg, 'photo.jpg')],
  ['no boundary', () => postReceipt().type('multipart/form-data').send('text')],
  [
    'a truncated form',
    () => postReceipt().type('multipart/form-data; boundary=x').send('--x\r\n'),
  ],
])('returns 400 for %s', async (_label, sendRequest) => {
  expect(getOutcome(await sendRequest())).toBe('400 invalid_request');
});

it.each([
  ['a member of another station', [otherStationId], 1000, 403],
  ['an oversized upload', [stationId], 2 * MAX_PHOTO_BYTE_COUNT, 413],
])(
  'refuses %s before the body is sent',
  async (_label, stationIds, byteCount, expected) => {
    const { token } = await addMember('clerk', stationIds);
    const request = createRequest(
      `${server.url}/receipts?organisationId=${organisationId}&stationId=${stationId}&id=${photoId}`,
      {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${token}`,
          'Content-Type': 'multipart/form-data; boundary=x',
          'Content-Length': byteCount,
        },
      },
    );
    request.flushHeaders();

    const [response] = await once(request, 'response');
    request.destroy();

    expect(response.statusCode).toBe(expected);
  },
);
